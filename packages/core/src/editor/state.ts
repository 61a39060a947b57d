import { createStore, type StoreApi } from "zustand/vanilla";

import type { Transcript } from "../library";
import { countChanges } from "./changes";
import { createDocument, type EditorDocument } from "./document";
import type { Draft } from "./drafts";
import { canMergeSegments } from "./edits";
import { createRows, type EditorRow, hasGapBetween } from "./rows";

type SourceState = {
  /** The newest copy from the server. It can be newer than `baseRevision`. */
  transcript: Transcript;
  /** The revision that the edits started from, which the next save names. */
  baseRevision: number;
  savedDocument: EditorDocument;
  document: EditorDocument;
  undoStack: EditorDocument[];
  redoStack: EditorDocument[];
  /** The segment whose keystrokes are being collected into the newest undo step. */
  typingSegmentId: string | null;
  /** The `saveId` of a save that was sent and has not been answered with success. */
  unconfirmedSaveId: string | null;
  saveStatus: "idle" | "saving" | "failed" | "conflict";
  saveError: string | null;
  hasDraftWriteFailed: boolean;
};

type DerivedState = {
  /** `rows` and `segmentIndexes` keep their identity until a segment is added or removed. */
  rows: EditorRow[];
  segmentIndexes: Map<string, number>;
  unsavedChangeCount: number;
  isEditable: boolean;
  canUndo: boolean;
  canRedo: boolean;
};

export type EditorState = SourceState & DerivedState;
export type EditorStore = StoreApi<EditorState>;

function hasSameRows(previous: SourceState, next: SourceState): boolean {
  const { segments } = previous.document;
  return (
    previous.transcript.uncoveredRanges === next.transcript.uncoveredRanges &&
    segments.length === next.document.segments.length &&
    next.document.segments.every(({ id }, index) => id === segments[index]?.id)
  );
}

function deriveState(source: SourceState, previous?: EditorState): EditorState {
  const { segments } = source.document;
  const isReusable = previous !== undefined && hasSameRows(previous, source);
  return {
    ...source,
    rows: isReusable ? previous.rows : createRows(segments, source.transcript.uncoveredRanges),
    segmentIndexes: isReusable
      ? previous.segmentIndexes
      : new Map(segments.map(({ id }, index) => [id, index])),
    unsavedChangeCount: countChanges(source.savedDocument, source.document),
    isEditable: source.transcript.status === "ready",
    canUndo: source.undoStack.length > 0,
    canRedo: source.redoStack.length > 0,
  };
}

export function updateState(store: EditorStore, changes: Partial<SourceState>): void {
  store.setState((state) => deriveState({ ...state, ...changes }, state));
}

export const EMPTY_HISTORY = { undoStack: [], redoStack: [], typingSegmentId: null };

/** Returns the state that shows `transcript` with no edits. */
export function createCleanState(transcript: Transcript): SourceState {
  const savedDocument = createDocument(transcript);
  return {
    ...EMPTY_HISTORY,
    transcript,
    baseRevision: transcript.revision,
    savedDocument,
    document: savedDocument,
    unconfirmedSaveId: null,
    saveStatus: "idle",
    saveError: null,
    hasDraftWriteFailed: false,
  };
}

export function createEditorStore(transcript: Transcript, draft: Draft | null): EditorStore {
  const state = createCleanState(transcript);
  if (!draft || countChanges(state.savedDocument, draft.document) === 0) {
    return createStore(() => deriveState(state));
  }
  return createStore(() =>
    deriveState({
      ...state,
      baseRevision: draft.baseRevision,
      unconfirmedSaveId: draft.unconfirmedSaveId,
      document: draft.document,
      undoStack: [state.savedDocument],
    }),
  );
}

export function getSegment(state: EditorState, segmentId: string, indexOffset = 0) {
  const index = state.segmentIndexes.get(segmentId);
  return index === undefined ? undefined : state.document.segments[index + indexOffset];
}

/** A merge across a gap would cover the time in which a late backfill inserts its words. */
export function canMergeWithNext(state: EditorState, segmentId: string): boolean {
  const segment = getSegment(state, segmentId);
  const nextSegment = getSegment(state, segmentId, 1);
  if (!segment || !nextSegment || !canMergeSegments(segment, nextSegment)) return false;
  const { revision, segments, uncoveredRanges } = state.transcript;
  const isBackfilled =
    revision !== state.baseRevision &&
    segments.some(({ startMs }) => startMs >= segment.endMs && startMs < nextSegment.startMs);
  return !isBackfilled && !hasGapBetween(segment, nextSegment, uncoveredRanges);
}
