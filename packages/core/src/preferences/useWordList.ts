import { useState } from "react";

import { usePreferences } from "./PreferencesProvider";
import { addWord } from "./wordLists";

export type WordListName = "attention" | "vocabulary";

export type WordList = {
  words: string[];
  input: string;
  /** Why `input` was not added. */
  error: string | null;
  setInput: (input: string) => void;
  addInput: () => void;
  removeWord: (word: string) => void;
};

export function useWordList(name: WordListName): WordList {
  const { preferences, updatePreferences } = usePreferences();
  const [{ input, error }, setField] = useState({ input: "", error: null as string | null });
  const words = name === "attention" ? preferences.attention.words : preferences.vocabulary;

  function saveWords(nextWords: string[]): void {
    updatePreferences(
      name === "attention"
        ? { attention: { ...preferences.attention, words: nextWords } }
        : { vocabulary: nextWords },
    );
  }

  return {
    words,
    input,
    error,
    setInput: (text) => setField({ input: text, error: null }),
    addInput() {
      const result = addWord(words, input);
      if (result.words) saveWords(result.words);
      setField(result.words ? { input: "", error: null } : { input, error: result.error });
    },
    removeWord: (word) => saveWords(words.filter((other) => other !== word)),
  };
}
