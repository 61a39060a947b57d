import { describeError, NetworkError } from "../api";
import { formatBytes, formatCount } from "../format";
import { describeStatus, type Transcript } from "../library";
import { FileReadError } from "./transfer";
import type { LocalUpload } from "./UploadList";

export const JOB_STEPS = [
  { stage: "uploading", label: "Upload" },
  { stage: "queued", label: "Queued" },
  { stage: "processing", label: "Processing" },
  { stage: "ready", label: "Ready" },
] as const;

export type JobDescription = {
  stage: (typeof JOB_STEPS)[number]["stage"] | "failed";
  /** The name of the file or the transcript. */
  title: string;
  /** The state in a few words, such as "Processing 62%". */
  label: string;
  message: string;
  /** From 0 to 1, or null if the stage has no measurable progress. */
  progress: number | null;
  canRetry: boolean;
};

export type JobResult = { transcriptId: string; status: "ready" | "failed"; message: string };

const STALE_MESSAGE =
  "Can't reach server, so this may be out of date. It updates when the connection is back.";

export function describeUpload(upload: LocalUpload): JobDescription {
  const { fileName: title, bytesSent, sizeBytes, state, error } = upload;
  if (upload.isCancelled) {
    const message = "Sayline removes the upload as soon as it can reach the server.";
    return {
      stage: "uploading",
      title,
      label: "Cancelling",
      message,
      progress: null,
      canRetry: false,
    };
  }
  if (state === "failed") {
    const isUnreadable = error instanceof FileReadError;
    const message = isUnreadable
      ? "The file can no longer be read on this device. Delete this upload and choose the file again."
      : describeError(error);
    return { stage: "failed", title, label: "Failed", message, progress: null, canRetry: true };
  }
  const progress = bytesSent / sizeBytes;
  const common = { stage: "uploading", title, progress, canRetry: false } as const;
  if (state === "waiting") {
    const message =
      error instanceof NetworkError
        ? "Can't reach server. The upload continues by itself when the connection is back."
        : `${describeError(error).replace(/ Try again.*/, "")} The upload continues by itself when it can.`;
    return { ...common, label: "Upload paused", message };
  }
  return {
    ...common,
    label: `Uploading ${Math.floor(progress * 100)}%`,
    message: `${formatBytes(bytesSent)} of ${formatBytes(sizeBytes)} sent. Keep Sayline open until the upload is done.`,
  };
}

function describeStage(transcript: Transcript): string {
  const { status, errorMessage, remainingRetryCount, speakerCount } = transcript;
  switch (status) {
    case "uploading":
      return "This file is being uploaded from another device. Keep Sayline open there.";
    case "queued":
      return "Captioning starts shortly. You can leave; Sayline tells you when it is ready.";
    case "processing":
      return "Writing the captions. You can leave; Sayline tells you when they are ready.";
    case "failed": {
      const nextStep =
        remainingRetryCount > 0
          ? `${formatCount(remainingRetryCount, "retry", "retries")} left.`
          : "It can only be deleted now.";
      return `${errorMessage ?? "This file could not be captioned."} ${nextStep}`;
    }
    default:
      return speakerCount === 0
        ? "No speech was found in this recording."
        : `The captions are ready, with ${formatCount(speakerCount, "speaker")}.`;
  }
}

/** Returns null for a live session that is still recording, which has no job. */
export function describeJob(transcript: Transcript, isStale: boolean): JobDescription | null {
  const { status, title, remainingRetryCount } = transcript;
  if (status === "recording") return null;
  const isPending = status !== "ready" && status !== "failed";
  const { label, progressFraction } = describeStatus({ ...transcript, match: null });
  return {
    stage: status,
    title,
    label,
    message: isStale && isPending ? STALE_MESSAGE : describeStage(transcript),
    progress: progressFraction,
    canRetry: status === "failed" && remainingRetryCount > 0,
  };
}

/** Describes a job whose transcript could not be loaded, such as one deleted on another device. */
export function describeUnavailableJob(title: string, error: unknown): JobDescription {
  const message = describeError(error);
  return {
    stage: "failed",
    title,
    label: "Not available",
    message,
    progress: null,
    canRetry: false,
  };
}

export function createJobResult(
  transcriptId: string,
  title: string,
  status: JobResult["status"],
): JobResult {
  const outcome = status === "ready" ? "is ready" : "could not be captioned";
  return { transcriptId, status, message: `“${title}” ${outcome}` };
}
