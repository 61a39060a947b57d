import type { KeyValueStore } from "@sayline/core/platform";
import type * as FileSystem from "expo-file-system";

type FileSystemModule = Pick<typeof FileSystem, "Directory" | "File" | "Paths">;

const VALUE_SUFFIX = ".value";
const REPLACEMENT_SUFFIX = ".replacement";
const INCOMPLETE_SUFFIX = ".incomplete";

// File names pass through URIs, which would decode a percent sign.
const encodeKey = (key: string): string => encodeURIComponent(key).replaceAll("%", "+");
const decodeKey = (name: string): string => decodeURIComponent(name.replaceAll("+", "%"));

/**
 * Stores each value in its own file, because AsyncStorage on Android holds 6 MB in total.
 *
 * Neither `write` nor an overwriting move is atomic. A value is therefore written as
 * `.incomplete`, renamed to `.replacement` once whole, and only then moved over `.value`, so
 * that a crash at any point leaves the old value or the new one.
 */
export function createFileStore({ Directory, File, Paths }: FileSystemModule): KeyValueStore {
  const directory = new Directory(Paths.document, "store");
  directory.create({ idempotent: true });

  const getFile = (key: string, suffix: string): FileSystem.File =>
    new File(directory, encodeKey(key) + suffix);

  for (const entry of directory.list()) {
    if (entry.name.endsWith(INCOMPLETE_SUFFIX)) entry.delete();
    if (entry.name.endsWith(REPLACEMENT_SUFFIX)) {
      const key = decodeKey(entry.name.slice(0, -REPLACEMENT_SUFFIX.length));
      entry.moveSync(getFile(key, VALUE_SUFFIX), { overwrite: true });
    }
  }

  // The synchronous calls keep operations on one key in call order.
  return {
    async getItem(key) {
      const file = getFile(key, VALUE_SUFFIX);
      return file.exists ? file.textSync() : null;
    },
    async setItem(key, value) {
      const file = getFile(key, INCOMPLETE_SUFFIX);
      file.write(value);
      file.moveSync(getFile(key, REPLACEMENT_SUFFIX), { overwrite: true });
      file.moveSync(getFile(key, VALUE_SUFFIX), { overwrite: true });
    },
    async removeItem(key) {
      const file = getFile(key, VALUE_SUFFIX);
      if (file.exists) file.delete();
    },
    async getAllKeys() {
      return directory
        .list()
        .filter((entry) => entry.name.endsWith(VALUE_SUFFIX))
        .map((entry) => decodeKey(entry.name.slice(0, -VALUE_SUFFIX.length)));
    },
  };
}
