import type { EditorSegment } from "../editor";

/** A player can settle a few milliseconds before the position that it was asked to seek to. */
const SEEK_TOLERANCE_MS = 30;

/** Returns the index of the last segment that has started at `positionMs`, or -1. */
export function findSegmentIndex(segments: EditorSegment[], positionMs: number): number {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((segments[middle]?.startMs ?? 0) <= positionMs + SEEK_TOLERANCE_MS) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}

/** Returns true if a player at `positionMs` has not moved on from the start of `segment`. */
export function isAtSegmentStart(segment: EditorSegment, positionMs: number): boolean {
  return Math.abs(positionMs - segment.startMs) <= SEEK_TOLERANCE_MS;
}

/**
 * Returns the words of `segment` to show at `positionMs`. Text longer than `maxLength` is cut
 * between words into pages of similar length, which share the segment's time equally.
 */
export function getCaptionPage(segment: EditorSegment, positionMs: number, maxLength: number) {
  const { text, startMs, endMs } = segment;
  const pageCount = Math.ceil(text.length / maxLength);
  const pages = new Map<number, string[]>();
  for (const { index, 0: word } of text.matchAll(/\S+/g)) {
    const pageIndex = Math.floor((index * pageCount) / text.length);
    pages.set(pageIndex, [...(pages.get(pageIndex) ?? []), word]);
  }
  const fraction = Math.max(0, positionMs - startMs) / Math.max(1, endMs - startMs);
  const currentIndex = Math.min(Math.floor(fraction * pages.size), pages.size - 1);
  return [...pages.values()][currentIndex]?.join(" ") ?? "";
}

/** Averages `peaks` into `barCount` bars, scaled so that the highest bar is 1. */
export function resamplePeaks(peaks: number[], barCount: number): number[] {
  const bars = Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * peaks.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    return peaks.slice(start, end).reduce((sum, peak) => sum + peak, 0) / (end - start);
  });
  const highestBar = Math.max(0, ...bars);
  return highestBar === 0 ? bars : bars.map((bar) => bar / highestBar);
}
