import { spacing } from "@sayline/core/design";
import { describeGap, type GapRow } from "@sayline/core/editor";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { usePalette } from "@/hooks/usePalette";

export function GapMarker({ gap }: { gap: GapRow }): ReactElement {
  const { warning, warningSoft } = usePalette();
  return (
    <View style={[styles.marker, { backgroundColor: warningSoft }]}>
      <Icon name="exclamation-circle" color={warning} size={14} />
      <AppText variant="label" color={warning} style={styles.text}>
        {describeGap(gap)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
