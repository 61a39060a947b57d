import type { Transcript } from "../library";
import { createGapRows, type GapRow } from "../transcripts";
import type { EditorSegment } from "./document";

export type EditorRow = { kind: "segment"; id: string } | GapRow;

/** Lists the segments in order, with a gap marker for each range that has no captions. */
export function createRows(
  segments: EditorSegment[],
  uncoveredRanges: Transcript["uncoveredRanges"],
): EditorRow[] {
  const gaps = createGapRows(uncoveredRanges);
  const rows: EditorRow[] = [];
  for (const { id, startMs } of segments) {
    while (gaps[0] && gaps[0].startMs < startMs) rows.push(...gaps.splice(0, 1));
    rows.push({ kind: "segment", id });
  }
  return [...rows, ...gaps];
}

export function hasGapBetween(
  segment: EditorSegment,
  nextSegment: EditorSegment,
  uncoveredRanges: Transcript["uncoveredRanges"],
): boolean {
  return createRows([segment, nextSegment], uncoveredRanges).some(
    (row, index, rows) => row.id === segment.id && rows[index + 1]?.kind === "gap",
  );
}
