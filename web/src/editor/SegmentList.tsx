/* eslint-disable react-hooks/incompatible-library -- the pages do not use the React Compiler. */
import { describeGap, useEditorState } from "@sayline/core/editor";
import { usePlaybackState } from "@sayline/core/playback";
import { defaultRangeExtractor, useVirtualizer, type Range } from "@tanstack/react-virtual";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { flushSync } from "react-dom";
import { FaLocationArrow } from "react-icons/fa";

import { Button } from "../ui/Button";
import styles from "./SegmentList.module.css";
import { SegmentRow } from "./SegmentRow";
import { useWorkspace } from "./workspace";

const ESTIMATED_ROW_HEIGHT = 76;

export function SegmentList() {
  const { editor, playback, listRef } = useWorkspace();
  const rows = useEditorState(editor, (state) => state.rows);
  const currentId = usePlaybackState(playback, (state) => state.currentSegmentId);
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const scrollRef = useRef<HTMLDivElement>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  // This row stays mounted outside the visible range, so it keeps its focus and cursor.
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const focusedIndex = rows.findIndex(({ id }) => id === focusedId);

  const virtualizer = useVirtualizer({
    count: rows.length,
    overscan: 6,
    getScrollElement: () => scrollRef.current,
    estimateSize: () => ESTIMATED_ROW_HEIGHT,
    getItemKey: useCallback((index: number) => rows[index]?.id ?? index, [rows]),
    rangeExtractor: useCallback(
      (range: Range) => {
        const indexes = defaultRangeExtractor(range);
        if (focusedIndex === -1 || indexes.includes(focusedIndex)) return indexes;
        return [...indexes, focusedIndex].sort((first, second) => first - second);
      },
      [focusedIndex],
    ),
  });

  function scrollToSegment(segmentId: string, align: "auto" | "center") {
    const index = editor.store.getState().rows.findIndex(({ id }) => id === segmentId);
    if (index !== -1) virtualizer.scrollToIndex(index, { align });
  }

  useImperativeHandle(listRef, () => ({
    revealSegment(segmentId) {
      setIsFollowing(false);
      scrollToSegment(segmentId, "center");
    },
    focusSegment(segmentId, selectionStart, selectionEnd = selectionStart) {
      flushSync(() => setFocusedId(segmentId));
      setIsFollowing(false);
      const field = scrollRef.current?.querySelector<HTMLTextAreaElement>(
        `[data-segment-id="${segmentId}"] textarea`,
      );
      field?.focus({ preventScroll: true });
      field?.setSelectionRange(
        selectionStart ?? field.value.length,
        selectionEnd ?? field.value.length,
      );
      scrollToSegment(segmentId, "auto");
    },
    followPlayback: () => setIsFollowing(true),
  }));

  const scrollToCurrent = useEffectEvent((segmentId: string) =>
    scrollToSegment(segmentId, isPlaying && segmentId !== focusedId ? "center" : "auto"),
  );
  useEffect(() => {
    if (isFollowing && currentId) scrollToCurrent(currentId);
  }, [isFollowing, currentId]);

  const stopFollowing = () => setIsFollowing(false);

  return (
    <>
      <div
        ref={scrollRef}
        className={styles.scroller}
        onWheel={stopFollowing}
        onTouchMove={stopFollowing}
        onInput={stopFollowing}
        onKeyDown={({ altKey, ctrlKey, metaKey }) =>
          !(altKey || ctrlKey || metaKey) && stopFollowing()
        }
        onPointerDown={(event) => event.target === event.currentTarget && stopFollowing()}
      >
        <ol
          aria-label="Captions"
          className={styles.list}
          style={{ height: virtualizer.getTotalSize() }}
        >
          {virtualizer.getVirtualItems().map(({ index, key, start }) => {
            const row = rows[index];
            if (!row) return null;
            return (
              <li
                key={key}
                ref={virtualizer.measureElement}
                data-index={index}
                aria-posinset={index + 1}
                aria-setsize={rows.length}
                className={styles.item}
                style={{ top: start }}
                onFocus={() => setFocusedId(row.id)}
              >
                {row.kind === "gap" ? (
                  <p className={styles.gap}>{describeGap(row)}</p>
                ) : (
                  <SegmentRow segmentId={row.id} isCurrent={row.id === currentId} />
                )}
              </li>
            );
          })}
        </ol>
      </div>
      {isPlaying && !isFollowing && (
        <Button
          size="small"
          icon={FaLocationArrow}
          className={styles.follow}
          onClick={() => setIsFollowing(true)}
        >
          Follow playback
        </Button>
      )}
    </>
  );
}
