import { LIVE_TEXT, useLiveState } from "@sayline/core/live";
import { useStore } from "zustand";

import { useWebDevices } from "./webDevices";

export const TAB_ENDED_TITLE = "The tab is no longer shared";

/** Returns the title of the first banner that the captions show, if any. */
export function useProblemTitle(): string | undefined {
  const { hasTabEnded, isMicrophoneLost } = useStore(useWebDevices().microphone.store);
  const noticeTitle = useLiveState((state) => state.notice?.title);
  if (hasTabEnded) return TAB_ENDED_TITLE;
  return noticeTitle ?? (isMicrophoneLost ? LIVE_TEXT.noMicrophoneSignal : undefined);
}
