import { spacing } from "@sayline/core/design";
import { LIVE_TEXT, useLiveActions, useLiveState, useSaveAudioConsent } from "@sayline/core/live";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PillButton } from "@/components/captions/PillButton";

type Props = {
  canStart: boolean;
  isFlipped: boolean;
  onFlip: () => void;
  onOpenStyle: () => void;
};

export function ConversationToolbar({
  canStart,
  isFlipped,
  onFlip,
  onOpenStyle,
}: Props): ReactElement {
  const isIdle = useLiveState((state) => state.phase === "idle");
  const { start, stop } = useLiveActions();
  const saveAudio = useSaveAudioConsent();

  if (isIdle) {
    return (
      <View style={styles.toolbar}>
        <PillButton
          role="switch"
          aria-checked={saveAudio.isEnabled}
          icon={saveAudio.isEnabled ? "toggle-on" : "toggle-off"}
          label={`${LIVE_TEXT.saveAudio.label}: ${saveAudio.isEnabled ? "on" : "off"}`}
          aria-label={LIVE_TEXT.saveAudio.label}
          disabled={!canStart}
          onPress={() => saveAudio.setEnabled(!saveAudio.isEnabled)}
        />
        <PillButton
          icon="microphone"
          label="Start"
          isPrimary
          disabled={!canStart}
          onPress={() => start({ source: "conversation", saveAudio: saveAudio.isEnabled })}
          style={styles.trailing}
        />
      </View>
    );
  }

  return (
    <View style={styles.toolbar}>
      <PillButton icon="sync-alt" label={isFlipped ? "Flip back" : "Flip"} onPress={onFlip} />
      <PillButton icon="font" label="Text" onPress={onOpenStyle} />
      <PillButton icon="stop" label="Stop" isPrimary onPress={stop} style={styles.trailing} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  trailing: { marginLeft: "auto" },
});
