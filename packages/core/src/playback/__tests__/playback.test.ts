import { createTestAccount, createTestSegments, createTestTranscript } from "../../testing";
import { createPlayback } from "../playback";
import type { MediaSource, ReportStatus } from "../player";
import { listMediaSources } from "../sources";

const SEGMENTS = createTestSegments([
  ["A", "One."],
  ["B", "Two."],
  ["A", "Three."],
]);

function openPlayback(mediaType = "audio/mp4", segments = SEGMENTS) {
  const createPlayer = (source: MediaSource, reportStatus: ReportStatus) => ({
    reportStatus,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(),
    setSpeed: jest.fn(),
    release: jest.fn(),
  });
  const playback = createPlayback(createPlayer, () => segments);
  const transcript = createTestTranscript({ mediaType, hasPlaybackCopy: true });
  playback.load(listMediaSources(createTestAccount().api, transcript), 12_000);
  const getPlayer = () => playback.store.getState().player!;
  return { playback, getPlayer, getState: playback.store.getState };
}

function openLoadedPlayback(...parameters: Parameters<typeof openPlayback>) {
  const result = openPlayback(...parameters);
  result.getPlayer().reportStatus({ isLoading: false });
  return result;
}

test("plays the AAC copy of an audio file with the bearer token", () => {
  expect(openPlayback().getState().source).toEqual({
    kind: "audio",
    uri: "http://localhost/transcripts/t1/media?variant=playback",
    headers: { Authorization: "Bearer test-token" },
  });
});

test("plays the original until the copy exists", () => {
  const transcript = createTestTranscript({ mediaType: "audio/wav" });
  expect(listMediaSources(createTestAccount().api, transcript)[0]?.uri).toMatch(/original$/);
});

test("the current segment follows the position", () => {
  const { getPlayer, getState } = openLoadedPlayback();
  getPlayer().reportStatus({ positionMs: 5000 });
  expect(getState().currentSegmentId).toBe("s1");
});

test("ignores positions reported while a seek is pending", () => {
  const { playback, getPlayer, getState } = openLoadedPlayback();
  getPlayer().seekTo.mockReturnValue(new Promise(() => undefined));
  playback.seekToSegment("s2");
  getPlayer().reportStatus({ positionMs: 100 });
  expect(getState()).toMatchObject({ positionMs: 8000, currentSegmentId: "s2" });
});

test("keeps the tapped segment current if the player settles just before it", async () => {
  const { playback, getPlayer, getState } = openLoadedPlayback();
  playback.seekToSegment("s1");
  await Promise.resolve();
  getPlayer().reportStatus({ positionMs: 3990 });
  expect(getState()).toMatchObject({ positionMs: 3990, currentSegmentId: "s1" });
});

test("a tapped typed line stays current although speech starts at the same time", () => {
  const typedLine = { ...SEGMENTS[1]!, id: "typed", endMs: 4000 };
  const { playback, getState } = openLoadedPlayback("audio/mp4", [typedLine, SEGMENTS[1]!]);
  playback.seekToSegment("typed");
  expect(getState().currentSegmentId).toBe("typed");
});

test("applies a seek and Play that were requested before the media loaded", () => {
  const { playback, getPlayer } = openPlayback();
  playback.seekToSegment("s1");
  playback.togglePlay();
  getPlayer().reportStatus({ isLoading: false, positionMs: 0, isPlaying: false });
  expect(getPlayer().seekTo).toHaveBeenCalledWith(4000);
  expect(getPlayer().play).toHaveBeenCalledTimes(1);
});

test.each([
  [-10_000, 0],
  [10_000, 12_000],
])("a skip of %d ms from 4 s stops at %d ms", (offsetMs, expectedMs) => {
  const { playback, getState } = openLoadedPlayback();
  playback.seekTo(4000);
  playback.skipBy(offsetMs);
  expect(getState().positionMs).toBe(expectedMs);
});

test("Play at the end starts from the beginning", () => {
  const { playback, getPlayer } = openLoadedPlayback();
  getPlayer().reportStatus({ positionMs: 12_000 });
  playback.togglePlay();
  expect(getPlayer().seekTo).toHaveBeenCalledWith(0);
});

test("the speed wraps from the fastest to the slowest", () => {
  const { playback, getPlayer } = openLoadedPlayback();
  playback.setSpeed(2);
  playback.cycleSpeed();
  expect(getPlayer().setSpeed).toHaveBeenLastCalledWith(0.5);
});

test("continues with the audio copy, at the same position, if the video fails", () => {
  const { playback, getPlayer, getState } = openLoadedPlayback("video/webm");
  const videoPlayer = getPlayer();
  playback.seekTo(5000);
  videoPlayer.reportStatus({ hasFailed: true });
  getPlayer().reportStatus({ isLoading: false });
  expect(videoPlayer.release).toHaveBeenCalledTimes(1);
  expect(getState().source?.kind).toBe("audio");
  expect(getPlayer().seekTo).toHaveBeenCalledWith(5000);
});

test("fails when the last source fails, until it is retried", () => {
  const { playback, getPlayer, getState } = openPlayback();
  getPlayer().reportStatus({ hasFailed: true });
  expect(getState().hasFailed).toBe(true);
  playback.retry();
  expect(getState()).toMatchObject({ hasFailed: false, isLoading: true });
});
