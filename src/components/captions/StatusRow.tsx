import { useNavigation } from "@react-navigation/native";
import { type Palette, radii, spacing } from "@sayline/core/design";
import { formatTime } from "@sayline/core/format";
import { type Tone, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";

import { CHROME_MAX_FONT_SCALE } from "./layout";
import { LevelMeter } from "./LevelMeter";

function getToneColor(palette: Palette, tone: Tone): string {
  return tone === "normal" ? palette.conversation.accent : palette[tone];
}

/** Says at all times whether the session is hearing, and whether the server is answering. */
export function StatusRow(): ReactElement {
  const navigation = useNavigation();
  const { palette, control } = useCaptionStyle().colors;
  const status = useLiveState((state) => state.status);
  const elapsedMs = useLiveState((state) => state.elapsedMs);
  const isSavingAudio = useLiveState((state) => state.isSavingAudio);
  const signalColor = getToneColor(palette, status.signalTone);

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label="Back"
        color={palette.text}
        onPress={navigation.goBack}
      />
      <View style={styles.activity}>
        <LevelMeter color={getToneColor(palette, status.tone)} />
        <AppText
          testID="session-status"
          variant="label"
          color={palette.text}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          style={styles.label}
        >
          {`${status.label} · ${formatTime(elapsedMs)}`}
        </AppText>
        {isSavingAudio && (
          <View accessible role="img" aria-label="Save audio is on">
            <Icon name="dot-circle" size={14} color={palette.danger} />
          </View>
        )}
      </View>
      {status.activity !== "stopped" && (
        <View
          accessible
          role="group"
          aria-label={`Connection: ${status.signalLabel}`}
          testID="signal-badge"
          style={[styles.badge, { backgroundColor: control }]}
        >
          <Icon name="signal" size={12} color={signalColor} />
          <AppText
            variant="label"
            color={signalColor}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {status.signalLabel}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  activity: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingRight: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 15, fontVariant: ["tabular-nums"] },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
