import type { ViewStyle } from "react-native";

/** Keeps content at a readable width on tablets and in landscape. */
export const CENTERED_COLUMN: ViewStyle = { alignSelf: "center", width: "100%", maxWidth: 640 };
