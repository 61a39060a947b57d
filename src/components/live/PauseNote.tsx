import { radii, spacing } from "@sayline/core/design";
import { describePause, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { CHROME_MAX_FONT_SCALE } from "@/components/captions/layout";
import { AppText } from "@/components/ui/AppText";

/** Floats over the oldest lines, so that pausing does not move the ones being read. */
export function PauseNote(): ReactElement | null {
  const { colors } = useCaptionStyle();
  const isPaused = useLiveState((state) => state.isPaused);
  const heldCaptionCount = useLiveState((state) => state.heldCaptionCount);
  if (!isPaused) return null;
  return (
    <AppText
      variant="label"
      color={colors.palette.text}
      maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
      style={[styles.note, { backgroundColor: colors.control }]}
    >
      {describePause(heldCaptionCount)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: {
    position: "absolute",
    top: 0,
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.md,
    borderRadius: radii.card,
    textAlign: "center",
  },
});
