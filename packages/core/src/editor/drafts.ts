import { z } from "zod";

import { type KeyValueStore, readStoredValue, type Tabs, writeStoredValue } from "../platform";
import { documentSchema } from "./document";

/** A key is `draft/<transcriptId>`, followed by `/<tabId>` in a browser. */
const KEY_PREFIX = "draft/";

const draftSchema = z.object({
  version: z.literal(1),
  baseRevision: z.number(),
  unconfirmedSaveId: z.string().nullable(),
  document: documentSchema,
});

export type Draft = Omit<z.infer<typeof draftSchema>, "version">;

/** Each tab keeps its own draft of a transcript, so that no tab overwrites another's edits. */
export type DraftDependencies = { storage: KeyValueStore; tabs: Tabs | undefined };

export type OpenedDraft = {
  draft: Draft | null;
  /** Another closed tab also left a draft, which a later `openDraft` returns. */
  hasMoreDrafts: boolean;
};

type DraftKey = { key: string; transcriptId: string; tabId: string };

function getOwnKey(tabs: Tabs | undefined, transcriptId: string): string {
  return KEY_PREFIX + transcriptId + (tabs ? `/${tabs.currentId}` : "");
}

async function listDraftKeys(storage: KeyValueStore): Promise<DraftKey[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  return keys.map((key) => {
    const [transcriptId = "", tabId = ""] = key.slice(KEY_PREFIX.length).split("/");
    return { key, transcriptId, tabId };
  });
}

async function listClosedTabKeys(
  { storage, tabs }: DraftDependencies,
  transcriptId: string,
): Promise<string[]> {
  if (!tabs) return [];
  const draftKeys = await listDraftKeys(storage);
  const openIds = [tabs.currentId, ...(await tabs.listOpenIds())];
  return draftKeys
    .filter((draft) => draft.transcriptId === transcriptId && !openIds.includes(draft.tabId))
    .map((draft) => draft.key);
}

/** Returns this tab's draft. If it has none, it takes over one that a closed tab left. */
export async function openDraft(
  dependencies: DraftDependencies,
  transcriptId: string,
): Promise<OpenedDraft> {
  const { storage, tabs } = dependencies;
  const ownKey = getOwnKey(tabs, transcriptId);
  const keys = [ownKey, ...(await listClosedTabKeys(dependencies, transcriptId))];
  for (const [index, key] of keys.entries()) {
    const draft = await readStoredValue(storage, key, draftSchema);
    if (!draft) continue;
    if (key !== ownKey) {
      // If the copy cannot be written, the draft stays under its old key and is still shown.
      await writeDraft(dependencies, transcriptId, draft)
        .then(() => storage.removeItem(key))
        .catch(() => undefined);
    }
    return { draft, hasMoreDrafts: index < keys.length - 1 };
  }
  return { draft: null, hasMoreDrafts: false };
}

export function writeDraft(
  { storage, tabs }: DraftDependencies,
  transcriptId: string,
  draft: Draft,
): Promise<void> {
  return writeStoredValue(storage, getOwnKey(tabs, transcriptId), { version: 1, ...draft });
}

/** Removes this tab's draft only. */
export function removeDraft(
  { storage, tabs }: DraftDependencies,
  transcriptId: string,
): Promise<void> {
  return storage.removeItem(getOwnKey(tabs, transcriptId));
}

/** Removes the drafts of every tab, for a transcript that was deleted. */
export async function removeAllDrafts(storage: KeyValueStore, transcriptId: string): Promise<void> {
  for (const draft of await listDraftKeys(storage)) {
    if (draft.transcriptId === transcriptId) await storage.removeItem(draft.key);
  }
}

/** Returns the IDs of the transcripts that have unsaved edits on this device. */
export async function listDraftIds(storage: KeyValueStore): Promise<string[]> {
  return [...new Set((await listDraftKeys(storage)).map((draft) => draft.transcriptId))];
}
