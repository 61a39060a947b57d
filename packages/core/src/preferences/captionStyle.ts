import { useMemo } from "react";

import {
  type CaptionColorPair,
  type CaptionColors,
  getCaptionColors,
  getContrastRatio,
  MIN_TEXT_CONTRAST,
} from "../design";
import { usePreferences } from "./PreferencesProvider";
import type { DisplaySettings } from "./schema";

export type CaptionFont = DisplaySettings["fontFamily"];
export type CaptionTheme = DisplaySettings["backgroundTheme"];

export const FONT_SIZE_RANGE = { min: 14, max: 48, step: 1 } as const;
export const LINE_SPACING_RANGE = { min: 1, max: 2, step: 0.1 } as const;

export const CAPTION_FONTS: { id: CaptionFont; label: string; description: string }[] = [
  { id: "atkinson", label: "Atkinson", description: "Letters that are hard to mix up" },
  { id: "lexend", label: "Lexend", description: "Wide and open, for quick reading" },
  { id: "literata", label: "Literata", description: "A book face with serifs" },
  { id: "jetbrainsMono", label: "JetBrains Mono", description: "Every letter the same width" },
];

export type CaptionThemeOption = CaptionColorPair & { id: CaptionTheme; label: string };

/** For `custom`, the colours are the starting values. */
export const CAPTION_THEMES: CaptionThemeOption[] = [
  { id: "dark", label: "Dark", textColor: "#ffffff", backgroundColor: "#14151c" },
  { id: "light", label: "Light", textColor: "#111111", backgroundColor: "#ffffff" },
  { id: "contrast", label: "Contrast", textColor: "#ffe600", backgroundColor: "#000000" },
  { id: "custom", label: "Custom", textColor: "#3b2410", backgroundColor: "#fcf0d9" },
];

export type ColorOption = { color: string; label: string };

export const TEXT_COLOR_OPTIONS: ColorOption[] = [
  { color: "#ffffff", label: "White" },
  { color: "#ffe600", label: "Yellow" },
  { color: "#8ff0a4", label: "Green" },
  { color: "#8fdcff", label: "Light blue" },
  { color: "#ffc1dc", label: "Pink" },
  { color: "#16307a", label: "Navy" },
  { color: "#3b2410", label: "Brown" },
  { color: "#111111", label: "Black" },
];

export const BACKGROUND_COLOR_OPTIONS: ColorOption[] = [
  { color: "#ffffff", label: "White" },
  { color: "#fcf0d9", label: "Cream" },
  { color: "#dff2e1", label: "Mint" },
  { color: "#dde9fb", label: "Sky" },
  { color: "#0f2f1c", label: "Forest" },
  { color: "#101f4d", label: "Navy" },
  { color: "#14151c", label: "Charcoal" },
  { color: "#000000", label: "Black" },
];

export function applyCaptionTheme(
  display: DisplaySettings,
  { id, textColor, backgroundColor }: CaptionThemeOption,
): DisplaySettings {
  const keepsCustomColors = id === "custom" && display.backgroundTheme === "custom";
  return keepsCustomColors
    ? display
    : { ...display, backgroundTheme: id, textColor, backgroundColor };
}

/** Returns the colours to draw on the swatch of `theme`. */
export function getThemeSwatch(
  display: DisplaySettings,
  theme: CaptionThemeOption,
): CaptionColorPair {
  return theme.id === display.backgroundTheme ? display : theme;
}

export function getContrastWarning({
  textColor,
  backgroundColor,
}: CaptionColorPair): string | null {
  return getContrastRatio(textColor, backgroundColor) < MIN_TEXT_CONTRAST
    ? "These colours are hard to tell apart. Choose a lighter or darker one."
    : null;
}

export type CaptionStyle = {
  font: CaptionFont;
  fontSize: number;
  lineHeight: number;
  colors: CaptionColors;
};

export function useCaptionStyle(): CaptionStyle {
  const { display } = usePreferences().preferences;
  return useMemo(
    () => ({
      font: display.fontFamily,
      fontSize: display.fontSizePt,
      lineHeight: Math.round(display.fontSizePt * display.lineSpacing),
      colors: getCaptionColors(display),
    }),
    [display],
  );
}
