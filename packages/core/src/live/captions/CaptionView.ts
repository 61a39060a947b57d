import type { LiveState } from "../state";
import type { CaptionLog } from "./CaptionLog";

type Snapshot = Pick<CaptionLog, "rows" | "partial" | "captionCount">;

/** The captions that the screen shows: the log itself, or a snapshot of it during Pause. */
export class CaptionView {
  private snapshot: Snapshot | null = null;

  constructor(private readonly log: CaptionLog) {}

  get isPaused(): boolean {
    return this.snapshot !== null;
  }

  setPaused(isPaused: boolean): void {
    const { rows, partial, captionCount } = this.log;
    this.snapshot = isPaused ? (this.snapshot ?? { rows, partial, captionCount }) : null;
  }

  /** Shows a new speaker name or bookmark on the frozen rows. */
  refreshSnapshot(): void {
    if (!this.snapshot) return;
    const rows = this.snapshot.rows.map((row) => this.log.getRow(row.id) ?? row);
    this.snapshot = { ...this.snapshot, rows };
  }

  getState(): Pick<LiveState, "rows" | "partial" | "isPaused" | "heldCaptionCount"> {
    const { rows, partial, captionCount } = this.snapshot ?? this.log;
    const heldCaptionCount = this.log.captionCount - captionCount;
    return { rows, partial, isPaused: this.isPaused, heldCaptionCount };
  }
}
