export const MAX_TITLE_LENGTH = 120;
export const MAX_SPEAKER_LABEL_LENGTH = 40;

/** Returns `text` as the server accepts it: trimmed, without NUL or half a surrogate pair. */
export function cleanText(text: string, maxLength = Infinity): string {
  const isStorable = (character: string): boolean =>
    character !== "\0" && !/^[\ud800-\udfff]$/.test(character);
  return [...text.trim()].filter(isStorable).slice(0, maxLength).join("").trim();
}
