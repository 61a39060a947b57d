import type { AudioStatus } from "expo-audio";

import { createAudioPlayer, DURATION_TIMEOUT_MS, readDuration } from "../audioPlayer";

const SOURCE = {
  kind: "audio",
  uri: "https://api/media",
  headers: { Authorization: "t" },
} as const;
const UNLOADED_STATUS = { currentTime: 0, duration: 0, playing: false, error: null } as AudioStatus;

function createAudioModule() {
  const nativePlayer = {
    currentStatus: UNLOADED_STATUS,
    addListener: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setPlaybackRate: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  return {
    nativePlayer,
    audio: { createAudioPlayer: jest.fn(() => nativePlayer), setAudioModeAsync: jest.fn() },
    emitStatus: (status: Partial<AudioStatus>) =>
      nativePlayer.addListener.mock.lastCall[1]({ ...UNLOADED_STATUS, ...status }),
  };
}

function openPlayer() {
  const module = createAudioModule();
  const reportStatus = jest.fn();
  return { ...module, reportStatus, player: createAudioPlayer(module.audio, SOURCE, reportStatus) };
}

test("sends the source's headers", () => {
  expect(openPlayer().audio.createAudioPlayer).toHaveBeenCalledWith(
    { uri: SOURCE.uri, headers: SOURCE.headers },
    expect.anything(),
  );
});

test("leaves the recording mode, in which iOS plays nothing", () => {
  expect(openPlayer().audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

test("seeks with zero tolerance", () => {
  const { player, nativePlayer } = openPlayer();
  void player.seekTo(4250);
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(4.25, 0, 0);
});

test.each([
  [
    { currentTime: 1.5, duration: 60 },
    { positionMs: 1500, durationMs: 60_000 },
  ],
  [
    { timeControlStatus: "waitingToPlayAtSpecifiedRate", isLoaded: true },
    { isPlaying: true, isLoading: true },
  ],
  [{ error: "Source error" }, { hasFailed: true }],
])("reports the status %j as %j", (status, expectedUpdate) => {
  const { emitStatus, reportStatus } = openPlayer();
  emitStatus(status);
  expect(reportStatus).toHaveBeenCalledWith(expect.objectContaining(expectedUpdate));
});

describe("readDuration", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("waits for the duration, which is 0 until the file has loaded", async () => {
    const { audio, emitStatus } = createAudioModule();
    const duration = readDuration(audio, "file:///call.m4a");
    emitStatus({ duration: 0 });
    emitStatus({ duration: 61.2 });
    expect(await duration).toBe(61_200);
  });

  test("returns null and releases the player if no duration arrives", async () => {
    const { audio, nativePlayer } = createAudioModule();
    const duration = readDuration(audio, "file:///call.webm");
    await jest.advanceTimersByTimeAsync(DURATION_TIMEOUT_MS);
    expect(await duration).toBeNull();
    expect(nativePlayer.release).toHaveBeenCalledTimes(1);
  });
});
