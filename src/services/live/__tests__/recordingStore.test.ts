import * as FileSystem from "expo-file-system";

import { createRecordingStore } from "../recordingStore";

const store = createRecordingStore(FileSystem);

afterEach(() => Promise.all([store.remove("first"), store.remove("second")]));

test("reads a byte range that spans two appends", async () => {
  await store.append("first", 0, Uint8Array.of(1, 2, 3, 4));
  await store.append("first", 0, Uint8Array.of(5, 6));
  expect([...(await store.read("first", 0, 2, 3))]).toEqual([3, 4, 5]);
});

test("lists the parts that an earlier launch wrote", async () => {
  await store.append("first", 0, new Uint8Array(4));
  await store.append("first", 32_000, new Uint8Array(2));
  expect(await createRecordingStore(FileSystem).listParts("first")).toEqual([
    { startSample: 0, byteLength: 4 },
    { startSample: 32_000, byteLength: 2 },
  ]);
});

test("removes only the given recording", async () => {
  await store.append("first", 0, new Uint8Array(2));
  await store.append("second", 0, new Uint8Array(2));
  await store.remove("first");
  expect(await store.listParts("first")).toEqual([]);
  expect(await store.listParts("second")).toHaveLength(1);
});
