import { type CaptionRow, useLiveState } from "@sayline/core/live";
import { useMemo } from "react";

/** Returns the session's rows, followed by the words that are still being recognized. */
export function useCaptionRows(): readonly CaptionRow[] {
  const rows = useLiveState((state) => state.rows);
  const partial = useLiveState((state) => state.partial);
  return useMemo(
    () =>
      partial ? [...rows, { kind: "provisional", id: "partial", startMs: 0, ...partial }] : rows,
    [rows, partial],
  );
}
