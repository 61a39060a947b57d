import { radii, spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { SpeechWave } from "@/components/ui/SpeechWave";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

export function LiveCaptionsTile({ onPress }: { onPress: () => void }): ReactElement {
  const { live } = usePalette();
  return (
    <Touchable
      aria-label="Live captions"
      accessibilityHint="Read what is said"
      style={[styles.tile, { backgroundColor: live.strong }]}
      onPress={onPress}
    >
      <SpeechWave color={live.onStrong} />
      <View style={styles.footer}>
        <View style={styles.labels}>
          <AppText variant="sectionHeader" color={live.onStrong}>
            Read what is said
          </AppText>
          <AppText variant="heroTitle" color={live.onStrong}>
            Live captions
          </AppText>
        </View>
        <View style={[styles.badge, { backgroundColor: live.onStrong }]}>
          <Icon name="microphone" color={live.strong} size={22} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.screen, padding: 22, borderRadius: radii.card },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  labels: { flex: 1, gap: 2 },
  badge: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: "center",
    justifyContent: "center",
  },
});
