import type { MediaPlayer, MediaSource, ReportStatus } from "@sayline/core/playback";
import type { AudioPlayer, AudioPlayerOptions, AudioSource, AudioStatus } from "expo-audio";

import { type AudioModeModule, enableLoudspeakerPlayback } from "@/services/live/playbackMode";

const UPDATE_INTERVAL_MS = 200;
export const DURATION_TIMEOUT_MS = 3000;

type NativePlayer = Pick<
  AudioPlayer,
  "play" | "pause" | "seekTo" | "setPlaybackRate" | "remove" | "release" | "currentStatus"
> & {
  addListener(name: "playbackStatusUpdate", listener: (status: AudioStatus) => void): unknown;
};

export type AudioPlayerModule = AudioModeModule & {
  createAudioPlayer(source: AudioSource, options?: AudioPlayerOptions): NativePlayer;
};

function releasePlayer(player: NativePlayer): void {
  player.remove();
  player.release();
}

export function createAudioPlayer(
  audio: AudioPlayerModule,
  { uri, headers }: MediaSource,
  reportStatus: ReportStatus,
): MediaPlayer {
  void enableLoudspeakerPlayback(audio);
  const player = audio.createAudioPlayer({ uri, headers }, { updateInterval: UPDATE_INTERVAL_MS });
  player.addListener("playbackStatusUpdate", (status) => {
    // While it buffers, iOS reports `playing: false` for a player that will continue by itself.
    const isWaiting = status.timeControlStatus === "waitingToPlayAtSpecifiedRate";
    reportStatus({
      positionMs: Math.round(status.currentTime * 1000),
      durationMs: Math.round(status.duration * 1000),
      isPlaying: status.playing || isWaiting,
      isLoading: !status.isLoaded || isWaiting,
      hasFailed: Boolean(status.error),
    });
  });

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    // The default tolerance on iOS is infinite, which can land in another segment.
    seekTo: (positionMs) => player.seekTo(positionMs / 1000, 0, 0),
    setSpeed: (speed) => player.setPlaybackRate(speed),
    release() {
      player.pause();
      releasePlayer(player);
    },
  };
}

/** Resolves to null if the device cannot decode the file, or its header has no duration. */
export async function readDuration(audio: AudioPlayerModule, uri: string): Promise<number | null> {
  const player = audio.createAudioPlayer({ uri });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const durationMs = await new Promise<number | null>((resolve) => {
    function handleStatus({ duration, error }: AudioStatus): void {
      if (error) resolve(null);
      else if (duration > 0 && Number.isFinite(duration)) resolve(Math.round(duration * 1000));
    }
    timer = setTimeout(() => resolve(null), DURATION_TIMEOUT_MS);
    player.addListener("playbackStatusUpdate", handleStatus);
    handleStatus(player.currentStatus);
  });
  clearTimeout(timer);
  releasePlayer(player);
  return durationMs;
}
