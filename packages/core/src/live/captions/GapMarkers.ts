import { formatTime } from "../../format";
import { createGapRows, describeGap } from "../../transcripts";
import { mergeRanges, type SampleRange } from "../audio/sampleTime";
import type { CaptionRows } from "./CaptionRows";

const OUTAGE_ROW_ID = "outage";

/** Marks the time without captions: the outage in progress, and audio that is lost for good. */
export class GapMarkers {
  private lostRanges: SampleRange[] = [];

  constructor(private readonly rows: CaptionRows) {}

  showOutage(captionedMs: number): void {
    const startMs = this.rows.get(OUTAGE_ROW_ID)?.startMs ?? captionedMs;
    const label = `No captions since ${formatTime(startMs)}`;
    this.rows.put({ kind: "gap", id: OUTAGE_ROW_ID, startMs, label });
  }

  showRecovery(): void {
    const row = this.rows.get(OUTAGE_ROW_ID);
    if (row?.kind === "gap") this.rows.put({ ...row, label: "Filling in missed words…" });
  }

  clearOutage(): void {
    this.rows.remove(OUTAGE_ROW_ID);
  }

  addLostRanges(ranges: readonly SampleRange[]): void {
    for (const gap of createGapRows(this.lostRanges)) this.rows.remove(gap.id);
    this.lostRanges = mergeRanges([...this.lostRanges, ...ranges]);
    for (const gap of createGapRows(this.lostRanges)) {
      this.rows.put({ kind: "gap", id: gap.id, startMs: gap.startMs, label: describeGap(gap) });
    }
  }
}
