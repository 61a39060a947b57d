export { type CaptionColorPair, type CaptionColors, getCaptionColors } from "./captionColors";
export { getContrastRatio, getReadableColor, MIN_TEXT_CONTRAST, mixColors } from "./color";
export {
  fontSizes,
  getSpeakerColor,
  MIN_TOUCH_TARGET,
  type Palette,
  palettes,
  radii,
  type SectionColors,
  type SectionName,
  spacing,
} from "./tokens";
