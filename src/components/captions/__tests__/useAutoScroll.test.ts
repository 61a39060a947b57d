import { act, renderHook } from "@testing-library/react-native";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import { useAutoScroll } from "../useAutoScroll";

const VIEWPORT_HEIGHT = 500;

function createScrollEvent(offset: number, contentHeight: number) {
  return {
    nativeEvent: {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    },
  } as NativeSyntheticEvent<NativeScrollEvent>;
}

/** Starts at the end of content that is 2000 points high. */
function setUpList() {
  const scrollToEnd = jest.fn();
  const { result } = renderHook(() => useAutoScroll(scrollToEnd));
  const scrollTo = (offset: number, contentHeight = 2000) =>
    act(() => result.current.scrollProps.onScroll?.(createScrollEvent(offset, contentHeight)));
  const growContent = () => result.current.scrollProps.onContentSizeChange?.(390, 2100);
  const dragEvent = createScrollEvent(1500, 2000);
  scrollTo(1500);
  return {
    result,
    scrollToEnd,
    scrollTo,
    growContent,
    beginDrag: () => result.current.scrollProps.onScrollBeginDrag?.(dragEvent),
    endDrag: () => result.current.scrollProps.onScrollEndDrag?.(dragEvent),
  };
}

beforeEach(() => jest.useFakeTimers());

test("jumps to the end after the animation, in case that was cancelled", () => {
  const { growContent, scrollToEnd } = setUpList();
  growContent();
  jest.runAllTimers();
  expect(scrollToEnd.mock.calls).toEqual([[false], [true]]);
});

test("stays put when content grows after the user has scrolled up", () => {
  const { scrollTo, growContent, scrollToEnd } = setUpList();
  scrollTo(1200);
  growContent();
  expect(scrollToEnd).not.toHaveBeenCalled();
});

test("follows again when the user scrolls back to the end", () => {
  const { scrollTo, result } = setUpList();
  scrollTo(1200);
  scrollTo(1500);
  expect(result.current.isFollowing).toBe(true);
});

test("keeps following when a layout correction moves the offset up", () => {
  const { scrollTo, result } = setUpList();
  scrollTo(1450, 2080);
  expect(result.current.isFollowing).toBe(true);
});

test("stops following on a drag upwards even while content grows", () => {
  const { beginDrag, scrollTo, result } = setUpList();
  beginDrag();
  scrollTo(1450, 2080);
  expect(result.current.isFollowing).toBe(false);
});

test("waits for the finger to lift before it shows new content", () => {
  const { beginDrag, growContent, endDrag, scrollToEnd } = setUpList();
  beginDrag();
  growContent();
  expect(scrollToEnd).not.toHaveBeenCalled();
  endDrag();
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

test("shows new content after a drag whose end is never reported", () => {
  const { beginDrag, growContent, scrollToEnd } = setUpList();
  beginDrag();
  growContent();
  jest.runAllTimers();
  expect(scrollToEnd).toHaveBeenLastCalledWith(true);
});

test("stays put when a drag upwards times out", () => {
  const { beginDrag, scrollTo, scrollToEnd } = setUpList();
  beginDrag();
  scrollTo(1200);
  jest.runAllTimers();
  expect(scrollToEnd).not.toHaveBeenCalled();
});
