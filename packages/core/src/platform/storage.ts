import type { z } from "zod";

/** Persistent string storage. Operations on one key take effect in call order. */
export type KeyValueStore = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

/** Returns null if `key` is absent, or its value is not JSON that matches `schema`. */
export async function readStoredValue<Value>(
  store: Pick<KeyValueStore, "getItem">,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await store.getItem(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeStoredValue(
  store: Pick<KeyValueStore, "setItem">,
  key: string,
  value: unknown,
): Promise<void> {
  return store.setItem(key, JSON.stringify(value));
}

/** Returns the valid values of all keys that start with `prefix`. */
export async function readStoredValues<Value>(
  store: KeyValueStore,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<Value[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(prefix));
  const values = await Promise.all(keys.map((key) => readStoredValue(store, key, schema)));
  return values.filter((value) => value !== null);
}
