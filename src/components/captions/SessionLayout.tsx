import { spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsLandscape } from "./layout";

type Props = Pick<ViewProps, "onLayout"> & { controls: ReactNode; children: ReactNode };

/** Places the controls below the captions, or beside them in landscape. */
export function SessionLayout({ controls, children, onLayout }: Props): ReactElement {
  const { top, left, right, bottom } = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.fill,
        isLandscape && styles.row,
        { marginTop: top, marginLeft: left, marginRight: right },
      ]}
    >
      <View style={[styles.fill, isLandscape && { paddingBottom: Math.max(bottom, spacing.sm) }]}>
        {children}
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
});
