import { spacing } from "@sayline/core/design";
import { LIVE_TEXT, useLiveActions, useSaveAudioConsent } from "@sayline/core/live";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { SessionPanel } from "@/components/captions/SessionPanel";
import { Button } from "@/components/ui/Button";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { usePalette } from "@/hooks/usePalette";

type Props = { canStart: boolean; isDenied: boolean };

export function StartPanel({ canStart, isDenied }: Props): ReactElement {
  const { surface } = usePalette();
  const { start } = useLiveActions();
  const saveAudio = useSaveAudioConsent();

  return (
    <SessionPanel backgroundColor={surface} isMicrophoneDenied={isDenied}>
      <SwitchRow
        title={LIVE_TEXT.saveAudio.label}
        description={LIVE_TEXT.saveAudio.detail}
        isOn={saveAudio.isEnabled}
        onChange={saveAudio.setEnabled}
        disabled={!canStart}
      />
      <Button
        label="Start"
        icon="microphone"
        disabled={!canStart}
        onPress={() => start({ source: "live", saveAudio: saveAudio.isEnabled })}
        style={styles.button}
      />
    </SessionPanel>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 56, marginHorizontal: spacing.screen },
});
