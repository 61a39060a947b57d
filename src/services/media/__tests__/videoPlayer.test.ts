import { EventEmitter } from "node:events";

import type { VideoPlayer } from "expo-video";

import { createVideoPlayer } from "../videoPlayer";

const SOURCE = {
  kind: "video",
  uri: "https://api/media",
  headers: { Authorization: "t" },
} as const;

/** Follows expo-video on iOS, where setting the rate starts playback. */
class FakeVideoPlayer extends EventEmitter {
  playing = false;
  currentTime = 0;
  timeUpdateEventInterval = 0;
  play = () => (this.playing = true);
  pause = () => (this.playing = false);
  set playbackRate(_rate: number) {
    this.playing = true;
  }
}

function openPlayer() {
  const nativePlayer = new FakeVideoPlayer();
  const video = {
    createVideoPlayer: jest.fn(() => nativePlayer as unknown as VideoPlayer),
    VideoView: () => null,
  };
  const reportStatus = jest.fn();
  const player = createVideoPlayer(video, SOURCE, reportStatus);
  return { nativePlayer, video, reportStatus, player };
}

test("sends the source's headers", () => {
  const { uri, headers } = SOURCE;
  expect(openPlayer().video.createVideoPlayer).toHaveBeenCalledWith({ uri, headers });
});

test("turns on time updates, which are off by default", () => {
  expect(openPlayer().nativePlayer.timeUpdateEventInterval).toBeGreaterThan(0);
});

test("seeks in seconds", () => {
  const { player, nativePlayer } = openPlayer();
  void player.seekTo(4250);
  expect(nativePlayer.currentTime).toBe(4.25);
});

test.each([false, true])("a change of speed leaves playing at %s", (isPlaying) => {
  const { player, nativePlayer } = openPlayer();
  nativePlayer.playing = isPlaying;
  player.setSpeed(1.5);
  expect(nativePlayer.playing).toBe(isPlaying);
});

test.each([
  ["timeUpdate", { currentTime: 1.5 }, { positionMs: 1500 }],
  ["statusChange", { status: "readyToPlay" }, { isLoading: false, hasFailed: false }],
  ["statusChange", { status: "error" }, { isLoading: false, hasFailed: true }],
])("reports %s %j as %j", (eventName, payload, expectedUpdate) => {
  const { nativePlayer, reportStatus } = openPlayer();
  nativePlayer.emit(eventName, payload);
  expect(reportStatus).toHaveBeenCalledWith(expectedUpdate);
});
