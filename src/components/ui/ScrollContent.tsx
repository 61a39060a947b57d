import { spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { type ScrollViewProps, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { CENTERED_COLUMN } from "./layout";

/** Keeps the focused field and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = 110;

/** A screen's scrolling column, with the standard margins. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CENTERED_COLUMN,
    gap: 14,
    padding: spacing.screen,
    paddingTop: spacing.md,
  },
});
