import { createStore } from "zustand/vanilla";

import type { Transcript } from "../library";
import { type Draft, type DraftDependencies, removeDraft } from "./drafts";
import { startDraftWriter } from "./draftWriter";
import { createEditActions } from "./editActions";
import { createSaveActions, type SaveDependencies } from "./saveActions";
import type { Match, SearchQuery } from "./search";
import { createEditorStore } from "./state";

export type EditorDependencies = SaveDependencies & DraftDependencies;

type Highlights = SearchQuery & { activeMatch: Match | null };

export const NO_HIGHLIGHTS: Highlights = { query: "", isWholeWord: false, activeMatch: null };

export function createTranscriptEditor(
  transcript: Transcript,
  draft: Draft | null,
  dependencies: EditorDependencies,
) {
  const store = createEditorStore(transcript, draft);
  // The draft equals the transcript if the app closed before the response to its save arrived.
  if (draft && store.getState().unsavedChangeCount === 0) {
    void removeDraft(dependencies, transcript.id);
  }
  return {
    store,
    /** What the find bar is looking for, so that each row can highlight its own matches. */
    highlightStore: createStore(() => NO_HIGHLIGHTS),
    flushDraft: startDraftWriter(store, dependencies),
    ...createEditActions(store, dependencies.createId),
    ...createSaveActions(store, dependencies),
  };
}

export type TranscriptEditor = ReturnType<typeof createTranscriptEditor>;
