import { getSegment } from "@sayline/core/editor";

import { useToast } from "../ui/Toast";
import { useWorkspace } from "./workspace";

/** Edits that also move the cursor, shared by the shortcuts and the menus. */
export function useSegmentCommands() {
  const { editor, playback, listRef } = useWorkspace();
  const showToast = useToast();

  /** Returns the segment that holds keyboard focus, else the one that is playing. */
  function getTargetId(): string | null {
    const row = document.activeElement?.closest<HTMLElement>("[data-segment-id]");
    return row?.dataset.segmentId ?? playback.store.getState().currentSegmentId;
  }

  function openSegment(segmentId: string) {
    playback.seekToSegment(segmentId);
    listRef.current?.focusSegment(segmentId);
    listRef.current?.followPlayback();
  }

  function moveToAdjacentSegment(indexOffset: 1 | -1) {
    const targetId = getTargetId();
    const segment = targetId
      ? getSegment(editor.store.getState(), targetId, indexOffset)
      : editor.store.getState().document.segments[0];
    if (segment) openSegment(segment.id);
  }

  function splitSegment(segmentId: string, cursorIndex: number) {
    const newId = editor.splitSegment(segmentId, cursorIndex);
    if (newId) listRef.current?.focusSegment(newId, 0);
    else showToast({ message: "To split a spoken line, put the cursor between two of its words." });
  }

  function mergeWithNext(segmentId: string) {
    const joinIndex = getSegment(editor.store.getState(), segmentId)?.text.trimEnd().length;
    if (editor.mergeWithNext(segmentId)) listRef.current?.focusSegment(segmentId, joinIndex);
  }

  function restoreSnapshot(direction: "undo" | "redo") {
    const isTyping = document.activeElement instanceof HTMLTextAreaElement;
    const changedId = editor[direction]();
    if (!changedId) return;
    if (isTyping) listRef.current?.focusSegment(changedId);
    else listRef.current?.revealSegment(changedId);
  }

  return {
    getTargetId,
    openSegment,
    moveToAdjacentSegment,
    splitSegment,
    mergeWithNext,
    restoreSnapshot,
  };
}
