import { useEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from "react-native";

/** Less than one line of the smallest caption size, so no line is hidden while following. */
const BOTTOM_THRESHOLD = 12;
/** Longer than the platforms' scroll animations. */
const SETTLE_DELAY_MS = 500;
/** A drag ends after this long without movement: Android reports no end for a cancelled touch. */
const DRAG_TIMEOUT_MS = 2000;

type AutoScroll = {
  isFollowing: boolean;
  resumeFollowing: () => void;
  scrollProps: Pick<
    ScrollViewProps,
    "onScroll" | "onLayout" | "onContentSizeChange" | "onScrollBeginDrag" | "onScrollEndDrag"
  >;
};

/**
 * Keeps a list at its end until the user scrolls up. Only the user can stop it: content that grows
 * or a viewport that shrinks moves the end away too, and must never leave new words out of view.
 */
export function useAutoScroll(scrollToEnd: (isJump: boolean) => void): AutoScroll {
  const [isFollowing, setIsFollowing] = useState(true);
  const tracking = useRef({ isFollowing: true, isDragging: false, offset: 0, maxOffset: 0 });

  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const dragTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(
    () => () => {
      clearTimeout(settleTimer.current);
      clearTimeout(dragTimer.current);
    },
    [],
  );

  function setFollowing(nextIsFollowing: boolean): void {
    tracking.current.isFollowing = nextIsFollowing;
    setIsFollowing(nextIsFollowing);
  }

  function scrollIfFollowing(isJump: boolean): void {
    if (tracking.current.isFollowing && !tracking.current.isDragging) scrollToEnd(isJump);
  }

  /** A tap or a layout pass can cancel the animation short of the end, so a jump always follows. */
  function followContent(): void {
    scrollIfFollowing(false);
    clearTimeout(settleTimer.current);
    settleTimer.current = setTimeout(() => scrollIfFollowing(true), SETTLE_DELAY_MS);
  }

  function extendDrag(): void {
    tracking.current.isDragging = true;
    clearTimeout(dragTimer.current);
    dragTimer.current = setTimeout(endDrag, DRAG_TIMEOUT_MS);
  }

  function endDrag(): void {
    tracking.current.isDragging = false;
    clearTimeout(dragTimer.current);
    followContent();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const previous = tracking.current;
    const hasSameLayout = Math.abs(maxOffset - previous.maxOffset) < 1;

    if (maxOffset - Math.max(0, offset) <= BOTTOM_THRESHOLD) setFollowing(true);
    else if (offset < previous.offset && (hasSameLayout || previous.isDragging))
      setFollowing(false);
    Object.assign(tracking.current, { offset, maxOffset });
    if (tracking.current.isDragging) extendDrag();
  }

  return {
    isFollowing,
    resumeFollowing() {
      setFollowing(true);
      scrollToEnd(true);
    },
    scrollProps: {
      onScroll: handleScroll,
      onLayout: followContent,
      onContentSizeChange: followContent,
      onScrollBeginDrag: extendDrag,
      onScrollEndDrag: endDrag,
    },
  };
}
