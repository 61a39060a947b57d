import * as FileSystem from "expo-file-system";

import { createUploadFiles } from "../uploadFiles";

const uploadFiles = createUploadFiles(FileSystem);

beforeEach(async () => {
  const original = new FileSystem.File(FileSystem.Paths.cache, "picked.mp3");
  original.write(Uint8Array.of(1, 2, 3, 4, 5));
  await uploadFiles.copyFile(original.uri, "key");
  original.delete();
});

afterEach(() => uploadFiles.remove("key"));

test("reads a range after a restart, when the picked file is gone", async () => {
  expect([...(await createUploadFiles(FileSystem).readRange("key", 1, 4))]).toEqual([2, 3, 4]);
});

test("rejects a read of a removed file", async () => {
  await uploadFiles.remove("key");
  await expect(uploadFiles.readRange("key", 0, 1)).rejects.toThrow();
});
