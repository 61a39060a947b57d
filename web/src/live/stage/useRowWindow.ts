import type { CaptionRow } from "@sayline/core/live";
import { type RefObject, useState } from "react";
import { flushSync } from "react-dom";

const PAGE_ROW_COUNT = 100;

/** Limits the page to the newest rows, so that drawing costs the same in the fourth hour. */
export function useRowWindow(
  rows: readonly CaptionRow[],
  isFollowing: boolean,
  scrollerRef: RefObject<HTMLElement | null>,
) {
  const latestStartIndex = Math.max(0, rows.length - PAGE_ROW_COUNT);
  const [startIndex, setStartIndex] = useState(latestStartIndex);
  if (isFollowing && startIndex !== latestStartIndex) setStartIndex(latestStartIndex);

  function showEarlierRows() {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    const distanceFromEnd = scroller.scrollHeight - scroller.scrollTop;
    flushSync(() => setStartIndex(Math.max(0, startIndex - PAGE_ROW_COUNT)));
    scroller.focus({ preventScroll: true });
    scroller.scrollTo(0, scroller.scrollHeight - distanceFromEnd);
  }

  return { visibleRows: rows.slice(startIndex), hasEarlierRows: startIndex > 0, showEarlierRows };
}
