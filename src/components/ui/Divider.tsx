import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().divider }]} />;
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
