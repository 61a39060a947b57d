import type { FileSource, PickedFile } from "@sayline/core/uploads";
import { openDB } from "idb";

const STORE_NAME = "files";
const METADATA_TIMEOUT_MS = 3000;

export interface UploadFileStore extends FileSource {
  createPickedFile(file: File): Promise<PickedFile>;
}

/** Returns null if the browser cannot read the file's header, or the header has no duration. */
async function readDurationMs(file: File): Promise<number | null> {
  const element = document.createElement("video");
  const url = URL.createObjectURL(file);
  await new Promise((resolve) => {
    element.onloadedmetadata = resolve;
    element.onerror = resolve;
    setTimeout(resolve, METADATA_TIMEOUT_MS);
    element.preload = "metadata";
    element.src = url;
  });
  const { duration } = element;
  element.removeAttribute("src");
  element.load();
  URL.revokeObjectURL(url);
  return Number.isFinite(duration) ? Math.round(duration * 1000) : null;
}

/** Keeps files in IndexedDB while they upload, so that an upload resumes after a reload. */
export function createUploadFileStore(): UploadFileStore {
  const database = openDB<{ [STORE_NAME]: { key: string; value: File } }>("sayline-uploads", 1, {
    upgrade: (upgradedDatabase) => upgradedDatabase.createObjectStore(STORE_NAME),
  });
  return {
    createPickedFile: async (file) => ({
      name: file.name,
      sizeBytes: file.size,
      durationMs: await readDurationMs(file),
      retain: async (key) => void (await (await database).put(STORE_NAME, file, key)),
      discard: () => undefined,
    }),
    async readRange(key, start, end) {
      const file = await (await database).get(STORE_NAME, key);
      if (!file) throw new Error(`No upload file is stored under key ${key}`);
      return new Uint8Array(await file.slice(start, end).arrayBuffer());
    },
    remove: async (key) => (await database).delete(STORE_NAME, key),
  };
}
