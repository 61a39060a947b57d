import { useEffect } from "react";
import { useSearchParams } from "react-router";

import type { Workspace } from "./workspace";

/** Opens the segment that a search result links to as `?t=<startMs>`. */
export function useLinkedSegment({ editor, playback, listRef }: Workspace) {
  const linkedTime = useSearchParams()[0].get("t");
  useEffect(() => {
    if (linkedTime === null) return;
    const { segments } = editor.store.getState().document;
    const segment = segments.find(({ startMs }) => startMs >= Number(linkedTime));
    if (!segment) return;
    playback.seekToSegment(segment.id);
    listRef.current?.revealSegment(segment.id);
    listRef.current?.followPlayback();
  }, [linkedTime, editor, playback, listRef]);
}
