import type { RecordingStore } from "@sayline/core/live";
import { type DBSchema, openDB } from "idb";

const STORE_NAME = "blocks";

/** The key holds the block's end, so that a range query finds the block that contains an offset. */
type BlockKey = [transcriptId: string, partStartSample: number, endByteOffset: number];

interface RecordingSchema extends DBSchema {
  [STORE_NAME]: { key: BlockKey; value: Uint8Array };
}

function getRecordingRange(transcriptId: string): IDBKeyRange {
  return IDBKeyRange.bound([transcriptId], [transcriptId, Infinity]);
}

/** Returns the keys of a part's blocks that end after `byteOffset`. */
function getPartRange(transcriptId: string, partStartSample: number, byteOffset = 0): IDBKeyRange {
  const prefix = [transcriptId, partStartSample];
  return IDBKeyRange.bound([...prefix, byteOffset], [...prefix, Infinity], true);
}

/** Stores each append as one IndexedDB record, so that its cost does not grow with the recording. */
export function createRecordingStore(): RecordingStore {
  const database = openDB<RecordingSchema>("sayline-recordings", 1, {
    upgrade: (upgradedDatabase) => upgradedDatabase.createObjectStore(STORE_NAME),
  });

  return {
    async append(transcriptId, partStartSample, bytes) {
      const { store, done } = (await database).transaction(STORE_NAME, "readwrite");
      const putBlock = async (): Promise<void> => {
        const last = await store.openKeyCursor(getPartRange(transcriptId, partStartSample), "prev");
        const endByteOffset = (last?.key[2] ?? 0) + bytes.byteLength;
        await store.put(bytes, [transcriptId, partStartSample, endByteOffset]);
      };
      await Promise.all([putBlock(), done]);
    },

    async listParts(transcriptId) {
      const keys = await (await database).getAllKeys(STORE_NAME, getRecordingRange(transcriptId));
      // Keys are in order, so the last one of each part remains.
      const byteLengths = new Map(keys.map(([, startSample, end]) => [startSample, end]));
      return [...byteLengths].map(([startSample, byteLength]) => ({ startSample, byteLength }));
    },

    async read(transcriptId, partStartSample, byteOffset, byteLength) {
      const { store } = (await database).transaction(STORE_NAME);
      const bytes = new Uint8Array(byteLength);
      let filledCount = 0;
      for await (const { key, value } of store.iterate(
        getPartRange(transcriptId, partStartSample, byteOffset),
      )) {
        const start = byteOffset + filledCount - (key[2] - value.byteLength);
        const slice = value.subarray(start, start + byteLength - filledCount);
        bytes.set(slice, filledCount);
        filledCount += slice.byteLength;
        if (filledCount === byteLength) break;
      }
      return bytes.subarray(0, filledCount);
    },

    async remove(transcriptId) {
      await (await database).delete(STORE_NAME, getRecordingRange(transcriptId));
    },
  };
}
