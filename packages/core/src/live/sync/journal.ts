import { z } from "zod";

import {
  type KeyValueStore,
  readStoredValue,
  readStoredValues,
  writeStoredValue,
} from "../../platform";

const KEY_PREFIX = "live-journal.";

const editSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("typedLine"), id: z.string(), text: z.string(), startMs: z.number() }),
  z.object({ kind: z.literal("speakerName"), speakerKey: z.string(), label: z.string() }),
  z.object({ kind: z.literal("bookmark"), segmentId: z.string(), isBookmarked: z.boolean() }),
]);

const entrySchema = z.object({
  version: z.literal(1),
  transcriptId: z.string(),
  source: z.enum(["live", "conversation"]),
  language: z.string(),
  saveAudio: z.boolean(),
  title: z.string(),
  /** True once the server has confirmed the transcript; a later 404 means that it was deleted. */
  isCreated: z.boolean(),
  isDiscarded: z.boolean(),
  /** Null until Stop, so also after a crash. */
  endSample: z.number().nullable(),
  /** Changes that the server has not confirmed, oldest first. */
  edits: z.array(editSchema),
});

export type Edit = z.infer<typeof editSchema>;
export type JournalEntry = z.infer<typeof entrySchema>;

export function createJournalEntry(
  session: Pick<JournalEntry, "transcriptId" | "source" | "language" | "saveAudio" | "title">,
): JournalEntry {
  return {
    version: 1,
    ...session,
    isCreated: false,
    isDiscarded: false,
    endSample: null,
    edits: [],
  };
}

export function readJournalEntries(storage: KeyValueStore): Promise<JournalEntry[]> {
  return readStoredValues(storage, KEY_PREFIX, entrySchema);
}

export function readJournalEntry(storage: KeyValueStore, transcriptId: string) {
  return readStoredValue(storage, KEY_PREFIX + transcriptId, entrySchema);
}

/** What the server still has to learn about one session, kept in storage so that it survives a crash. */
export class JournalRecord {
  /** False if the last write failed. The entry in memory is still sent to the server. */
  isStored = true;
  isRemoved = false;

  constructor(
    private readonly storage: KeyValueStore,
    public entry: JournalEntry,
  ) {}

  /** Applies `changes` at once and resolves when they are written. Never rejects. */
  async update(changes: Partial<JournalEntry> = {}): Promise<void> {
    this.entry = { ...this.entry, ...changes };
    if (this.isRemoved) return;
    try {
      await writeStoredValue(this.storage, KEY_PREFIX + this.entry.transcriptId, this.entry);
      this.isStored = true;
    } catch {
      this.isStored = false;
    }
  }

  remove(): Promise<void> {
    this.isRemoved = true;
    return this.storage.removeItem(KEY_PREFIX + this.entry.transcriptId);
  }
}
