import { LIVE_TEXT, useLiveState } from "@sayline/core/live";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { CaptionList } from "@/components/captions/CaptionList";
import { IdleMessage, type Tip } from "@/components/captions/IdleMessage";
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

const TIPS: Tip[] = [
  { icon: "microphone", text: "Keep the phone close to whoever is speaking." },
  {
    icon: "hand-pointer",
    text: "Press and hold a caption to check it with the speaker, copy it or bookmark it.",
  },
  { icon: "user-edit", text: "Tap a speaker's label to give them a name." },
];

export function LiveCaptionsScreen(): ReactElement {
  const permission = useMicrophonePermission();
  const isDenied = permission === "denied";
  const isIdle = useLiveState((state) => state.phase === "idle");
  const [isStyleVisible, setIsStyleVisible] = useState(false);
  const openStyle = (): void => setIsStyleVisible(true);

  const idleContent = isDenied ? (
    <MicrophoneDenied section="live" />
  ) : (
    <IdleMessage section="live" detail={LIVE_TEXT.idle.detail} tips={TIPS} />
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
              <StartPanel canStart={permission === "granted"} isDenied={isDenied} />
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
