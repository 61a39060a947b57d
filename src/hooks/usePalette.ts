import { type Palette, palettes } from "@sayline/core/design";
import { useColorScheme } from "react-native";

/** Returns the colours for the system's light or dark setting. */
export function usePalette(): Palette {
  return palettes[useColorScheme() === "dark" ? "dark" : "light"];
}
