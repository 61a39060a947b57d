import { describePause, LIVE_TEXT, useLiveActions, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { KeyboardEvent } from "react";
import { FaArrowDown, FaPlay } from "react-icons/fa";

import { getCaptionCss } from "../../settings/captionCss";
import { joinClassNames } from "../../ui/classNames";
import styles from "./CaptionList.module.css";
import { CaptionRowView, GreyCaption, type RowActions } from "./CaptionRowView";
import { useFollowLatest } from "./useFollowLatest";
import { useRowWindow } from "./useRowWindow";

const FOCUS_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/** Captions are reached with the arrow keys, so that Tab does not have to pass thousands of them. */
function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const step = FOCUS_STEPS[event.key];
  const captions = [...event.currentTarget.querySelectorAll<HTMLElement>("[data-caption]")];
  if (!step || captions.length === 0) return;
  event.preventDefault();
  const index = captions.indexOf(event.target as HTMLElement);
  (index === -1 ? captions.at(-1) : captions[index + step])?.focus();
}

function LatestWords({ hasRows }: { hasRows: boolean }) {
  const partial = useLiveState((state) => state.partial);
  if (partial) return <GreyCaption spans={partial.spans} />;
  return hasRows ? null : <p className={styles.waiting}>{LIVE_TEXT.waiting}</p>;
}

function PausePill() {
  const { setPaused } = useLiveActions();
  const heldCaptionCount = useLiveState((state) => state.heldCaptionCount);
  return (
    <button type="button" className={styles.pausePill} onClick={() => setPaused(false)}>
      <FaPlay aria-hidden size={12} /> {describePause(heldCaptionCount)}
    </button>
  );
}

export function CaptionList(rowActions: RowActions) {
  const rows = useLiveState((state) => state.rows);
  const captionStyle = useCaptionStyle();
  const isPaused = useLiveState((state) => state.isPaused);
  const { scrollerRef, contentRef, isFollowing, setIsFollowing, handleScroll } = useFollowLatest();
  const { visibleRows, hasEarlierRows, showEarlierRows } = useRowWindow(
    rows,
    isFollowing,
    scrollerRef,
  );

  return (
    <div className={styles.frame}>
      <div
        ref={scrollerRef}
        role="region"
        aria-label="Captions"
        aria-description={rowActions.onOpenCaption && "Use the arrow keys to choose a caption."}
        tabIndex={0}
        className={joinClassNames(styles.scroller, isFollowing && styles.following)}
        style={getCaptionCss(captionStyle)}
        onScroll={handleScroll}
        onKeyDown={moveFocus}
      >
        <div ref={contentRef} className={styles.content}>
          {hasEarlierRows && (
            <button
              type="button"
              className={styles.earlierButton}
              onClick={() => {
                setIsFollowing(false);
                showEarlierRows();
              }}
            >
              Show earlier captions
            </button>
          )}
          {visibleRows.map((row) => (
            <CaptionRowView
              key={row.id}
              row={row}
              palette={captionStyle.colors.palette}
              {...rowActions}
            />
          ))}
          <LatestWords hasRows={rows.length > 0} />
        </div>
      </div>
      {isPaused && <PausePill />}
      {!isFollowing && (
        <button
          type="button"
          className={styles.jumpPill}
          onClick={() => {
            setIsFollowing(true);
            scrollerRef.current?.focus();
          }}
        >
          <FaArrowDown aria-hidden size={14} /> {LIVE_TEXT.jumpToLatest}
        </button>
      )}
    </div>
  );
}
