import { formatTime } from "../format";
import { type SampleRange, toMs } from "../live/audio/sampleTime";

/** A shorter gap cannot hold a word. The server's exports apply the same limit. */
const MIN_GAP_MS = 200;

export type GapRow = { kind: "gap"; id: string; startMs: number; endMs: number };

/** Returns a marker for each of `uncoveredRanges` that is long enough to hold a word. */
export function createGapRows(uncoveredRanges: readonly SampleRange[]): GapRow[] {
  return uncoveredRanges
    .map(({ startSample, endSample }): GapRow => ({
      kind: "gap",
      id: `gap-${startSample}`,
      startMs: toMs(startSample),
      endMs: toMs(endSample),
    }))
    .filter(({ startMs, endMs }) => endMs - startMs >= MIN_GAP_MS);
}

export function describeGap({ startMs, endMs }: GapRow): string {
  const [start, end] = [formatTime(startMs), formatTime(endMs)];
  return start === end
    ? `No captions for a moment at ${start}`
    : `No captions from ${start} to ${end}`;
}
