import { formatCount, formatDate, formatTime } from "../format";
import { SOURCE_LABELS, type Transcript } from "../library";

export const EDITOR_MESSAGES = {
  conflict: {
    title: "Changed on another device",
    message:
      "A newer version was saved while you were editing. Keep mine replaces its edits with yours. Reload shows the newer version and drops your changes.",
  },
  leave: {
    title: "Save your changes?",
    message: "Your edits to this transcript have not been saved yet.",
  },
  noSpeech: {
    title: "No speech found",
    message: "Sayline found no words in this recording, so there are no captions.",
  },
  recording: {
    title: "Still recording",
    message: "You can edit this transcript once the session has stopped.",
  },
  offline: {
    title: "Showing the copy on this device",
    message: "You can read and edit it. Playing and saving need a connection.",
  },
  draftWriteFailed: {
    title: "This device is out of space",
    message: "Your changes will be lost if Sayline closes. Save them now.",
  },
  moreDrafts: {
    title: "Another tab also left unsaved edits",
    message:
      "They are kept. Save or discard the ones shown here, then reload this page to see them.",
  },
  emptySegment: "Empty. This line is removed when you save.",
  speakerRenameHint: "The name changes everywhere in this transcript.",
} as const;

export function describeVocabularyOffer(word: string): string {
  return `Add “${word}” to your vocabulary, so that new captions prefer it?`;
}

export function describeUnsavedChanges(changeCount: number): string {
  return changeCount === 0 ? "All changes saved" : formatCount(changeCount, "unsaved change");
}

/** Returns a line such as "File · 6 Jan · 1:02:45 · 2 speakers". */
export function describeTranscript(transcript: Transcript): string {
  const { source, createdAt, durationMs, speakerCount } = transcript;
  const parts = [SOURCE_LABELS[source], formatDate(createdAt)];
  if (durationMs > 0) parts.push(formatTime(durationMs));
  if (speakerCount > 0) parts.push(formatCount(speakerCount, "speaker"));
  return parts.join(" · ");
}
