import type { CreatePlayer, MediaPlayer } from "@sayline/core/playback";

const STATUS_EVENTS = [
  "canplay",
  "durationchange",
  "ended",
  "pause",
  "playing",
  "play",
  "seeked",
  "timeupdate",
  "waiting",
] as const;

export interface ElementPlayer extends MediaPlayer {
  element: HTMLVideoElement;
  setMuted(isMuted: boolean): void;
}

/** Plays audio or video in a media element, which authenticates with the media cookie. */
export const createElementPlayer: CreatePlayer<ElementPlayer> = (source, report) => {
  const element = document.createElement("video");
  const listeners = new AbortController();
  const listenerOptions = { signal: listeners.signal };

  function reportStatus() {
    report({
      positionMs: Math.round(element.currentTime * 1000),
      isPlaying: !element.paused,
      isLoading: element.readyState < element.HAVE_CURRENT_DATA,
      // A WebM from MediaRecorder has no duration in its header.
      ...(Number.isFinite(element.duration) && { durationMs: Math.round(element.duration * 1000) }),
    });
  }

  for (const type of STATUS_EVENTS) element.addEventListener(type, reportStatus, listenerOptions);
  element.addEventListener("error", () => report({ hasFailed: true }), listenerOptions);
  element.playsInline = true;
  element.preload = "auto";
  element.src = source.uri;

  return {
    element,
    // play() rejects when pause() interrupts it or loading fails; the events report both.
    play: () => void element.play().catch(() => undefined),
    pause: () => element.pause(),
    seekTo(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    setSpeed(speed) {
      element.defaultPlaybackRate = speed;
      element.playbackRate = speed;
    },
    setMuted(isMuted) {
      element.muted = isMuted;
    },
    release() {
      listeners.abort();
      element.removeAttribute("src");
      element.load();
    },
  };
};
