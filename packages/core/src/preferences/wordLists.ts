import { cleanText } from "../transcripts";

const MAX_WORD_LENGTH = 60;
const MAX_WORD_COUNT = 200;

export const WORD_LIST_TEXTS = {
  attention: {
    title: "Attention words",
    description:
      "Add your name, or any word you must not miss. When it is said, Sayline alerts you and highlights it.",
    fieldLabel: "Name or word",
    emptyMessage: "No attention words yet.",
  },
  vocabulary: {
    title: "Personal vocabulary",
    description:
      "Add names and terms that captions get wrong. Sayline prefers your spelling in live and file captions.",
    fieldLabel: "Name or term",
    emptyMessage: "No words in your vocabulary yet.",
  },
} as const;

export type AddWordResult = { words: string[]; error?: never } | { words?: never; error: string };

/** Appends `input` to an attention or vocabulary list, or says why it cannot be added. */
export function addWord(words: readonly string[], input: string): AddWordResult {
  const word = cleanText(input).replace(/\s+/g, " ");
  if (!/[\p{L}\p{N}]/u.test(word)) return { error: "Type a name or a word first." };
  if (word.length > MAX_WORD_LENGTH) return { error: `Use at most ${MAX_WORD_LENGTH} characters.` };
  if (words.some((existing) => existing.toLowerCase() === word.toLowerCase())) {
    return { error: "That is already in the list." };
  }
  if (words.length >= MAX_WORD_COUNT) {
    return { error: `The list holds up to ${MAX_WORD_COUNT} words. Remove one first.` };
  }
  return { words: [...words, word] };
}
