import type { MediaServices } from "@/services/media/types";

import { downloadFile } from "../../web/src/media/download";
import { createUploadFileStore } from "../../web/src/media/uploadFiles";
import { createPreviewPlayer } from "./previewPlayer";

function chooseBrowserFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("change", () => resolve(input.files?.[0] ?? null));
    input.addEventListener("cancel", () => resolve(null));
    input.click();
  });
}

/** Browser stand-ins: a file input for the picker, and a download for the share sheet. */
export function createPreviewMediaServices(): MediaServices {
  const uploadFiles = createUploadFileStore();
  return {
    async pickFile() {
      const file = await chooseBrowserFile();
      return file && uploadFiles.createPickedFile(file);
    },
    fileSource: uploadFiles,
    createPlayer: createPreviewPlayer,
    shareSheet: { shareFile: downloadFile, clear: () => undefined },
  };
}
