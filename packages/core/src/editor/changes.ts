import type { EditorDocument, EditorSegment } from "./document";

function isSameSegment(left: EditorSegment, right: EditorSegment): boolean {
  return (
    left.text === right.text &&
    left.speakerKey === right.speakerKey &&
    left.startMs === right.startMs &&
    left.endMs === right.endMs &&
    left.isBookmarked === right.isBookmarked
  );
}

function countSegmentChanges(saved: EditorSegment[], current: EditorSegment[]): number {
  // Only segments that an edit has copied can differ, so a keystroke compares few of them.
  const savedById = new Map(
    saved.filter((segment, index) => segment !== current[index]).map((item) => [item.id, item]),
  );
  let modifiedCount = 0;
  let addedCount = 0;
  current.forEach((segment, index) => {
    if (segment === saved[index]) return;
    const savedSegment = savedById.get(segment.id);
    if (!savedSegment) addedCount += 1;
    else if (!isSameSegment(savedSegment, segment)) modifiedCount += 1;
    savedById.delete(segment.id);
  });
  // A split or a merge modifies one segment and adds or removes another; it counts once.
  return Math.max(modifiedCount, addedCount + savedById.size);
}

/** Counts the changed title, renamed speakers and changed segments. Zero means no difference. */
export function countChanges(saved: EditorDocument, current: EditorDocument): number {
  const renamedSpeakers = current.speakers.filter((speaker) =>
    saved.speakers.some(({ key, label }) => key === speaker.key && label !== speaker.label),
  );
  return (
    Number(saved.title !== current.title) +
    renamedSpeakers.length +
    countSegmentChanges(saved.segments, current.segments)
  );
}

export function findFirstChangedSegment(previous: EditorDocument, next: EditorDocument) {
  return next.segments.find((segment, index) => {
    const previousSegment = previous.segments[index];
    return !previousSegment || !isSameSegment(previousSegment, segment);
  });
}

function isOverlapping(left: EditorSegment, right: EditorSegment): boolean {
  return left.startMs < right.endMs && right.startMs < left.endMs;
}

/**
 * Adds the segments of `remote` for times at which `local` has no speech. Late backfill and typed
 * lines arrive as a new revision, and saving `local` alone over it would delete their words.
 */
export function addMissingSegments(local: EditorDocument, remote: EditorDocument): EditorDocument {
  const localIds = new Set(local.segments.map(({ id }) => id));
  const localSpeech = local.segments.filter(({ origin }) => origin === "speech");
  const missingSegments = remote.segments.filter(
    (segment) =>
      !localIds.has(segment.id) &&
      (segment.origin === "typed" || !localSpeech.some((other) => isOverlapping(segment, other))),
  );
  if (missingSegments.length === 0) return local;

  const combined = [...local.segments, ...missingSegments];
  const speech = combined.filter(({ origin }) => origin === "speech");
  const segments = combined
    .map((segment) => {
      const enclosing =
        segment.origin === "typed" && speech.find((other) => isOverlapping(segment, other));
      return enclosing ? { ...segment, startMs: enclosing.endMs, endMs: enclosing.endMs } : segment;
    })
    .sort((left, right) => left.startMs - right.startMs || left.endMs - right.endMs);
  const missingSpeakers = remote.speakers.filter(
    ({ key }) =>
      missingSegments.some(({ speakerKey }) => speakerKey === key) &&
      !local.speakers.some((speaker) => speaker.key === key),
  );
  return { ...local, segments, speakers: [...local.speakers, ...missingSpeakers] };
}
