import { z } from "zod";

import { type KeyValueStore, readStoredValues, writeStoredValue } from "../platform";

const KEY_PREFIX = "uploads.v1/";

const entrySchema = z.object({
  transcriptId: z.string(),
  fileName: z.string(),
  sizeBytes: z.number(),
  language: z.string(),
  expectedSpeakerCount: z.number().nullable(),
  /** The server has created the transcript. It must not be created again if it is deleted. */
  isRegistered: z.boolean(),
  /** The user has cancelled, and the server has yet to be told. */
  isCancelled: z.boolean(),
});

/** The intent to upload a file. The server holds the offset, so the entry does not. */
export type JournalEntry = z.infer<typeof entrySchema>;

export function readJournal(storage: KeyValueStore): Promise<JournalEntry[]> {
  return readStoredValues(storage, KEY_PREFIX, entrySchema);
}

export function writeJournalEntry(storage: KeyValueStore, entry: JournalEntry): Promise<void> {
  return writeStoredValue(storage, KEY_PREFIX + entry.transcriptId, entrySchema.parse(entry));
}

export function removeJournalEntry(storage: KeyValueStore, transcriptId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + transcriptId);
}
