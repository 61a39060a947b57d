export { useCaptionSegmentId, usePlayback, usePlaybackState, useWaveform } from "./hooks";
export { type Playback, PLAYBACK_SPEEDS, SKIP_MS } from "./playback";
export type { CreatePlayer, MediaPlayer, MediaSource, ReportStatus } from "./player";
export { getMediaUrl, hasMedia } from "./sources";
