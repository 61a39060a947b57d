import { useLiveState } from "@sayline/core/live";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const BAR_WIDTH = 4;
const BAR_HEIGHTS = [10, 18, 24, 16, 9];

/** Bars that rise with the input level. With reduced motion they light up in turn instead. */
export function LevelMeter({ color }: { color: string }): ReactElement {
  const level = useLiveState((state) => state.level);
  const isMotionReduced = useReducedMotion();

  function getBarStyle(maxHeight: number, index: number) {
    return isMotionReduced
      ? { height: maxHeight, opacity: level * BAR_HEIGHTS.length > index + 0.5 ? 1 : 0.3 }
      : { height: BAR_WIDTH + (maxHeight - BAR_WIDTH) * level };
  }

  return (
    <View aria-hidden testID="level-meter" style={styles.meter}>
      {BAR_HEIGHTS.map((maxHeight, index) => (
        <View
          key={index}
          style={[styles.bar, { backgroundColor: color }, getBarStyle(maxHeight, index)]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: 2, height: Math.max(...BAR_HEIGHTS) },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
