import { radii, spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

const ANIMATION_DURATION_MS = 180;

export type SheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Removes the side padding, for `Row` children, which have their own. */
  hasRows?: boolean;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  children: ReactNode;
};

/** A modal bottom sheet that scrolls and stays above the keyboard. Show one at a time. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isVisible, title, onClose, hasRows = false, header, children } = props;
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  // The native modal is not animated: iOS refuses to present one while another is animating out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: palette.scrim }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          {
            paddingTop: insets.top + spacing.lg,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_DURATION_MS)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: palette.surface }]}
        >
          <View style={styles.titleBar}>
            <AppText variant="cardTitle" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton
              icon="times"
              label="Close"
              color={palette.secondaryText}
              onPress={onClose}
            />
          </View>
          {header}
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              !hasRows && styles.paddedContent,
              { paddingBottom: insets.bottom + spacing.screen },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titleBar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  paddedContent: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
