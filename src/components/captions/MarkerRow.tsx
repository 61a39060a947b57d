import { spacing } from "@sayline/core/design";
import type { CaptionMarkerRow } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { AppText } from "@/components/ui/AppText";

/** iOS cannot dash a single border, so the rule is drawn. */
function DashedRule({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.rule}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={color} strokeDasharray="3 4" />
      </Svg>
    </View>
  );
}

export function MarkerRow({ row }: { row: CaptionMarkerRow }): ReactElement {
  const { partialText } = useCaptionStyle().colors;
  return (
    <View testID={`${row.kind}-marker`} style={styles.row}>
      <DashedRule color={partialText} />
      <AppText variant="label" color={partialText} style={styles.label}>
        {row.label}
      </AppText>
      <DashedRule color={partialText} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingTop: spacing.screen },
  rule: { flex: 1, minWidth: spacing.lg },
  label: { flexShrink: 1, textAlign: "center" },
});
