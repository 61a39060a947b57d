import type { SaveFile } from "@sayline/core/exports";
import type { CreatePlayer, MediaPlayer } from "@sayline/core/playback";
import type { FileSource, PickedFile } from "@sayline/core/uploads";
import type { ReactElement } from "react";

export type PhonePlayer = MediaPlayer & {
  /** Returns a view of the picture that fills its parent. Audio players have none. */
  renderVideo?: () => ReactElement;
};

export type ShareSheet = {
  shareFile: SaveFile;
  /** Deletes the copy of the last shared file. */
  clear(): void;
};

export type MediaServices = {
  /** Opens the system's file picker. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  fileSource: FileSource;
  createPlayer: CreatePlayer<PhonePlayer>;
  shareSheet: ShareSheet;
};
