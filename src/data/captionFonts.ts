import { AtkinsonHyperlegibleNext_500Medium } from "@expo-google-fonts/atkinson-hyperlegible-next/500Medium";
import { JetBrainsMono_500Medium } from "@expo-google-fonts/jetbrains-mono/500Medium";
import { Lexend_400Regular } from "@expo-google-fonts/lexend/400Regular";
import { Literata_500Medium } from "@expo-google-fonts/literata/500Medium";
import type { CaptionFont } from "@sayline/core/preferences";

/**
 * The bundled fonts, registered under their `CaptionFont` ID, which is therefore a `fontFamily`.
 * Each has one weight: setting `fontWeight` makes Android fall back to the system font.
 */
export const CAPTION_FONT_SOURCES: Record<CaptionFont, number> = {
  atkinson: AtkinsonHyperlegibleNext_500Medium,
  lexend: Lexend_400Regular,
  literata: Literata_500Medium,
  jetbrainsMono: JetBrainsMono_500Medium,
};
