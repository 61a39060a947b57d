import { useLiveState } from "@sayline/core/live";
import type { ReactNode } from "react";
import { FaBell } from "react-icons/fa";
import { useStore } from "zustand";

import { joinClassNames } from "../../ui/classNames";
import { useWebDevices } from "../webDevices";
import { MicrophoneLostBanner } from "./MicrophoneLostBanner";
import { NoticeBanner } from "./NoticeBanner";
import styles from "./Stage.module.css";
import { StatusRow } from "./StatusRow";
import { useStageColors } from "./useStageColors";

/** The caption surface with its status row, banner and alerts. The page and floating window share it. */
export function Stage({ children }: { children: ReactNode }) {
  const { kind: flashKind } = useStore(useWebDevices().haptics.store);
  const attentionLabel = useLiveState((state) => state.attentionAlert?.label);
  return (
    <div className={styles.stage} style={useStageColors()}>
      <StatusRow />
      <NoticeBanner className={styles.banner} />
      <MicrophoneLostBanner className={styles.banner} />
      <div role="status" className={styles.alertRegion}>
        {attentionLabel && (
          <p className={styles.alert}>
            <FaBell aria-hidden /> {attentionLabel}
          </p>
        )}
      </div>
      {children}
      {flashKind && (
        <div data-flash={flashKind} className={joinClassNames(styles.flash, styles[flashKind])} />
      )}
    </div>
  );
}
