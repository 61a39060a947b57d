import type { DocumentPickerAsset } from "expo-document-picker";
import * as FileSystem from "expo-file-system";
import { Platform } from "react-native";

import { createFilePicker } from "../filePicker";

function createPicker(details: Partial<DocumentPickerAsset> | null = {}) {
  const file = new FileSystem.File(FileSystem.Paths.cache, "picked");
  file.write(new Uint8Array(3));
  const asset = { uri: file.uri, name: "Call.m4a", size: 3, lastModified: 0, ...details };
  const dependencies = {
    picker: {
      getDocumentAsync: jest
        .fn()
        .mockResolvedValue({ canceled: !details, assets: details && [asset] }),
    },
    fileSystem: FileSystem,
    uploadFiles: { copyFile: jest.fn() },
    readDuration: jest.fn().mockResolvedValue(61_000),
  };
  return { ...dependencies, file, pickFile: createFilePicker(dependencies) };
}

test("returns the name, size and duration", async () => {
  expect(await createPicker().pickFile()).toMatchObject({
    name: "Call.m4a",
    sizeBytes: 3,
    durationMs: 61_000,
  });
});

test("returns null if the user cancels", async () => {
  expect(await createPicker(null).pickFile()).toBeNull();
});

test("reads the size from the file if the provider gives none", async () => {
  expect((await createPicker({ size: undefined }).pickFile())?.sizeBytes).toBe(3);
});

test("opens no player for a file type that is refused", async () => {
  const { pickFile, readDuration } = createPicker({ name: "Notes.pdf" });
  await pickFile();
  expect(readDuration).not.toHaveBeenCalled();
});

test("copies the file only when it is retained", async () => {
  const { pickFile, picker, uploadFiles, file } = createPicker();
  await (await pickFile())?.retain("key");
  expect(picker.getDocumentAsync).toHaveBeenCalledWith(
    expect.objectContaining({ copyToCacheDirectory: false }),
  );
  expect(uploadFiles.copyFile).toHaveBeenCalledWith(file.uri, "key");
});

test("discard deletes iOS's temporary copy, and never Android's original", async () => {
  const { pickFile, file } = createPicker();
  (await pickFile())?.discard();
  expect(file.exists).toBe(Platform.OS === "android");
});
