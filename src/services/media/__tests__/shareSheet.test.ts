import * as FileSystem from "expo-file-system";

import { createShareSheet } from "../shareSheet";

const shareAsync = jest.fn();
const shareSheet = createShareSheet({ shareAsync }, FileSystem);

async function shareText(name: string): Promise<FileSystem.File> {
  await shareSheet.shareFile({ name, mediaType: "text/plain", bytes: Uint8Array.of(72, 105) });
  return new FileSystem.File(shareAsync.mock.lastCall[0]);
}

test.each(["Meeting.txt", "会議 #1 at 100%.txt"])("shares a file named %s", async (name) => {
  const file = await shareText(name);
  expect(decodeURIComponent(file.uri.split("/").at(-1)!)).toBe(name);
  expect(await file.text()).toBe("Hi");
});

test("replaces square brackets, which Android rejects in a file URI", async () => {
  const file = await shareText("[Draft] Minutes.txt");
  expect(file.uri).toMatch(/\/\(Draft\)%20Minutes\.txt$/);
});

test("deletes the previous file at the next share", async () => {
  const previousFile = await shareText("First.txt");
  await shareText("Second.txt");
  expect(previousFile.exists).toBe(false);
});

test("clear deletes the last file", async () => {
  const file = await shareText("First.txt");
  shareSheet.clear();
  expect(file.exists).toBe(false);
});
