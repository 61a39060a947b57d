import Slider from "@react-native-community/slider";
import { type SectionName, spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = {
  title: string;
  value: number;
  valueLabel: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
  section?: SectionName;
};

/** A slider between two step buttons, which reach an exact value without dragging. */
export function SliderRow(props: Props): ReactElement {
  const { title, value, valueLabel, range, onChange, section = "live" } = props;
  const palette = usePalette();
  const { accent } = palette[section];

  function changeValue(nextValue: number): void {
    // The native slider reports float32, so 1.3 arrives as 1.2999999523.
    onChange(Number(Math.min(range.max, Math.max(range.min, nextValue)).toFixed(2)));
  }

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="detail">{valueLabel}</AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          size={14}
          label={`Decrease ${title.toLowerCase()}`}
          disabled={value <= range.min}
          onPress={() => changeValue(value - range.step)}
        />
        <Slider
          style={styles.slider}
          accessibilityLabel={title}
          accessibilityValue={{ text: valueLabel }}
          value={value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={range.step}
          onValueChange={changeValue}
          minimumTrackTintColor={accent}
          maximumTrackTintColor={palette.divider}
          thumbTintColor={accent}
        />
        <IconButton
          icon="plus"
          size={14}
          label={`Increase ${title.toLowerCase()}`}
          disabled={value >= range.max}
          onPress={() => changeValue(value + range.step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  labels: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingHorizontal: spacing.screen,
  },
  controls: { flexDirection: "row", alignItems: "center", paddingHorizontal: 2 },
  slider: { flex: 1, height: 44 },
});
