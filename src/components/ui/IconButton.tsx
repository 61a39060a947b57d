import { MIN_TOUCH_TARGET, radii } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Props = Omit<TouchableProps, "children"> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  color?: string;
  size?: number;
};

export function IconButton({
  icon,
  label,
  color,
  size = 20,
  style,
  ...props
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color ?? palette.text} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
