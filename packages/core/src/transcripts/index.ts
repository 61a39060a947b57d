export { createGapRows, describeGap, type GapRow } from "./gaps";
export {
  getDefaultSpeakerLabel,
  getSpeakerIndex,
  SPEAKER_KEYS,
  TYPED_SPEAKER_KEY,
} from "./speakers";
export { cleanText, MAX_SPEAKER_LABEL_LENGTH, MAX_TITLE_LENGTH } from "./text";
