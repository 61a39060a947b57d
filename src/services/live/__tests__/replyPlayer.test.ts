import * as FileSystem from "expo-file-system";

import { createReplyPlayer, type PlayerStatus } from "../replyPlayer";

const WAV = Uint8Array.of(82, 73, 70, 70);

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

function setUpPlayer() {
  let statusListener = (_status: PlayerStatus): void => {};
  const nativePlayer = {
    addListener: (_eventName: string, listener: typeof statusListener) =>
      (statusListener = listener),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  const audio = {
    setAudioModeAsync: jest.fn(async () => {}),
    createAudioPlayer: jest.fn((_source: { uri: string }, _options: object) => nativePlayer),
  };
  const player = createReplyPlayer(audio, FileSystem);
  const emitStatus = (status: Partial<PlayerStatus>) =>
    statusListener({ didJustFinish: false, error: null, ...status });
  return { player, audio, nativePlayer, emitStatus };
}

test("switches to loudspeaker playback before it creates the player", async () => {
  const { player, audio } = setUpPlayer();
  void player.play(WAV);
  expect(audio.setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "doNotMix",
  });
  expect(audio.createAudioPlayer).not.toHaveBeenCalled();
});

test("keeps the audio session active for the microphone that restarts afterwards", async () => {
  const { player, audio } = setUpPlayer();
  void player.play(WAV);
  await flushPromises();
  expect(audio.createAudioPlayer.mock.calls[0]?.[1]).toEqual({ keepAudioSessionActive: true });
});

test("plays the audio from a file that is deleted when playback ends", async () => {
  const { player, audio, emitStatus } = setUpPlayer();
  const playback = player.play(WAV);
  await flushPromises();
  const file = new FileSystem.File(audio.createAudioPlayer.mock.calls[0]![0].uri);
  expect(await file.bytes()).toEqual(WAV);

  emitStatus({ didJustFinish: true });
  await playback;
  expect(file.exists).toBe(false);
});

test("rejects when the player reports an error", async () => {
  const { player, emitStatus } = setUpPlayer();
  const playback = player.play(WAV);
  await flushPromises();
  emitStatus({ error: "Cannot decode" });
  await expect(playback).rejects.toThrow("Cannot decode");
});

test("silences and releases the player on stop", async () => {
  const { player, nativePlayer } = setUpPlayer();
  const playback = player.play(WAV);
  await flushPromises();
  player.stop();
  await playback;
  expect(nativePlayer.pause).toHaveBeenCalled();
  expect(nativePlayer.release).toHaveBeenCalled();
});

test("plays nothing when stopped during the audio mode switch", async () => {
  const { player, nativePlayer } = setUpPlayer();
  const playback = player.play(WAV);
  player.stop();
  await playback;
  expect(nativePlayer.play).not.toHaveBeenCalled();
});
