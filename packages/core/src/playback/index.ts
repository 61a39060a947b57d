export { useCaptionSegmentId, usePlayback, usePlaybackState, useWaveform } from "./hooks";
export { type Playback, PLAYBACK_SPEEDS, SKIP_MS } from "./playback";
export type { CreatePlayer, MediaPlayer, MediaSource, ReportStatus } from "./player";
export { getCaptionPage } from "./timeline";
export { getMediaUrl, hasMedia } from "./sources";
