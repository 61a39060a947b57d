/** Stand-ins for the phone's files, in the browser's Cache Storage so that they survive a reload. */
import type { PhraseCache } from "@sayline/core/conversation";
import type { RecordingStore } from "@sayline/core/live";

async function readEntry(cacheName: string, key: string): Promise<Blob | undefined> {
  return (await caches.match(`/${key}`, { cacheName }))?.blob();
}

async function writeEntry(cacheName: string, key: string, parts: BlobPart[]): Promise<void> {
  await (await caches.open(cacheName)).put(`/${key}`, new Response(new Blob(parts)));
}

async function listKeys(cacheName: string): Promise<string[]> {
  if (!(await caches.has(cacheName))) return [];
  const requests = await (await caches.open(cacheName)).keys();
  return requests.map((request) => new URL(request.url).pathname.slice(1));
}

const toBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export function createPreviewRecordingStore(): RecordingStore {
  const getCacheName = (transcriptId: string) => `recording-${transcriptId}`;
  const readPart = async (transcriptId: string, startSample: number | string) =>
    (await readEntry(getCacheName(transcriptId), String(startSample))) ?? new Blob();

  return {
    async append(transcriptId, startSample, bytes) {
      const parts = [await readPart(transcriptId, startSample), bytes.slice()];
      await writeEntry(getCacheName(transcriptId), String(startSample), parts);
    },
    async listParts(transcriptId) {
      const keys = await listKeys(getCacheName(transcriptId));
      return Promise.all(
        keys.map(async (key) => ({
          startSample: Number(key),
          byteLength: (await readPart(transcriptId, key)).size,
        })),
      );
    },
    async read(transcriptId, startSample, byteOffset, byteLength) {
      const part = await readPart(transcriptId, startSample);
      return toBytes(part.slice(byteOffset, byteOffset + byteLength));
    },
    async remove(transcriptId) {
      await caches.delete(getCacheName(transcriptId));
    },
  };
}

export function createPreviewPhraseCache(): PhraseCache {
  const cacheName = "phrases";
  return {
    async read(key) {
      const blob = await readEntry(cacheName, key);
      return blob ? toBytes(blob) : null;
    },
    write: (key, wav) => writeEntry(cacheName, key, [wav.slice()]),
    async retain(keys) {
      const cache = await caches.open(cacheName);
      const staleKeys = (await listKeys(cacheName)).filter((key) => !keys.includes(key));
      await Promise.all(staleKeys.map((key) => cache.delete(`/${key}`)));
    },
  };
}
