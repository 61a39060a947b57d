import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import type { ReactElement } from "react";

/** The name of a FontAwesome 5 Free icon. */
export type IconName = string;

type Props = { name: IconName; color: string; size?: number; isOutline?: boolean };

/** A decorative icon: the control or text beside it carries the accessible name. */
export function Icon({ name, color, size = 18, isOutline = false }: Props): ReactElement {
  return <FontAwesome5 name={name} color={color} size={size} solid={!isOutline} aria-hidden />;
}
