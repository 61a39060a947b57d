import { getDefaultSpeakerLabel, SPEAKER_KEYS, TYPED_SPEAKER_KEY } from "../transcripts";
import {
  removeUnusedSpeakers,
  speakerLabelSchema,
  titleSchema,
  type EditorDocument,
  type EditorSegment,
} from "./document";

// Each edit returns a new document, or the same object when the edit does not apply.

function updateSegment(
  document: EditorDocument,
  segmentId: string,
  getChanges: (segment: EditorSegment) => Partial<EditorSegment> | null,
): EditorDocument {
  const index = document.segments.findIndex(({ id }) => id === segmentId);
  const segment = document.segments[index];
  const changes = segment && getChanges(segment);
  return changes ? spliceSegments(document, index, 1, { ...segment, ...changes }) : document;
}

function spliceSegments(
  document: EditorDocument,
  index: number,
  deleteCount: number,
  ...insertedSegments: EditorSegment[]
): EditorDocument {
  const segments = [...document.segments];
  segments.splice(index, deleteCount, ...insertedSegments);
  return { ...document, segments };
}

function isSpeechSpeaker(document: EditorDocument, speakerKey: string): boolean {
  return (
    speakerKey !== TYPED_SPEAKER_KEY && document.speakers.some(({ key }) => key === speakerKey)
  );
}

export function setTitle(document: EditorDocument, title: string): EditorDocument {
  const { data } = titleSchema.safeParse(title);
  return data === undefined || data === document.title ? document : { ...document, title: data };
}

export function setText(document: EditorDocument, segmentId: string, text: string) {
  return updateSegment(document, segmentId, (segment) =>
    segment.text === text ? null : { text, edited: true },
  );
}

export function toggleBookmark(document: EditorDocument, segmentId: string) {
  return updateSegment(document, segmentId, ({ isBookmarked }) => ({
    isBookmarked: !isBookmarked,
  }));
}

export function renameSpeaker(document: EditorDocument, speakerKey: string, label: string) {
  const { data } = speakerLabelSchema.safeParse(label);
  const speaker = document.speakers.find(({ key }) => key === speakerKey);
  if (data === undefined || !speaker || speaker.label === data) return document;
  const speakers = document.speakers.map((other) =>
    other === speaker ? { ...speaker, label: data } : other,
  );
  return { ...document, speakers };
}

export function reassignSegment(document: EditorDocument, segmentId: string, speakerKey: string) {
  if (!isSpeechSpeaker(document, speakerKey)) return document;
  const result = updateSegment(document, segmentId, (segment) =>
    segment.origin === "typed" || segment.speakerKey === speakerKey ? null : { speakerKey },
  );
  return result === document ? document : removeUnusedSpeakers(result);
}

export function reassignToNewSpeaker(document: EditorDocument, segmentId: string) {
  const key = SPEAKER_KEYS.find((candidate) => !isSpeechSpeaker(document, candidate));
  if (key === undefined) return document;
  const label = getDefaultSpeakerLabel(key);
  const withSpeaker = { ...document, speakers: [...document.speakers, { key, label }] };
  const result = reassignSegment(withSpeaker, segmentId, key);
  return result === withSpeaker ? document : result;
}

/** Gives every segment of `sourceKey` to `targetKey`, and removes the source speaker. */
export function mergeSpeakers(document: EditorDocument, sourceKey: string, targetKey: string) {
  const canMerge = isSpeechSpeaker(document, sourceKey) && isSpeechSpeaker(document, targetKey);
  if (!canMerge || sourceKey === targetKey) return document;
  const segments = document.segments.map((segment) =>
    segment.speakerKey === sourceKey ? { ...segment, speakerKey: targetKey } : segment,
  );
  return removeUnusedSpeakers({ ...document, segments });
}

/** A typed line has zero duration and its own speaker, so only speech is merged or split. */
export function canMergeSegments(segment?: EditorSegment, nextSegment?: EditorSegment): boolean {
  return segment?.origin === "speech" && nextSegment?.origin === "speech";
}

export function mergeWithNext(document: EditorDocument, segmentId: string) {
  const index = document.segments.findIndex(({ id }) => id === segmentId);
  const segment = document.segments[index];
  const nextSegment = document.segments[index + 1];
  if (!segment || !nextSegment || !canMergeSegments(segment, nextSegment)) return document;
  const merged: EditorSegment = {
    ...segment,
    endMs: nextSegment.endMs,
    text: `${segment.text.trim()} ${nextSegment.text.trim()}`.trim(),
    edited: true,
    isBookmarked: segment.isBookmarked || nextSegment.isBookmarked,
  };
  return removeUnusedSpeakers(spliceSegments(document, index, 2, merged));
}

/** `cursorIndex` counts UTF-16 code units, as text inputs report it. */
function canSplitSegment(segment: EditorSegment, cursorIndex: number): boolean {
  const { origin, text, startMs, endMs } = segment;
  const isInsideSurrogatePair = (text.codePointAt(cursorIndex - 1) ?? 0) > 0xffff;
  return (
    origin === "speech" &&
    endMs - startMs >= 2 &&
    !isInsideSurrogatePair &&
    text.slice(0, cursorIndex).trim() !== "" &&
    text.slice(cursorIndex).trim() !== ""
  );
}

/** Divides the segment's time in proportion to the text on each side of `cursorIndex`. */
export function splitSegment(
  document: EditorDocument,
  segmentId: string,
  cursorIndex: number,
  newSegmentId: string,
) {
  const index = document.segments.findIndex(({ id }) => id === segmentId);
  const segment = document.segments[index];
  if (!segment || !canSplitSegment(segment, cursorIndex)) return document;
  const { text, startMs, endMs } = segment;
  const splitMs = startMs + 1 + Math.round(((endMs - startMs - 2) * cursorIndex) / text.length);
  return spliceSegments(
    document,
    index,
    1,
    { ...segment, endMs: splitMs, text: text.slice(0, cursorIndex).trim(), edited: true },
    {
      ...segment,
      id: newSegmentId,
      startMs: splitMs,
      text: text.slice(cursorIndex).trim(),
      edited: true,
      isBookmarked: false,
    },
  );
}
