import { describeStorage, useCurrentUser } from "@sayline/core/account";
import { spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { usePalette } from "@/hooks/usePalette";

const NEARLY_FULL_FRACTION = 0.9;

export function StorageBar(): ReactElement | null {
  const palette = usePalette();
  const { data: user } = useCurrentUser();
  if (!user) return null;

  const { label, usedFraction } = describeStorage(user);
  const isNearlyFull = usedFraction >= NEARLY_FULL_FRACTION;
  return (
    <>
      <Divider />
      <View style={styles.bar}>
        <View style={styles.labels}>
          <AppText variant="label">{isNearlyFull ? "Storage almost full" : "Storage"}</AppText>
          <AppText variant="detail">{label}</AppText>
        </View>
        <ProgressBar
          label="Storage used"
          fraction={usedFraction}
          color={isNearlyFull ? palette.danger : undefined}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
  },
});
