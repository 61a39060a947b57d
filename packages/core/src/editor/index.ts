export { describeGap } from "../live/text";
export { type EditorSegment, speakerLabelSchema, titleSchema, TYPED_SPEAKER_KEY } from "./document";
export { listDraftIds } from "./drafts";
export type { TranscriptEditor } from "./editor";
export { describeTranscript, describeUnsavedChanges, EDITOR_MESSAGES } from "./messages";
export type { EditorRow, GapRow } from "./rows";
export {
  type SegmentView,
  type SpeakerSummary,
  useEditorState,
  useSegment,
  useSpeakerSummaries,
  useTextParts,
} from "./selectors";
export { useFindReplace, type VocabularyOffer } from "./useFindReplace";
export { useDraftDeviceData, useTranscriptEditor } from "./useTranscriptEditor";
