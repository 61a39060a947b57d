import { z } from "zod";

import { type KeyValueStore, readStoredValue, writeStoredValue } from "../platform";
import { documentSchema } from "./document";

const KEY_PREFIX = "draft/";

const draftSchema = z.object({
  version: z.literal(1),
  baseRevision: z.number(),
  unconfirmedSaveId: z.string().nullable(),
  document: documentSchema,
});

export type Draft = Omit<z.infer<typeof draftSchema>, "version">;

export function readDraft(storage: KeyValueStore, transcriptId: string): Promise<Draft | null> {
  return readStoredValue(storage, KEY_PREFIX + transcriptId, draftSchema);
}

export function writeDraft(storage: KeyValueStore, transcriptId: string, draft: Draft) {
  return writeStoredValue(storage, KEY_PREFIX + transcriptId, { version: 1, ...draft });
}

export function removeDraft(storage: KeyValueStore, transcriptId: string): Promise<void> {
  return storage.removeItem(KEY_PREFIX + transcriptId);
}

/** Returns the IDs of the transcripts that have unsaved edits on this device. */
export async function listDraftIds(storage: KeyValueStore): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length));
}
