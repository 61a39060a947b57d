import { type Palette, radii, type SectionName, spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "filled" | "soft" | "outline" | "text" | "danger" | "dangerText";

type ButtonColors = { background?: string; foreground: string; border?: string };

type Props = Omit<TouchableProps, "children"> & {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  section?: SectionName;
  /** Replaces the variant's colours, for buttons on a caption theme or a player. */
  colors?: ButtonColors;
  isBusy?: boolean;
};

function getColors(palette: Palette, variant: ButtonVariant, section: SectionName): ButtonColors {
  const { strong, onStrong, soft, accent } = palette[section];
  return {
    filled: { background: strong, foreground: onStrong },
    soft: { background: soft, foreground: accent },
    outline: { foreground: accent, border: accent },
    text: { foreground: accent },
    danger: { background: palette.danger, foreground: palette.onDanger },
    dangerText: { foreground: palette.danger },
  }[variant];
}

export function Button({
  label,
  icon,
  variant = "filled",
  section = "live",
  colors,
  isBusy = false,
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  const { background, foreground, border } = colors ?? getColors(palette, variant, section);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border, borderWidth: border ? 1.5 : 0 },
        style,
      ]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={foreground} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={foreground} size={16} />
      )}
      <AppText variant="rowTitle" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
