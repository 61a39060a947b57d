import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";

import { usePalette } from "@/hooks/usePalette";

/** The edges of a screen above the tab bar, which clears the home indicator itself. */
export const TAB_SCREEN_EDGES: Edge[] = ["top", "left", "right"];

type Props = { backgroundColor?: string; edges?: Edge[]; children: ReactNode };

export function Screen({ backgroundColor, edges, children }: Props): ReactElement {
  const { canvas } = usePalette();
  return (
    <SafeAreaView
      edges={edges}
      style={[styles.screen, { backgroundColor: backgroundColor ?? canvas }]}
    >
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
