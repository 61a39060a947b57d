import { useLiveState } from "@sayline/core/live";
import { useStore } from "zustand";

import { useWebDevices } from "./webDevices";

export const TAB_ENDED_TITLE = "The tab is no longer shared";

/** Returns the title of the banner that the captions show, if any. */
export function useProblemTitle(): string | undefined {
  const { hasTabEnded } = useStore(useWebDevices().microphone.store);
  const noticeTitle = useLiveState((state) => state.notice?.title);
  return hasTabEnded ? TAB_ENDED_TITLE : noticeTitle;
}
