import type { KeyValueStore } from "@sayline/core/platform";
import { openDB } from "idb";

const STORE_NAME = "values";

/** For small values. Writes are synchronous, so they survive an immediate page unload. */
export function createLocalStorageStore(): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
    getAllKeys: async () => Object.keys(localStorage),
  };
}

/** For values that together exceed the 5 MB of `localStorage`. */
export function createIndexedDbStore(databaseName: string): KeyValueStore {
  const database = openDB<{ [STORE_NAME]: { key: string; value: string } }>(databaseName, 1, {
    upgrade: (upgradedDatabase) => upgradedDatabase.createObjectStore(STORE_NAME),
  });
  return {
    getItem: async (key) => (await (await database).get(STORE_NAME, key)) ?? null,
    setItem: async (key, value) => void (await (await database).put(STORE_NAME, value, key)),
    removeItem: async (key) => (await database).delete(STORE_NAME, key),
    getAllKeys: async () => (await database).getAllKeys(STORE_NAME),
  };
}
