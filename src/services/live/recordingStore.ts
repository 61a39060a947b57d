import type { RecordingStore } from "@sayline/core/live";
import type { FileHandle } from "expo-file-system";

import { type FileSystemModule, listFiles } from "./fileSystem";

function runAndClose<Result>(
  handle: FileHandle,
  operation: (handle: FileHandle) => Result,
): Result {
  try {
    return operation(handle);
  } finally {
    handle.close();
  }
}

/** Stores each part as `recordings/<transcriptId>/<startSample>.pcm`, which the system never evicts. */
export function createRecordingStore(fileSystem: FileSystemModule): RecordingStore {
  const { Directory, File, FileMode, Paths } = fileSystem;
  const getDirectory = (transcriptId: string) =>
    new Directory(Paths.document, "recordings", transcriptId);
  const getPartFile = (transcriptId: string, startSample: number) =>
    new File(getDirectory(transcriptId), `${startSample}.pcm`);

  return {
    async append(transcriptId, partStartSample, bytes) {
      const file = getPartFile(transcriptId, partStartSample);
      if (!file.exists) file.create({ intermediates: true });
      // On a full iOS disk a handle throws, while `File.write` raises an Objective-C exception.
      runAndClose(file.open(FileMode.Append), (handle) => handle.writeBytes(bytes));
    },

    async listParts(transcriptId) {
      return listFiles(fileSystem, getDirectory(transcriptId)).map((file) => ({
        startSample: Number.parseInt(file.name, 10),
        byteLength: file.size,
      }));
    },

    async read(transcriptId, partStartSample, byteOffset, byteLength) {
      const file = getPartFile(transcriptId, partStartSample);
      return runAndClose(file.open(FileMode.ReadOnly), (handle) => {
        handle.offset = byteOffset;
        return handle.readBytes(byteLength);
      });
    },

    async remove(transcriptId) {
      const directory = getDirectory(transcriptId);
      if (directory.exists) directory.delete();
    },
  };
}
