import { findFirstChangedSegment } from "./changes";
import type { EditorDocument } from "./document";
import * as edits from "./edits";
import { type Match, replaceMatches } from "./search";
import { canMergeWithNext, type EditorStore, updateState } from "./state";

const MAX_UNDO_STEPS = 200;

type StackName = "undoStack" | "redoStack";

export function createEditActions(store: EditorStore, createId: () => string) {
  /** Returns false if the edit changed nothing. */
  function applyEdit(
    edit: (current: EditorDocument) => EditorDocument,
    typingSegmentId: string | null = null,
  ): boolean {
    const state = store.getState();
    if (!state.isEditable) return false;
    const edited = edit(state.document);
    if (edited === state.document) return false;
    const isSameStep = typingSegmentId !== null && typingSegmentId === state.typingSegmentId;
    updateState(store, {
      document: edited,
      undoStack: isSameStep
        ? state.undoStack
        : [...state.undoStack, state.document].slice(-MAX_UNDO_STEPS),
      redoStack: [],
      typingSegmentId,
    });
    return true;
  }

  /** Returns the ID of the first segment that the snapshot changes, if any. */
  function restoreSnapshot(from: StackName, to: StackName): string | null {
    const state = store.getState();
    const snapshot = state[from].at(-1);
    if (!snapshot) return null;
    updateState(store, {
      document: snapshot,
      [from]: state[from].slice(0, -1),
      [to]: [...state[to], state.document],
      typingSegmentId: null,
    });
    return findFirstChangedSegment(state.document, snapshot)?.id ?? null;
  }

  return {
    /** Consecutive calls for one segment form one undo step, until `endTextEdit`. */
    setText: (segmentId: string, text: string) =>
      applyEdit((current) => edits.setText(current, segmentId, text), segmentId),
    endTextEdit: () => updateState(store, { typingSegmentId: null }),
    setTitle: (title: string) => applyEdit((current) => edits.setTitle(current, title)),
    renameSpeaker: (speakerKey: string, label: string) =>
      applyEdit((current) => edits.renameSpeaker(current, speakerKey, label)),
    reassignSegment: (segmentId: string, speakerKey: string) =>
      applyEdit((current) => edits.reassignSegment(current, segmentId, speakerKey)),
    reassignToNewSpeaker: (segmentId: string) =>
      applyEdit((current) => edits.reassignToNewSpeaker(current, segmentId)),
    mergeSpeakers: (sourceKey: string, targetKey: string) =>
      applyEdit((current) => edits.mergeSpeakers(current, sourceKey, targetKey)),
    mergeWithNext: (segmentId: string) =>
      canMergeWithNext(store.getState(), segmentId) &&
      applyEdit((current) => edits.mergeWithNext(current, segmentId)),
    /** Returns the ID of the second part, or null if the segment cannot be split there. */
    splitSegment(segmentId: string, cursorIndex: number): string | null {
      const newId = createId();
      const split = (current: EditorDocument) =>
        edits.splitSegment(current, segmentId, cursorIndex, newId);
      return applyEdit(split) ? newId : null;
    },
    toggleBookmark: (segmentId: string) =>
      applyEdit((current) => edits.toggleBookmark(current, segmentId)),
    replaceMatches: (matches: Match[], replacement: string) =>
      applyEdit((current) => replaceMatches(current, matches, replacement)),
    undo: () => restoreSnapshot("undoStack", "redoStack"),
    redo: () => restoreSnapshot("redoStack", "undoStack"),
  };
}
