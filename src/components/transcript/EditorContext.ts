import type { TranscriptEditor } from "@sayline/core/editor";
import type { Playback } from "@sayline/core/playback";
import { createContext, use } from "react";

import type { PhonePlayer } from "@/services/media/types";

export type SheetRequest =
  | { kind: "menu" | "title" | "speakers" | "bookmarks" | "export" | "delete" }
  | { kind: "speaker"; speakerKey: string }
  | { kind: "reassign"; segmentId: string };

/** The value never changes identity, so reading it re-renders nothing. */
export type EditorContextValue = {
  editor: TranscriptEditor;
  playback: Playback<PhonePlayer>;
  /** Opens the text field of a segment, or closes it with null. */
  editSegment: (segmentId: string | null) => void;
  getCursorIndex: () => number;
  setCursorIndex: (cursorIndex: number) => void;
  revealSegment: (segmentId: string | null) => void;
  openSheet: (request: SheetRequest | null) => void;
  openFindBar: () => void;
};

export const EditorContext = createContext<EditorContextValue | null>(null);

export function useEditorContext(): EditorContextValue {
  const value = use(EditorContext);
  if (!value) throw new Error("useEditorContext requires an EditorView ancestor.");
  return value;
}
