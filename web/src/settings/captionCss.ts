import type { CaptionFont, CaptionStyle } from "@sayline/core/preferences";
import type { CSSProperties } from "react";

export const CAPTION_FONT_FAMILIES: Record<CaptionFont, string> = {
  atkinson: '"Atkinson Hyperlegible Next", sans-serif',
  lexend: "Lexend, sans-serif",
  literata: "Literata, serif",
  jetbrainsMono: '"JetBrains Mono", monospace',
};

export function getCaptionCss({ font, fontSize, lineHeight, colors }: CaptionStyle): CSSProperties {
  return {
    fontFamily: CAPTION_FONT_FAMILIES[font],
    fontWeight: 500,
    fontSize,
    lineHeight: lineHeight / fontSize,
    color: colors.text,
    backgroundColor: colors.background,
  };
}
