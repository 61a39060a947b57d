import { useVoicePicker } from "@sayline/core/conversation";
import { radii, spacing } from "@sayline/core/design";
import { usePreferences } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Divider } from "@/components/ui/Divider";
import { IconButton } from "@/components/ui/IconButton";
import { OptionRow } from "@/components/ui/OptionRow";
import { Sheet } from "@/components/ui/Sheet";
import { SliderRow } from "@/components/ui/SliderRow";
import { usePalette } from "@/hooks/usePalette";

const SPEED_RANGE = { min: 0.75, max: 1.5, step: 0.05 };

function VoiceList(): ReactElement {
  const { conversation } = usePalette();
  const picker = useVoicePicker();

  return (
    <View role="radiogroup" aria-label="Voice">
      {picker.errorMessage && (
        <Banner
          tone="warning"
          message={picker.errorMessage}
          action={{ label: "Try again", onPress: picker.reload }}
          style={styles.message}
        />
      )}
      {picker.voices.map((voice) => {
        const isPlaying = voice.id === picker.sampleVoiceId;
        return (
          <View key={voice.id} style={styles.row}>
            <IconButton
              icon={isPlaying ? "stop" : "play"}
              size={14}
              label={isPlaying ? "Stop the sample" : `Play a sample of ${voice.label}`}
              color={isPlaying ? conversation.onStrong : conversation.accent}
              onPress={() => (isPlaying ? picker.stopSample() : picker.playSample(voice))}
              style={[
                styles.sample,
                { backgroundColor: isPlaying ? conversation.strong : conversation.soft },
              ]}
            />
            <OptionRow
              section="conversation"
              title={voice.label}
              description={isPlaying ? "Playing a sample" : voice.detail}
              isSelected={voice.id === picker.selectedVoice?.id}
              onPress={() => picker.selectVoice(voice.id)}
              style={styles.option}
            />
          </View>
        );
      })}
      {picker.isLoading && (
        <ActivityIndicator
          aria-label="Loading voices"
          color={conversation.accent}
          style={styles.message}
        />
      )}
      {!picker.isLoading && !picker.errorMessage && picker.voices.length === 0 && (
        <Banner
          tone="info"
          message="There is no voice for this language. Your replies will be shown in large type instead."
          style={styles.message}
        />
      )}
    </View>
  );
}

type Props = { isVisible: boolean; onClose: () => void };

export function VoiceSheet({ isVisible, onClose }: Props): ReactElement {
  const { preferences, updatePreferences } = usePreferences();
  const { voice } = preferences;
  return (
    <Sheet isVisible={isVisible} title="Voice" hasRows onClose={onClose}>
      <VoiceList />
      <Divider />
      <SliderRow
        title="Speed"
        section="conversation"
        value={voice.speed}
        valueLabel={`${voice.speed}×`}
        range={SPEED_RANGE}
        onChange={(speed) => updatePreferences({ voice: { ...voice, speed } })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.screen },
  sample: { borderRadius: radii.pill },
  option: { flex: 1, paddingLeft: spacing.lg },
  message: { marginHorizontal: spacing.screen, marginVertical: spacing.md },
});
