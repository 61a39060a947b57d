import type { FileSource } from "@sayline/core/uploads";

import type { FileSystemModule } from "@/services/live/fileSystem";

export type UploadFiles = FileSource & { copyFile(sourceUri: string, key: string): Promise<void> };

/** Keeps files in the document directory, which the system does not purge as it does the cache. */
export function createUploadFiles(fileSystem: FileSystemModule): UploadFiles {
  const { Directory, File, FileMode, Paths } = fileSystem;
  const directory = new Directory(Paths.document, "uploads");

  return {
    async copyFile(sourceUri, key) {
      directory.create({ idempotent: true });
      await new File(sourceUri).copy(new File(directory, key));
    },

    async readRange(key, start, end) {
      // File.slice() would load the whole file into memory.
      const handle = new File(directory, key).open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },

    async remove(key) {
      const file = new File(directory, key);
      if (file.exists) file.delete();
    },
  };
}
