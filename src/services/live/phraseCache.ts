import type { PhraseCache } from "@sayline/core/conversation";

import { type FileSystemModule, listFiles } from "./fileSystem";

/** Uses the document directory: the system may empty the cache directory while the phone is offline. */
export function createPhraseCache(fileSystem: FileSystemModule): PhraseCache {
  const { Directory, File, Paths } = fileSystem;
  const getDirectory = () => new Directory(Paths.document, "phrases");

  return {
    async read(key) {
      const file = new File(getDirectory(), key);
      return file.exists ? file.bytes() : null;
    },

    async write(key, wav) {
      // A write that fails midway must not leave a phrase that plays only its first words.
      const temporaryFile = new File(getDirectory(), `${key}.partial`);
      temporaryFile.create({ intermediates: true, overwrite: true });
      temporaryFile.write(wav);
      temporaryFile.moveSync(new File(getDirectory(), key), { overwrite: true });
    },

    async retain(keys) {
      for (const file of listFiles(fileSystem, getDirectory())) {
        if (!keys.includes(file.name)) file.delete();
      }
    },
  };
}
