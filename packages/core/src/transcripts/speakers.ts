/** The server assigns these keys in order of first speech. */
export const SPEAKER_KEYS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
export const TYPED_SPEAKER_KEY = "ME";

/** The index of the conversation colour among the palette's speaker colours. */
const TYPED_SPEAKER_INDEX = 2;

/** Returns the index for `getSpeakerColor`. It follows the key, so edits do not shift colours. */
export function getSpeakerIndex(speakerKey: string): number {
  if (speakerKey === TYPED_SPEAKER_KEY) return TYPED_SPEAKER_INDEX;
  return Math.max(0, SPEAKER_KEYS.indexOf(speakerKey));
}

export function getDefaultSpeakerLabel(speakerKey: string): string {
  return speakerKey === TYPED_SPEAKER_KEY ? "Me" : `Speaker ${getSpeakerIndex(speakerKey) + 1}`;
}
