import type { KeyValueStore } from "../platform";

export type UserStorage = KeyValueStore & {
  /** Removes every key of the user. Later writes are ignored, so a late task leaves nothing. */
  destroy(): Promise<void>;
};

/** Returns a view of `store` that holds only the keys of `userId`. */
export function createUserStorage(store: KeyValueStore, userId: string): UserStorage {
  const prefix = `users/${userId}/`;
  let isDestroyed = false;

  async function getAllKeys(): Promise<string[]> {
    const keys = await store.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  const removeItem = (key: string): Promise<void> => store.removeItem(prefix + key);

  return {
    getAllKeys,
    removeItem,
    getItem: (key) => store.getItem(prefix + key),
    async setItem(key, value) {
      if (!isDestroyed) await store.setItem(prefix + key, value);
    },
    async destroy() {
      isDestroyed = true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
  };
}
