import { useLayoutEffect, useRef, useState } from "react";

const END_TOLERANCE_PX = 24;

/** Keeps a scroll container at its end as the content grows, until the user scrolls up. */
export function useFollowLatest() {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const contentRef = useRef<HTMLDivElement>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const previousScrollTop = useRef(0);

  useLayoutEffect(() => {
    const [scroller, content] = [scrollerRef.current, contentRef.current];
    // In the floating window, only its own observer runs while the page is hidden.
    const ownWindow = scroller?.ownerDocument.defaultView;
    if (!isFollowing || !scroller || !content || !ownWindow) return;
    const observer = new ownWindow.ResizeObserver(() => {
      scroller.scrollTop = scroller.scrollHeight;
      previousScrollTop.current = scroller.scrollTop;
    });
    observer.observe(scroller);
    observer.observe(content);
    return () => observer.disconnect();
  }, [isFollowing]);

  function handleScroll() {
    if (!scrollerRef.current) return;
    const { scrollTop, scrollHeight, clientHeight } = scrollerRef.current;
    if (scrollHeight - scrollTop - clientHeight <= END_TOLERANCE_PX) setIsFollowing(true);
    else if (scrollTop < previousScrollTop.current) setIsFollowing(false);
    previousScrollTop.current = scrollTop;
  }

  return { scrollerRef, contentRef, isFollowing, setIsFollowing, handleScroll };
}
