import { MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";

import { CHROME_MAX_FONT_SCALE } from "./layout";

type Props = { icon: IconName; label: string; isOutline?: boolean; onPress: () => void };

/** An icon above its label, for the bottom bar of a caption screen. */
export function BarButton({ icon, label, isOutline, onPress }: Props): ReactElement {
  const color = useCaptionStyle().colors.palette.text;
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} isOutline={isOutline} size={20} color={color} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: 72,
    minHeight: MIN_TOUCH_TARGET,
  },
});
