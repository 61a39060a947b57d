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
