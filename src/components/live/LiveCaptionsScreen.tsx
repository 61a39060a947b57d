import { LIVE_TEXT, useLiveState } from "@sayline/core/live";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CaptionList } from "@/components/captions/CaptionList";
import { IdleMessage } from "@/components/captions/IdleMessage";
import { MicrophoneDenied } from "@/components/captions/MicrophoneDenied";
import { SessionAlerts } from "@/components/captions/SessionAlerts";
import { SessionFrame } from "@/components/captions/SessionFrame";
import { SessionHeader } from "@/components/captions/SessionHeader";
import { SessionLayout } from "@/components/captions/SessionLayout";
import { useMicrophonePermission } from "@/components/captions/useMicrophonePermission";
import { CaptionStyleSheet } from "@/components/settings/CaptionStyleSheet";

import { ControlBar } from "./ControlBar";
import { PauseNote } from "./PauseNote";
import { StartPanel } from "./StartPanel";

export function LiveCaptionsScreen(): ReactElement {
  const permission = useMicrophonePermission();
  const isDenied = permission === "denied";
  const isIdle = useLiveState((state) => state.phase === "idle");
  const [isStyleVisible, setIsStyleVisible] = useState(false);
  const openStyle = (): void => setIsStyleVisible(true);

  const idleContent = isDenied ? (
    <MicrophoneDenied section="live" />
  ) : (
    <IdleMessage {...LIVE_TEXT.idle} />
  );

  return (
    <SessionFrame
      permission={permission}
      sheets={
        <CaptionStyleSheet isVisible={isStyleVisible} onClose={() => setIsStyleVisible(false)} />
      }
    >
      {(rowActions) => (
        <SessionLayout
          controls={
            isIdle ? (
              <StartPanel canStart={permission === "granted"} />
            ) : (
              <ControlBar onOpenStyle={openStyle} />
            )
          }
        >
          <SessionHeader title="Live captions" isDenied={isDenied} onOpenStyle={openStyle} />
          <SessionAlerts />
          <View style={styles.captions}>
            {isIdle ? idleContent : <CaptionList actions={rowActions} />}
            <PauseNote />
          </View>
        </SessionLayout>
      )}
    </SessionFrame>
  );
}

const styles = StyleSheet.create({
  captions: { flex: 1 },
});
