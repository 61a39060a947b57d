import type { MediaSource, ReportStatus } from "@sayline/core/playback";
import type { VideoPlayer, VideoSource, VideoViewProps } from "expo-video";
import type { ComponentType } from "react";
import { StyleSheet } from "react-native";

import type { PhonePlayer } from "./types";

const UPDATE_INTERVAL_SECONDS = 0.2;

export type VideoModule = {
  createVideoPlayer(source: VideoSource): VideoPlayer;
  VideoView: ComponentType<VideoViewProps>;
};

export function createVideoPlayer(
  video: VideoModule,
  { uri, headers }: MediaSource,
  reportStatus: ReportStatus,
): PhonePlayer {
  const player = video.createVideoPlayer({ uri, headers });
  player.timeUpdateEventInterval = UPDATE_INTERVAL_SECONDS;
  player.addListener("statusChange", ({ status }) =>
    reportStatus({ isLoading: status === "loading", hasFailed: status === "error" }),
  );
  player.addListener("playingChange", ({ isPlaying }) => reportStatus({ isPlaying }));
  player.addListener("sourceLoad", ({ duration }) =>
    reportStatus({ durationMs: Math.round(duration * 1000) }),
  );
  player.addListener("timeUpdate", ({ currentTime }) =>
    reportStatus({ positionMs: Math.round(currentTime * 1000) }),
  );

  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo(positionMs) {
      player.currentTime = positionMs / 1000;
    },
    setSpeed(speed) {
      // On iOS, setting the rate starts a paused player.
      const wasPlaying = player.playing;
      player.playbackRate = speed;
      if (!wasPlaying) player.pause();
    },
    release() {
      player.pause();
      player.release();
    },
    renderVideo: () => (
      <video.VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
