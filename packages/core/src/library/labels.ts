import { formatCount } from "../format";
import type { TranscriptSummary } from "./types";

export const SOURCE_LABELS: Record<TranscriptSummary["source"], string> = {
  live: "Live",
  conversation: "Conversation",
  file: "File",
};

const STATUS_LABELS: Record<TranscriptSummary["status"], string> = {
  recording: "Recording",
  uploading: "Uploading",
  queued: "Queued",
  processing: "Processing",
  ready: "Ready",
  failed: "Failed",
};

export const LIBRARY_TEXTS = {
  emptyTitle: "No transcripts yet",
  emptyMessage: "Captions that you save will appear here.",
  searchLabel: "Search titles and words",
  noMatchTitle: "Nothing found",
  offlineTitle: "Can't reach server",
  offlineMessage: "Showing the transcripts you have opened on this device.",
} as const;

export function describeNoMatch({
  query,
  isOffline,
}: {
  query: string;
  isOffline: boolean;
}): string {
  return isOffline
    ? `No title on this device contains “${query}”. Searching captions needs a connection.`
    : `No title or caption contains “${query}”. Try fewer words.`;
}

export type StatusDescription = { label: string; progressFraction: number | null };

/** `uploadFraction` is the progress of an upload on this device, which is ahead of the server's. */
export function describeStatus(
  { status, progressPercent, upload }: TranscriptSummary,
  uploadFraction?: number,
): StatusDescription {
  let progressFraction: number | null = null;
  if (status === "processing") progressFraction = (progressPercent ?? 0) / 100;
  if (status === "uploading" && upload) {
    progressFraction = uploadFraction ?? upload.bytesSent / upload.bytesTotal;
  }
  const percentage = progressFraction === null ? "" : ` ${Math.round(progressFraction * 100)}%`;
  return { label: STATUS_LABELS[status] + percentage, progressFraction };
}

export function describeDeletion(titles: readonly string[]): { title: string; message: string } {
  const isSingle = titles.length === 1;
  return {
    title: isSingle
      ? `Delete “${titles[0]}”?`
      : `Delete ${formatCount(titles.length, "transcript")}?`,
    message: `${isSingle ? "Its" : "Their"} captions and any recording will be deleted. This cannot be undone.`,
  };
}
