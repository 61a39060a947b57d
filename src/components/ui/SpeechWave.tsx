import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

const BAR_HEIGHTS = [
  10, 18, 30, 24, 42, 50, 38, 44, 26, 14, 8, 20, 36, 46, 32, 40, 22, 12, 28, 48, 54, 36, 24, 30, 16,
  8, 18, 34, 26, 12,
];

/** The decorative waveform of Sayline's brand. */
export function SpeechWave({ color }: { color: string }): ReactElement {
  return (
    <View aria-hidden style={styles.wave}>
      {BAR_HEIGHTS.map((height, index) => (
        <View key={index} style={[styles.bar, { height, backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wave: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    opacity: 0.65,
  },
  bar: { width: 4, borderRadius: 2 },
});
