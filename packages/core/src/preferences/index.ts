export {
  applyCaptionTheme,
  BACKGROUND_COLOR_OPTIONS,
  CAPTION_FONTS,
  CAPTION_THEMES,
  type CaptionFont,
  type CaptionStyle,
  type ColorOption,
  FONT_SIZE_RANGE,
  getContrastWarning,
  getThemeSwatch,
  LINE_SPACING_RANGE,
  TEXT_COLOR_OPTIONS,
  useCaptionStyle,
} from "./captionStyle";
export { type Language, useLanguages } from "./languages";
export {
  PreferencesProvider,
  useDisplaySettings,
  usePreferences,
  usePreferencesSaveWarning,
} from "./PreferencesProvider";
export type { DisplaySettings, Preferences } from "./schema";
export { addWord, WORD_LIST_TEXTS } from "./wordLists";
export { useWordList, type WordListName } from "./useWordList";
