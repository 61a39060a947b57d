import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { getSpeakerIndex } from "../transcripts";
import type { EditorSegment, EditorSpeaker } from "./document";
import type { TranscriptEditor } from "./editor";
import { splitTextAtMatches, type TextPart } from "./search";
import { canMergeWithNext, type EditorState, getSegment } from "./state";

export type SegmentView = {
  segment: EditorSegment;
  speakerLabel: string;
  speakerIndex: number;
  canMergeWithNext: boolean;
};

export type SpeakerSummary = EditorSpeaker & {
  speakerIndex: number;
  speakingMs: number;
  segmentCount: number;
};

export function useEditorState<Value>(
  editor: TranscriptEditor,
  selector: (state: EditorState) => Value,
): Value {
  return useStore(editor.store, selector);
}

/** Re-renders only when this segment or its speaker's label changes. Null once it is removed. */
export function useSegment(editor: TranscriptEditor, segmentId: string): SegmentView | null {
  const selectSegment = useShallow((state: EditorState) => {
    const segment = getSegment(state, segmentId);
    if (!segment) return null;
    const speaker = state.document.speakers.find(({ key }) => key === segment.speakerKey);
    return {
      segment,
      speakerLabel: speaker?.label ?? segment.speakerKey,
      speakerIndex: getSpeakerIndex(segment.speakerKey),
      canMergeWithNext: canMergeWithNext(state, segmentId),
    };
  });
  return useStore(editor.store, selectSegment);
}

export function useSpeakerSummaries(editor: TranscriptEditor): SpeakerSummary[] {
  const { segments, speakers } = useEditorState(editor, (state) => state.document);
  return useMemo(
    () =>
      speakers.map((speaker) => {
        const ownSegments = segments.filter(({ speakerKey }) => speakerKey === speaker.key);
        const speakingMs = ownSegments.reduce(
          (sum, { startMs, endMs }) => sum + endMs - startMs,
          0,
        );
        const speakerIndex = getSpeakerIndex(speaker.key);
        return { ...speaker, speakerIndex, speakingMs, segmentCount: ownSegments.length };
      }),
    [segments, speakers],
  );
}

/** Returns the segment's text, cut at the matches of the find bar. */
export function useTextParts(editor: TranscriptEditor, segment: EditorSegment): TextPart[] {
  const { activeStart, ...search } = useStore(
    editor.highlightStore,
    useShallow(({ query, isWholeWord, activeMatch }) => ({
      query,
      isWholeWord,
      activeStart: activeMatch?.segmentId === segment.id ? activeMatch.start : null,
    })),
  );
  return splitTextAtMatches(segment, search, activeStart);
}
