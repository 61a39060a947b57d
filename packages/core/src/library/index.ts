export {
  describeDeletion,
  describeNoMatch,
  describeStatus,
  LIBRARY_TEXTS,
  SOURCE_LABELS,
} from "./labels";
export { refreshLibrary, transcriptKeys } from "./queryKeys";
export {
  type LoadedTranscript,
  loadTranscript,
  storeSavedTranscript,
  useDeleteTranscripts,
  useTranscript,
} from "./transcriptQueries";
export type { LibrarySort, Transcript, TranscriptListItem, TranscriptSummary } from "./types";
export { type Selection, useSelection } from "./useSelection";
export { MAX_SEARCH_LENGTH, type TranscriptList, useTranscriptList } from "./useTranscriptList";
