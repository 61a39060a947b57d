import { fontSizes } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

export type TextVariant = keyof typeof styles;

type Props = TextProps & { variant?: TextVariant; color?: string };

const SECONDARY_VARIANTS: TextVariant[] = ["detail", "sectionHeader"];

export function AppText({ variant = "body", color, style, ...props }: Props): ReactElement {
  const palette = usePalette();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? palette.secondaryText : palette.text;
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screenTitle: { fontSize: fontSizes.screenTitle, fontWeight: "800" },
  heroTitle: { fontSize: fontSizes.heroTitle, fontWeight: "700" },
  cardTitle: { fontSize: fontSizes.cardTitle, fontWeight: "700" },
  rowTitle: { fontSize: fontSizes.rowTitle, fontWeight: "600" },
  body: { fontSize: fontSizes.body, lineHeight: 24 },
  detail: { fontSize: fontSizes.detail, lineHeight: 19 },
  label: { fontSize: fontSizes.detail, fontWeight: "600" },
  sectionHeader: {
    fontSize: fontSizes.sectionHeader,
    fontWeight: "600",
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
});
