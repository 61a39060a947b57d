import type { Reply } from "@sayline/core/conversation";
import { spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { CHROME_MAX_FONT_SCALE } from "@/components/captions/layout";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

const ICONS: Record<Exclude<Reply["status"], "preparing">, IconName> = {
  playing: "volume-up",
  finished: "check-circle",
  stopped: "volume-mute",
  failed: "exclamation-triangle",
};

/** No Expo module reports the output volume, so playback that ends normally may have been silent. */
const VOLUME_HINT = "Check that the volume is up.";

type Props = { reply: Reply; onStop: () => void; onRepeat: () => void };

/** Shows a user who cannot hear the reply whether it is being spoken, and how it ended. */
export function ReplyStatus({ reply: { status, label }, onStop, onRepeat }: Props): ReactElement {
  const { conversation, danger, divider } = usePalette();
  const isActive = status === "preparing" || status === "playing";
  const restingColor = status === "failed" ? danger : conversation.accent;
  const color = isActive ? conversation.onStrong : restingColor;
  const actionLabel = isActive ? "Stop voice" : "Repeat";
  const textProps = { color, maxFontSizeMultiplier: CHROME_MAX_FONT_SCALE };
  // A screen reader must not talk over the reply, so only its end is announced.
  useAnnouncement(isActive ? null : label);

  return (
    <View
      testID="reply-status"
      style={[
        styles.row,
        { borderColor: divider },
        isActive && { backgroundColor: conversation.strong },
      ]}
    >
      {status === "preparing" ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={ICONS[status]} color={color} size={16} />
      )}
      <View style={styles.text}>
        <AppText variant="label" style={styles.label} {...textProps}>
          {label}
        </AppText>
        {status === "finished" && (
          <AppText
            variant="detail"
            style={styles.hint}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          >
            {VOLUME_HINT}
          </AppText>
        )}
      </View>
      <Touchable
        aria-label={actionLabel}
        onPress={isActive ? onStop : onRepeat}
        style={styles.action}
      >
        <Icon name={isActive ? "volume-mute" : "redo"} color={color} size={13} />
        <AppText variant="label" {...textProps}>
          {actionLabel}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    // Reaches the top edge of the panel.
    marginTop: -spacing.md,
    paddingLeft: spacing.screen,
    borderBottomWidth: 1,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  label: { fontSize: 15 },
  hint: { fontSize: 13, lineHeight: 16 },
  action: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: 44,
    paddingLeft: spacing.sm,
    paddingRight: spacing.screen,
  },
});
