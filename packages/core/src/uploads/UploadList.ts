import { createStore } from "zustand/vanilla";

import type { KeyValueStore } from "../platform";
import type { FileSource } from "./files";
import { type JournalEntry, removeJournalEntry, writeJournalEntry } from "./journal";

export type LocalUpload = JournalEntry & {
  bytesSent: number;
  /** "waiting" retries by itself; "failed" needs the user. */
  state: "sending" | "waiting" | "failed";
  error: unknown;
};

/** The journal's entries in memory, each with its progress. */
export class UploadList {
  readonly store = createStore<{ uploads: LocalUpload[] }>(() => ({ uploads: [] }));

  constructor(
    private readonly storage: KeyValueStore,
    private readonly fileSource: FileSource,
  ) {}

  getUploads(): LocalUpload[] {
    return this.store.getState().uploads;
  }

  getUpload(id: string): LocalUpload | undefined {
    return this.getUploads().find(({ transcriptId }) => transcriptId === id);
  }

  addEntry(entry: JournalEntry): void {
    if (this.getUpload(entry.transcriptId)) return;
    const upload: LocalUpload = { ...entry, bytesSent: 0, state: "sending", error: null };
    this.store.setState({ uploads: [...this.getUploads(), upload] });
  }

  updateUpload(id: string, changes: Partial<LocalUpload>): LocalUpload | undefined {
    const uploads = this.getUploads().map((upload) =>
      upload.transcriptId === id ? { ...upload, ...changes } : upload,
    );
    this.store.setState({ uploads });
    return this.getUpload(id);
  }

  /** Updates the upload at once, and resolves when the journal has the change too. */
  async updateEntry(id: string, changes: Partial<JournalEntry>): Promise<void> {
    const upload = this.updateUpload(id, changes);
    if (upload) await writeJournalEntry(this.storage, upload);
  }

  /** Removes the upload with its retained file and its journal entry. */
  async removeUpload(id: string): Promise<void> {
    await this.fileSource.remove(id);
    await removeJournalEntry(this.storage, id);
    const uploads = this.getUploads().filter(({ transcriptId }) => transcriptId !== id);
    this.store.setState({ uploads });
  }
}
