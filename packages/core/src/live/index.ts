export { MAX_SPEAKER_LABEL_LENGTH, MAX_TITLE_LENGTH } from "../transcripts";
export { SignalWatchdog } from "./audio/SignalWatchdog";
export { systemClock } from "./clock";
export * from "./devices";
export { createProcessLocks } from "./locks";
export {
  useAccuracyNotice,
  useLiveActions,
  useLiveAnnouncements,
  useLiveState,
  useSaveAudioConsent,
  useUnsentSessionCount,
} from "./react/hooks";
export { LiveProvider } from "./react/LiveProvider";
export type * from "./state";
export { describePause, describeUnsentSessions, LIVE_TEXT } from "./text";
