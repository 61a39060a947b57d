export { describeGap, type GapRow, TYPED_SPEAKER_KEY } from "../transcripts";
export { type EditorSegment, speakerLabelSchema, titleSchema } from "./document";
export { listDraftIds } from "./drafts";
export type { TranscriptEditor } from "./editor";
export {
  describeTranscript,
  describeUnsavedChanges,
  describeVocabularyOffer,
  EDITOR_MESSAGES,
} from "./messages";
export type { EditorRow } from "./rows";
export {
  type SegmentView,
  type SpeakerSummary,
  useEditorState,
  useSegment,
  useSpeakerSummaries,
  useTextParts,
} from "./selectors";
export { getSegment } from "./state";
export { useFindReplace, type VocabularyOffer } from "./useFindReplace";
export { useDraftDeviceData, useTranscriptEditor } from "./useTranscriptEditor";
