import { type CaptionTextRow, useLiveState } from "@sayline/core/live";
import { useEffect, useRef, useState } from "react";

import { focusMain } from "../shell/Main";
import { usePageTitle } from "../ui/usePageTitle";
import { CaptionDialog } from "./dialogs/CaptionDialog";
import { SpeakerDialog } from "./dialogs/SpeakerDialog";
import styles from "./SessionView.module.css";
import { Announcer } from "./stage/Announcer";
import { CaptionList } from "./stage/CaptionList";
import { Stage } from "./stage/Stage";
import { TextPanel } from "./stage/TextPanel";
import { Toolbar } from "./stage/Toolbar";
import { useProblemTitle } from "./useProblemTitle";
import { useWakeLock } from "./useWakeLock";

export function SessionView() {
  const viewRef = useRef<HTMLDivElement>(null);
  const [isTextPanelOpen, setIsTextPanelOpen] = useState(false);
  const [openedRow, setOpenedRow] = useState<CaptionTextRow | null>(null);
  const [namedRow, setNamedRow] = useState<CaptionTextRow | null>(null);

  // The tab's title is all that shows of the page while it is in the background.
  const problemTitle = useProblemTitle();
  const headline = useLiveState(
    ({ attentionAlert, status }) => attentionAlert?.label ?? problemTitle ?? status.label,
  );
  usePageTitle(`${headline} · Live captions`);
  useWakeLock();
  // The Start button, which had focus, is gone.
  useEffect(focusMain, []);

  return (
    <div ref={viewRef} className={styles.view}>
      <h1 className="visually-hidden">Live captions</h1>
      <Stage>
        <CaptionList onOpenCaption={setOpenedRow} onNameSpeaker={setNamedRow} />
        <Toolbar
          fullScreenRef={viewRef}
          isTextPanelOpen={isTextPanelOpen}
          onToggleTextPanel={() => setIsTextPanelOpen(!isTextPanelOpen)}
        />
      </Stage>
      {isTextPanelOpen && <TextPanel onClose={() => setIsTextPanelOpen(false)} />}
      {openedRow && (
        <CaptionDialog
          row={openedRow}
          onNameSpeaker={() => {
            setOpenedRow(null);
            setNamedRow(openedRow);
          }}
          onClose={() => setOpenedRow(null)}
        />
      )}
      {namedRow && <SpeakerDialog row={namedRow} onClose={() => setNamedRow(null)} />}
      <Announcer />
    </div>
  );
}
