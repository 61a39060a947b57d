import type { TranscriptEditor } from "@sayline/core/editor";
import type { Playback } from "@sayline/core/playback";
import { createContext, use, type RefObject } from "react";

import type { ElementPlayer } from "../media/elementPlayer";

export interface SegmentListHandle {
  /** Scrolls to a segment, and stops following playback. */
  revealSegment(segmentId: string): void;
  /** Scrolls to a segment and selects a range of its text. The default is a cursor at its end. */
  focusSegment(segmentId: string, selectionStart?: number, selectionEnd?: number): void;
  followPlayback(): void;
}

export interface Workspace {
  editor: TranscriptEditor;
  playback: Playback<ElementPlayer>;
  listRef: RefObject<SegmentListHandle | null>;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  const workspace = use(WorkspaceContext);
  if (!workspace) throw new Error("useWorkspace requires an Editor ancestor");
  return workspace;
}
