import {
  getContrastRatio,
  getReadableColor,
  isDarkColor,
  MIN_TEXT_CONTRAST,
  mixColors,
} from "./color";
import { type Palette, palettes } from "./tokens";

export type CaptionColorPair = { textColor: string; backgroundColor: string };

/** The colours of a caption screen, all derived from the user's two colours. */
export type CaptionColors = {
  background: string;
  text: string;
  /** Grey text for partials and secondary labels. */
  partialText: string;
  /** The background of a pill or a secondary button. */
  control: string;
  divider: string;
  isDark: boolean;
  /** The app palette that suits `background`, for states and speakers. */
  palette: Palette;
};

/** Returns the grey nearest to `background` that is a comfortable step above minimum contrast. */
function getPartialColor(background: string, extreme: string): string {
  for (let percent = 60; percent < 100; percent += 5) {
    const grey = mixColors(background, extreme, percent / 100);
    if (getContrastRatio(grey, background) >= MIN_TEXT_CONTRAST + 1) return grey;
  }
  return extreme;
}

export function getCaptionColors({ textColor, backgroundColor }: CaptionColorPair): CaptionColors {
  const isDark = isDarkColor(backgroundColor);
  const extreme = getReadableColor(backgroundColor);
  const partialText = getPartialColor(backgroundColor, extreme);
  const palette = palettes[isDark ? "dark" : "light"];
  const [firstSpeaker = partialText, ...otherSpeakers] = palette.speakers.map((color) =>
    getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST ? color : partialText,
  );
  return {
    background: backgroundColor,
    text: textColor,
    partialText,
    control: mixColors(backgroundColor, extreme, 0.1),
    divider: mixColors(backgroundColor, extreme, 0.16),
    isDark,
    palette: { ...palette, speakers: [firstSpeaker, ...otherSpeakers] },
  };
}
