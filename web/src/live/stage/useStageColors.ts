import { useCaptionStyle } from "@sayline/core/preferences";
import type { CSSProperties } from "react";

/** Returns the CSS variables that colour everything drawn on the caption background. */
export function useStageColors(): CSSProperties {
  const { colors } = useCaptionStyle();
  const { palette } = colors;
  const variables = {
    "--stage-background": colors.background,
    "--stage-text": colors.text,
    "--stage-muted": colors.partialText,
    "--stage-control": colors.control,
    "--stage-divider": colors.divider,
    "--stage-normal": palette.conversation.accent,
    "--stage-warning": palette.warning,
    "--stage-danger": palette.danger,
    "--focus-ring": colors.text,
  };
  return { ...variables, colorScheme: colors.isDark ? "dark" : "light" };
}
