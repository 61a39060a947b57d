import { formatTime } from "../../format";
import { mergeRanges, type SampleRange, toMs } from "../audio/sampleTime";
import { describeGap } from "../text";
import type { CaptionRows } from "./CaptionRows";

/** A shorter gap cannot hold a word. */
const MIN_GAP_MS = 200;
const OUTAGE_ROW_ID = "outage";

const getRowId = (range: SampleRange): string => `gap-${range.startSample}`;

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
    for (const range of this.lostRanges) this.rows.remove(getRowId(range));
    this.lostRanges = mergeRanges([...this.lostRanges, ...ranges]);
    for (const range of this.lostRanges) {
      const [startMs, endMs] = [toMs(range.startSample), toMs(range.endSample)];
      if (endMs - startMs < MIN_GAP_MS) continue;
      const label = describeGap({ startMs, endMs });
      this.rows.put({ kind: "gap", id: getRowId(range), startMs, label });
    }
  }
}
