import { type Palette, radii, spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export type BannerTone = "info" | "warning" | "danger";

type Props = {
  tone: BannerTone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

function getToneStyle(palette: Palette, tone: BannerTone) {
  return {
    info: { background: palette.live.soft, color: palette.live.accent, icon: "info-circle" },
    warning: {
      background: palette.warningSoft,
      color: palette.warning,
      icon: "exclamation-circle",
    },
    danger: { background: palette.dangerSoft, color: palette.danger, icon: "exclamation-triangle" },
  }[tone];
}

/** An inline message. It announces itself to the screen reader. */
export function Banner({ tone, title, message, icon, action, style }: Props): ReactElement {
  const { background, color, icon: toneIcon } = getToneStyle(usePalette(), tone);
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <View style={[styles.banner, { backgroundColor: background }, style]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.body}>
        {title && (
          <AppText variant="rowTitle" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="detail" color={color}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <AppText variant="label" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
  },
  body: { flex: 1, gap: 2, paddingVertical: spacing.md },
  action: { minHeight: 48, minWidth: 48, maxWidth: "35%", justifyContent: "center" },
  actionLabel: { textAlign: "center", textDecorationLine: "underline" },
});
