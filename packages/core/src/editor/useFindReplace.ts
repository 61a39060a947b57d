import { useEffect, useMemo, useState } from "react";

import { addWord, usePreferences } from "../preferences";
import { NO_HIGHLIGHTS, type TranscriptEditor } from "./editor";
import { findMatches, type Match } from "./search";
import { useEditorState } from "./selectors";

export type VocabularyOffer = { word: string; accept: () => void; dismiss: () => void };

/** Offers the last replacement, unless the vocabulary holds it already or cannot take it. */
function useVocabularyOffer() {
  const { preferences, updatePreferences } = usePreferences();
  const [word, setWord] = useState("");
  const { words } = addWord(preferences.vocabulary, word);
  const offer: VocabularyOffer | null = words
    ? {
        word: word.trim(),
        accept: () => updatePreferences({ vocabulary: words }),
        dismiss: () => setWord(""),
      }
    : null;
  return { vocabularyOffer: offer, offerWord: setWord };
}

function describeMatches(query: string, activeIndex: number, matchCount: number): string {
  if (query === "") return "";
  return matchCount === 0 ? "No matches" : `${activeIndex + 1} of ${matchCount}`;
}

/** The state of a find bar. Rows highlight its matches while the caller is mounted. */
export function useFindReplace(editor: TranscriptEditor) {
  const segments = useEditorState(editor, (state) => state.document.segments);
  const [query, setQuery] = useState("");
  const [replacement, setReplacement] = useState("");
  const [isWholeWord, setIsWholeWord] = useState(false);
  const [stepCount, setStepCount] = useState(0);
  const [lastReplacement, setLastReplacement] = useState({ count: 0, segments });
  const { vocabularyOffer, offerWord } = useVocabularyOffer();

  const matches = useMemo(
    () => findMatches(segments, { query, isWholeWord }),
    [segments, query, isWholeWord],
  );
  const matchCount = matches.length;
  const activeIndex = matchCount === 0 ? 0 : ((stepCount % matchCount) + matchCount) % matchCount;
  const activeMatch = matches[activeIndex] ?? null;

  useEffect(() => {
    editor.highlightStore.setState({ query, isWholeWord, activeMatch });
  }, [editor, query, isWholeWord, activeMatch]);
  useEffect(() => () => editor.highlightStore.setState(NO_HIGHLIGHTS), [editor]);

  function replaceMatches(replacedMatches: Match[]): void {
    if (!editor.replaceMatches(replacedMatches, replacement)) return;
    offerWord(replacement);
    const { segments: replaced } = editor.store.getState().document;
    setLastReplacement({ count: replacedMatches.length, segments: replaced });
  }

  function replaceActive(): void {
    if (!activeMatch) return;
    replaceMatches([activeMatch]);
    // A replacement that contains the query matches again, so step over those matches.
    const { segments: replaced } = editor.store.getState().document;
    const newMatchCount = findMatches(replaced, { query, isWholeWord }).length;
    setStepCount(activeIndex + newMatchCount - (matchCount - 1));
  }

  return {
    query,
    setQuery(text: string): void {
      setQuery(text);
      setStepCount(0);
      setLastReplacement({ count: 0, segments });
    },
    replacement,
    setReplacement,
    isWholeWord,
    setIsWholeWord,
    matchCount,
    summary:
      matchCount === 0 && lastReplacement.count > 0 && lastReplacement.segments === segments
        ? `${lastReplacement.count} replaced`
        : describeMatches(query, activeIndex, matchCount),
    activeMatch,
    findNext: () => setStepCount(activeIndex + 1),
    findPrevious: () => setStepCount(activeIndex - 1),
    replaceActive,
    replaceAll: () => replaceMatches(matches),
    vocabularyOffer,
  };
}
