import { type DraftDependencies, removeDraft, writeDraft } from "./drafts";
import { type EditorStore, updateState } from "./state";

/** A long transcript serializes to about 1 MB, which is too much to write on each keystroke. */
export const DRAFT_WRITE_DELAY_MS = 700;

/** Mirrors the store's unsaved edits to storage. Returns a function that writes a due draft now. */
export function startDraftWriter(
  store: EditorStore,
  dependencies: DraftDependencies,
): () => Promise<void> {
  let timer: ReturnType<typeof setTimeout> | null = null;

  async function flushDraft(): Promise<void> {
    if (timer === null) return;
    clearTimeout(timer);
    timer = null;
    const state = store.getState();
    const { transcript, baseRevision, unconfirmedSaveId } = state;
    const draft = { baseRevision, unconfirmedSaveId, document: state.document };
    let hasDraftWriteFailed = false;
    try {
      if (state.unsavedChangeCount === 0) await removeDraft(dependencies, transcript.id);
      else await writeDraft(dependencies, transcript.id, draft);
    } catch {
      hasDraftWriteFailed = true;
    }
    if (hasDraftWriteFailed !== store.getState().hasDraftWriteFailed) {
      updateState(store, { hasDraftWriteFailed });
    }
  }

  store.subscribe((state, previous) => {
    const isUnedited = state.unsavedChangeCount === 0 && previous.unsavedChangeCount === 0;
    const isUnchanged =
      state.document === previous.document &&
      state.savedDocument === previous.savedDocument &&
      state.unconfirmedSaveId === previous.unconfirmedSaveId;
    if (!isUnedited && !isUnchanged) timer ??= setTimeout(flushDraft, DRAFT_WRITE_DELAY_MS);
    if (state.typingSegmentId === null) void flushDraft();
  });

  return flushDraft;
}
