import { MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";

import { CHROME_MAX_FONT_SCALE } from "./layout";

type Props = Omit<TouchableProps, "children"> & {
  icon: IconName;
  label: string;
  isPrimary?: boolean;
};

/** A small button in the caption colours, with a full-size touch target around it. */
export function PillButton({ icon, label, isPrimary, style, ...props }: Props): ReactElement {
  const { colors } = useCaptionStyle();
  const backgroundColor = isPrimary ? colors.text : colors.control;
  const color = isPrimary ? colors.background : colors.palette.text;
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon name={icon} size={13} color={color} />
        <AppText variant="label" color={color} maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
});
