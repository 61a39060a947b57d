import { radii, spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";

import { useIsLandscape } from "./layout";

type Props = {
  backgroundColor: string;
  /** The screen above then has the app's colours instead of the caption colours. */
  isMicrophoneDenied: boolean;
  children: ReactNode;
};

/** The controls below the captions, or beside them in landscape. It scrolls rather than cover them. */
export function SessionPanel({
  backgroundColor,
  isMicrophoneDenied,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const { colors } = useCaptionStyle();
  const { divider } = isMicrophoneDenied ? palette : colors;
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isLandscape = useIsLandscape();
  const paddingBottom = Math.max(isKeyboardVisible ? 0 : insets.bottom, spacing.md);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={[
        styles.panel,
        isLandscape ? styles.side : styles.bottom,
        { backgroundColor, boxShadow: `0 0 0 1px ${divider}` },
      ]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, borderTopLeftRadius: radii.sheet },
  bottom: { maxHeight: "55%", borderTopRightRadius: radii.sheet },
  side: { width: "44%" },
  content: { flexGrow: 1, justifyContent: "flex-end", gap: spacing.sm, paddingTop: spacing.md },
});
