import { useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from "react-native";

/** Less than one line of the smallest caption size, so no line is hidden while following. */
const BOTTOM_THRESHOLD = 12;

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

  function setFollowing(nextIsFollowing: boolean): void {
    tracking.current.isFollowing = nextIsFollowing;
    setIsFollowing(nextIsFollowing);
  }

  function scrollIfFollowing(): void {
    if (tracking.current.isFollowing && !tracking.current.isDragging) scrollToEnd(false);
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
  }

  return {
    isFollowing,
    resumeFollowing() {
      setFollowing(true);
      scrollToEnd(true);
    },
    scrollProps: {
      onScroll: handleScroll,
      onLayout: scrollIfFollowing,
      onContentSizeChange: scrollIfFollowing,
      onScrollBeginDrag() {
        tracking.current.isDragging = true;
      },
      onScrollEndDrag() {
        tracking.current.isDragging = false;
        scrollIfFollowing();
      },
    },
  };
}
