import { useWindowDimensions } from "react-native";

/** The bars around the captions follow the system text size only this far, to leave them room. */
export const CHROME_MAX_FONT_SCALE = 1.4;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}
