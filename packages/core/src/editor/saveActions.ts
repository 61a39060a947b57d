import { type ApiClient, describeError, getData, hasErrorCode } from "../api";
import type { Transcript } from "../library";
import { addMissingSegments, countChanges } from "./changes";
import { createDocument, normalizeDocument } from "./document";
import { createCleanState, type EditorStore, EMPTY_HISTORY, updateState } from "./state";

export type SaveDependencies = {
  api: ApiClient;
  createId: () => string;
  /** Receives each transcript that the server returns to the editor, to update caches. */
  onServerUpdate: (transcript: Transcript) => void;
};

export function createSaveActions(store: EditorStore, dependencies: SaveDependencies) {
  const { api, createId, onServerUpdate } = dependencies;
  const params = { path: { id: store.getState().transcript.id } };
  let lastOperation = Promise.resolve(true);

  /** Runs `operation` after the previous one, and reports its outcome in `saveStatus`. */
  function enqueueOperation(operation: () => Promise<void>): Promise<boolean> {
    lastOperation = lastOperation.then(async () => {
      updateState(store, { saveStatus: "saving", saveError: null });
      try {
        await operation();
        updateState(store, { saveStatus: "idle" });
        return true;
      } catch (error) {
        if (hasErrorCode(error, "revision_conflict"))
          updateState(store, { saveStatus: "conflict" });
        else updateState(store, { saveStatus: "failed", saveError: describeError(error) });
        return false;
      }
    });
    return lastOperation;
  }

  /** Keeps the edits, and makes `transcript` the revision that the next save replaces. */
  function rebaseEdits(transcript: Transcript): void {
    const state = store.getState();
    const savedDocument = createDocument(transcript);
    const rebased = addMissingSegments(state.document, savedDocument);
    updateState(store, {
      // Earlier snapshots lack the added segments, so undo would remove them.
      ...(rebased === state.document ? {} : EMPTY_HISTORY),
      transcript,
      baseRevision: transcript.revision,
      savedDocument,
      document: rebased,
      unconfirmedSaveId: null,
    });
  }

  async function sendEdits(): Promise<void> {
    const sent = store.getState();
    if (sent.unsavedChangeCount === 0) return;
    const saveId = sent.unconfirmedSaveId ?? createId();
    updateState(store, { unconfirmedSaveId: saveId, typingSegmentId: null });
    const normalized = normalizeDocument(sent.document);
    const body = { ...normalized, revision: sent.baseRevision, saveId };
    const transcript = await getData(api.transferHttp.PUT("/transcripts/{id}", { params, body }));
    const savedDocument = createDocument(transcript);
    onServerUpdate(transcript);

    // If an earlier request with this saveId succeeded unanswered, the server has ignored `body`.
    if (sent.unconfirmedSaveId !== null && countChanges(savedDocument, normalized) > 0) {
      rebaseEdits(transcript);
      return sendEdits();
    }
    const current = store.getState().document;
    updateState(store, {
      transcript,
      baseRevision: transcript.revision,
      savedDocument,
      document: current === sent.document ? savedDocument : current,
      unconfirmedSaveId: null,
    });
  }

  async function fetchTranscript(): Promise<Transcript> {
    const transcript = await getData(api.http.GET("/transcripts/{id}", { params }));
    onServerUpdate(transcript);
    return transcript;
  }

  return {
    /** Resolves to true once the edits made so far are on the server. Never rejects. */
    save: () => enqueueOperation(sendEdits),
    /** Resolves a conflict by saving the local edits over the newer revision. */
    keepMine: () =>
      enqueueOperation(async () => {
        rebaseEdits(await fetchTranscript());
        await sendEdits();
      }),
    /** Resolves a conflict by replacing the local edits with the newer revision. */
    reload: () =>
      enqueueOperation(async () => updateState(store, createCleanState(await fetchTranscript()))),
    dismissConflict: () => updateState(store, { saveStatus: "idle" }),
    discardChanges: () => updateState(store, createCleanState(store.getState().transcript)),

    /** Takes a refetched transcript. Its text is shown only if there are no unsaved edits. */
    receiveTranscript(transcript: Transcript): void {
      const state = store.getState();
      if (transcript === state.transcript || transcript.revision < state.transcript.revision)
        return;
      if (state.unsavedChangeCount > 0 || state.saveStatus === "saving") {
        updateState(store, { transcript });
      } else if (countChanges(state.document, createDocument(transcript)) === 0) {
        updateState(store, { transcript, baseRevision: transcript.revision });
      } else {
        updateState(store, createCleanState(transcript));
      }
    },
  };
}
