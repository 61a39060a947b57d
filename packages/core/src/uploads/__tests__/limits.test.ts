import { findRefusal } from "../limits";

const FILE = { name: "Call.mp3", sizeBytes: 5_000_000, durationMs: 60_000 };
const FOUR_HOURS_MS = 4 * 60 * 60 * 1000;

test.each([
  { name: "CALL.MP3" },
  { name: "call.v2.final.webm" },
  { durationMs: null },
  { durationMs: FOUR_HOURS_MS },
  { sizeBytes: 2 * 1024 ** 3 },
])("accepts a file with %j", (details) => {
  expect(findRefusal({ ...FILE, ...details })).toBeNull();
});

test.each([
  [{ name: "call.mp3.pdf" }, "mp3, m4a, wav, aac, ogg, flac, mp4, mov or webm"],
  [{ name: "mp3" }, "Choose an audio or video file"],
  [{ sizeBytes: 0 }, "no sound"],
  [{ sizeBytes: 2_500_000_000 }, "It is 2.5 GB, and the limit is 2 GB"],
  [{ durationMs: FOUR_HOURS_MS + 1000 }, "It lasts 4:00:01, and the limit is 4 hours"],
])("refuses a file with %j", (details, expectedText) => {
  expect(findRefusal({ ...FILE, ...details })?.message).toContain(expectedText);
});

test("accepts a file that exactly fills the quota", () => {
  expect(findRefusal(FILE, { storageUsedBytes: 1, storageQuotaBytes: 5_000_001 })).toBeNull();
});

test("refuses a file over the quota with the amount over", () => {
  const storage = { storageUsedBytes: 7_000_000, storageQuotaBytes: 10_000_000 };
  expect(findRefusal(FILE, storage)?.message).toContain("2 MB over");
});
