import { hasAllowedExtension } from "@sayline/core/uploads";
import type * as DocumentPicker from "expo-document-picker";
import { Platform } from "react-native";

import type { FileSystemModule } from "@/services/live/fileSystem";

import type { MediaServices } from "./types";
import type { UploadFiles } from "./uploadFiles";

type Dependencies = {
  picker: Pick<typeof DocumentPicker, "getDocumentAsync">;
  fileSystem: Pick<FileSystemModule, "File">;
  uploadFiles: Pick<UploadFiles, "copyFile">;
  readDuration: (uri: string) => Promise<number | null>;
};

export function createFilePicker(dependencies: Dependencies): MediaServices["pickFile"] {
  const { picker, fileSystem, uploadFiles, readDuration } = dependencies;

  return async () => {
    // Any type can be chosen, because systems do not class every accepted format as audio or
    // video. The picker's own copy is off: on Android it blocks the main thread for the whole file.
    const { assets } = await picker.getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new fileSystem.File(asset.uri);
    return {
      name: asset.name,
      sizeBytes: asset.size ?? file.size,
      durationMs: hasAllowedExtension(asset.name) ? await readDuration(asset.uri) : null,
      // Android's permission to read `uri` does not survive a restart.
      retain: (key) => uploadFiles.copyFile(asset.uri, key),
      discard() {
        // iOS hands over a temporary copy. On Android, `uri` is the user's original.
        if (Platform.OS === "ios" && file.exists) file.delete();
      },
    };
  };
}
