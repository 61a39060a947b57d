import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { CaptionRowView } from "./CaptionRowView";
import { useCaptionRows } from "./useCaptionRows";

const MAX_ROW_COUNT = 10;

type Props = { style: StyleProp<ViewStyle> };

/** A second view of the newest captions, for the eye only: it neither scrolls nor takes touches. */
export function LatestCaptions({ style }: Props): ReactElement {
  const rows = useCaptionRows()
    .slice(-MAX_ROW_COUNT)
    .filter((row) => row.kind !== "typed");
  return (
    <View aria-hidden testID="latest-captions" style={[styles.container, style]}>
      <View style={styles.rows}>
        {rows.map((row) => (
          <CaptionRowView key={row.id} row={row} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", pointerEvents: "none" },
  // Yoga limits text in normal flow to the container's height, which would cut its newest lines.
  rows: { position: "absolute", right: 0, bottom: 0, left: 0 },
});
