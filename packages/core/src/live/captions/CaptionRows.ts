import type { CaptionRow, CaptionTextRow } from "../state";

export function isTextRow(row: CaptionRow | undefined): row is CaptionTextRow {
  return row?.kind === "speech" || row?.kind === "typed";
}

/**
 * Rows in time order. Each change produces a new array in which untouched rows keep their
 * identity. Searches start from the end, where nearly all changes happen.
 */
export class CaptionRows {
  rows: readonly CaptionRow[] = [];
  private readonly rowsById = new Map<string, CaptionRow>();

  get(id: string): CaptionRow | undefined {
    return this.rowsById.get(id);
  }

  /** Inserts `row` after every row that starts no later, replacing any row with its ID. */
  put(row: CaptionRow): void {
    this.remove(row.id);
    const index = this.rows.findLastIndex((other) => other.startMs <= row.startMs) + 1;
    this.rowsById.set(row.id, row);
    this.splice(index, 0, row);
  }

  remove(id: string): void {
    const row = this.rowsById.get(id);
    if (!row) return;
    this.rowsById.delete(id);
    this.splice(this.rows.lastIndexOf(row), 1);
  }

  /** Applies `changes`, which must not affect order or turns, to the text rows that match. */
  updateTextRows(
    isMatch: (row: CaptionTextRow) => boolean,
    changes: Partial<Pick<CaptionTextRow, "speakerLabel" | "isBookmarked">>,
  ): void {
    this.rows = this.rows.map((row) =>
      isTextRow(row) && isMatch(row) ? this.copyRow(row, changes) : row,
    );
  }

  private splice(index: number, removedCount: number, ...addedRows: CaptionRow[]): void {
    const rows = this.rows.slice();
    rows.splice(index, removedCount, ...addedRows);
    for (const changedIndex of [index, index + 1]) {
      const [previous, row] = [rows[changedIndex - 1], rows[changedIndex]];
      if (!isTextRow(row)) continue;
      const isTurnStart = !isTextRow(previous) || previous.speakerKey !== row.speakerKey;
      if (isTurnStart !== row.isTurnStart) rows[changedIndex] = this.copyRow(row, { isTurnStart });
    }
    this.rows = rows;
  }

  private copyRow(row: CaptionTextRow, changes: Partial<CaptionTextRow>): CaptionTextRow {
    const copy = { ...row, ...changes };
    this.rowsById.set(copy.id, copy);
    return copy;
  }
}
