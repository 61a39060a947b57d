export type { FileSource, PickedFile } from "./files";
export {
  type JobStatus,
  useJobStatus,
  useLocalUpload,
  useLocalUploads,
  useRetryJob,
} from "./jobHooks";
export {
  ALLOWED_EXTENSIONS,
  FILE_LIMITS_TEXT,
  hasAllowedExtension,
  SPEAKER_COUNT_OPTIONS,
} from "./limits";
export { describeUpload, JOB_STEPS, type JobResult } from "./status";
export { UploadsProvider } from "./UploadsProvider";
export { useUploadForm } from "./useUploadForm";
