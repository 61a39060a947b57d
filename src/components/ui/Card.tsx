import { radii } from "@sayline/core/design";
import { Children, Fragment, isValidElement, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Divider } from "./Divider";

/** A raised surface that draws a hairline between its children. */
export function Card({ children, style, ...props }: ViewProps): ReactElement {
  const { surface, shadow } = usePalette();
  return (
    <View
      style={[styles.card, { backgroundColor: surface, boxShadow: `0 1px 3px ${shadow}` }, style]}
      {...props}
    >
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
});
