import * as FileSystem from "expo-file-system";

import { createPhraseCache } from "../phraseCache";

const cache = createPhraseCache(FileSystem);

afterEach(() => cache.retain([]));

test("returns the latest audio written under a key", async () => {
  await cache.write("thanks", Uint8Array.of(1));
  await cache.write("thanks", Uint8Array.of(2, 3));
  expect(await cache.read("thanks")).toEqual(Uint8Array.of(2, 3));
});

test("has no entry after a write that failed", async () => {
  jest.spyOn(FileSystem.File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await expect(cache.write("thanks", Uint8Array.of(1))).rejects.toThrow("No space");
  expect(await cache.read("thanks")).toBeNull();
});

test("deletes the entries that are not retained", async () => {
  await cache.write("thanks", Uint8Array.of(1));
  await cache.write("sorry", Uint8Array.of(2));
  await cache.retain(["sorry"]);
  expect(await cache.read("thanks")).toBeNull();
  expect(await cache.read("sorry")).not.toBeNull();
});
