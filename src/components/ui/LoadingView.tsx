import { spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";

export function LoadingView({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={usePalette().live.accent} aria-hidden />
      <AppText variant="detail">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.xl,
  },
});
