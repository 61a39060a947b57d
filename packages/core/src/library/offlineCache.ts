/** Keeps opened transcripts on the device, so that they stay readable with no network. */
import { z } from "zod";

import {
  type KeyValueStore,
  readStoredValue,
  readStoredValues,
  writeStoredValue,
} from "../platform";
import type { LibrarySort, Transcript, TranscriptListItem } from "./types";

const TRANSCRIPT_PREFIX = "transcripts.v1/";
const SUMMARY_PREFIX = "transcript-summaries.v1/";

// The server's response is stored unchanged, so only the fields that identify it are checked.
const identitySchema = z.object({ id: z.string(), title: z.string(), createdAt: z.string() });
const createCacheSchema = <Value>(): z.ZodType<Value> =>
  z.custom<Value>((value) => identitySchema.safeParse(value).success);

const revisionSchema = z.object({ revision: z.number() });

/** Does nothing if a later revision is cached: a slow response can arrive after a save's. */
export async function cacheTranscript(store: KeyValueStore, transcript: Transcript): Promise<void> {
  const cached = await readStoredValue(store, SUMMARY_PREFIX + transcript.id, revisionSchema);
  if (cached && cached.revision > transcript.revision) return;
  const { segments, speakers, ...summary } = transcript;
  await writeStoredValue(store, TRANSCRIPT_PREFIX + transcript.id, transcript);
  await writeStoredValue(store, SUMMARY_PREFIX + transcript.id, { ...summary, match: null });
}

export function readCachedTranscript(store: KeyValueStore, id: string): Promise<Transcript | null> {
  return readStoredValue(store, TRANSCRIPT_PREFIX + id, createCacheSchema<Transcript>());
}

export async function removeCachedTranscript(store: KeyValueStore, id: string): Promise<void> {
  await store.removeItem(SUMMARY_PREFIX + id);
  await store.removeItem(TRANSCRIPT_PREFIX + id);
}

export async function removeCachedTranscripts(store: KeyValueStore): Promise<void> {
  const keys = (await store.getAllKeys()).filter(
    (key) => key.startsWith(SUMMARY_PREFIX) || key.startsWith(TRANSCRIPT_PREFIX),
  );
  await Promise.all(keys.map((key) => store.removeItem(key)));
}

function foldText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** Lists the cached transcripts whose title contains `query`, ignoring case and accents. */
export async function listCachedTranscripts(
  store: KeyValueStore,
  query: string,
  sort: LibrarySort,
): Promise<TranscriptListItem[]> {
  const items = await readStoredValues(
    store,
    SUMMARY_PREFIX,
    createCacheSchema<TranscriptListItem>(),
  );
  return items
    .filter((item) => foldText(item.title).includes(foldText(query)))
    .sort((first, second) =>
      sort === "title"
        ? first.title.localeCompare(second.title)
        : second.createdAt.localeCompare(first.createdAt),
    );
}
