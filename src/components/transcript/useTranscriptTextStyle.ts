import { fontSizes } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";

/** A transcript is read up close, so its text is smaller than the live captions that it follows. */
const SIZE_RATIO = 2 / 3;

export type TranscriptTextStyle = { fontFamily: string; fontSize: number; lineHeight: number };

export function useTranscriptTextStyle(): TranscriptTextStyle {
  const caption = useCaptionStyle();
  const fontSize = Math.max(fontSizes.body, Math.floor(caption.fontSize * SIZE_RATIO));
  const lineSpacing = Math.max(1.2, caption.lineHeight / caption.fontSize);
  return { fontFamily: caption.font, fontSize, lineHeight: Math.round(fontSize * lineSpacing) };
}
