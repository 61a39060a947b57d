import { MIN_TOUCH_TARGET } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & { label: string };

/** A text action that aligns with the screen's right margin, such as "See all". */
export function TextLink({ label, style, ...props }: Props): ReactElement {
  return (
    <Touchable style={[styles.link, style]} {...props}>
      <AppText variant="rowTitle" color={usePalette().live.accent}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: "flex-end",
    justifyContent: "center",
  },
});
