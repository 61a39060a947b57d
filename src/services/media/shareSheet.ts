import type * as Sharing from "expo-sharing";

import type { FileSystemModule } from "@/services/live/fileSystem";

import type { ShareSheet } from "./types";

/** expo-file-system leaves square brackets unescaped in a URI, which `java.net.URI` rejects. */
function replaceBrackets(name: string): string {
  return name.replaceAll("[", "(").replaceAll("]", ")");
}

export function createShareSheet(
  sharing: Pick<typeof Sharing, "shareAsync">,
  { Directory, File, Paths }: FileSystemModule,
): ShareSheet {
  const directory = new Directory(Paths.cache, "exports");

  function clear(): void {
    if (directory.exists) directory.delete();
  }

  return {
    clear,
    async shareFile({ name, mediaType, bytes }) {
      // An Android app may read the file after the sheet closes, so it stays until the next share.
      clear();
      directory.create();
      const file = new File(directory, replaceBrackets(name));
      file.write(bytes);
      await sharing.shareAsync(file.uri, { mimeType: mediaType, dialogTitle: name });
    },
  };
}
