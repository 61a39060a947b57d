import * as Audio from "expo-audio";
import * as DocumentPicker from "expo-document-picker";
import * as FileSystem from "expo-file-system";
import * as Sharing from "expo-sharing";
import * as Video from "expo-video";

import { createAudioPlayer, readDuration } from "./audioPlayer";
import { createFilePicker } from "./filePicker";
import { createShareSheet } from "./shareSheet";
import type { MediaServices } from "./types";
import { createUploadFiles } from "./uploadFiles";
import { createVideoPlayer } from "./videoPlayer";

export function createMediaServices(): MediaServices {
  const uploadFiles = createUploadFiles(FileSystem);
  return {
    pickFile: createFilePicker({
      picker: DocumentPicker,
      fileSystem: FileSystem,
      uploadFiles,
      readDuration: (uri) => readDuration(Audio, uri),
    }),
    fileSource: uploadFiles,
    createPlayer: (source, reportStatus) =>
      source.kind === "video"
        ? createVideoPlayer(Video, source, reportStatus)
        : createAudioPlayer(Audio, source, reportStatus),
    shareSheet: createShareSheet(Sharing, FileSystem),
  };
}
