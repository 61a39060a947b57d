import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type Account, useAccount } from "../account";
import { getData, hasErrorCode, isTransientError } from "../api";
import { removeAllDrafts } from "../editor/drafts";
import type { KeyValueStore } from "../platform";
import {
  cacheTranscript,
  listCachedTranscripts,
  readCachedTranscript,
  removeCachedTranscript,
} from "./offlineCache";
import { refreshLibrary, transcriptKeys } from "./queryKeys";
import type { Transcript, TranscriptListItem } from "./types";

export type LoadedTranscript = {
  transcript: Transcript;
  /** The server was unreachable, so this is the copy on the device. */
  isOffline: boolean;
};

async function removeDeviceCopies(storage: KeyValueStore, id: string): Promise<void> {
  await Promise.all([removeCachedTranscript(storage, id), removeAllDrafts(storage, id)]);
}

export async function loadTranscript(
  { api, storage }: Pick<Account, "api" | "storage">,
  id: string,
): Promise<LoadedTranscript> {
  try {
    const transcript = await getData(
      api.http.GET("/transcripts/{id}", { params: { path: { id } } }),
    );
    // A full disk must not stop the user from reading a transcript that has just arrived.
    await cacheTranscript(storage, transcript).catch(() => undefined);
    return { transcript, isOffline: false };
  } catch (error) {
    if (hasErrorCode(error, "not_found")) await removeDeviceCopies(storage, id);
    const transcript = isTransientError(error) ? await readCachedTranscript(storage, id) : null;
    if (!transcript) throw error;
    return { transcript, isOffline: true };
  }
}

/**
 * Removes the device's copies of transcripts that were deleted on another device. `items` is one
 * page of the whole library, newest first; a copy dated within it and missing from it is checked.
 */
export async function pruneDeviceCopies(
  account: Pick<Account, "api" | "storage">,
  items: readonly TranscriptListItem[],
  { isFirstPage, isLastPage }: { isFirstPage: boolean; isLastPage: boolean },
): Promise<void> {
  const listedTimes = items.map(({ createdAt }) => Date.parse(createdAt));
  const maxTime = isFirstPage ? Infinity : Math.max(...listedTimes);
  const minTime = isLastPage ? -Infinity : Math.min(...listedTimes);
  for (const { id, createdAt } of await listCachedTranscripts(account.storage, "", "date")) {
    const time = Date.parse(createdAt);
    if (time < minTime || time > maxTime || items.some((item) => item.id === id)) continue;
    // Only a 404 removes the copies: the page may be older than the transcript.
    await loadTranscript(account, id).catch(() => undefined);
  }
}

export function useTranscript(
  transcriptId: string,
  options: { getRefetchInterval?: (loaded: LoadedTranscript) => number | false } = {},
): UseQueryResult<LoadedTranscript> {
  const account = useAccount();
  return useQuery({
    queryKey: transcriptKeys.detail(transcriptId),
    queryFn: () => loadTranscript(account, transcriptId),
    refetchInterval: ({ state }) =>
      (state.data && options.getRefetchInterval?.(state.data)) ?? false,
  });
}

/** Publishes a transcript that the server returned from a save. */
export async function storeSavedTranscript(
  account: Account,
  transcript: Transcript,
): Promise<void> {
  const loaded: LoadedTranscript = { transcript, isOffline: false };
  const queryKey = transcriptKeys.detail(transcript.id);
  // A refetch that began before the save would put the older revision back.
  await account.queryClient.cancelQueries({ queryKey });
  account.queryClient.setQueryData(queryKey, loaded);
  void refreshLibrary(account.queryClient);
  await cacheTranscript(account.storage, transcript).catch(() => undefined);
}

async function deleteTranscript({ api, storage }: Account, id: string): Promise<void> {
  try {
    await api.http.DELETE("/transcripts/{id}", { params: { path: { id } } });
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
  }
  await removeDeviceCopies(storage, id);
}

/** Deletes the transcripts with the given IDs, in order, and stops at the first failure. */
export function useDeleteTranscripts(): UseMutationResult<void, Error, readonly string[]> {
  const account = useAccount();
  return useMutation({
    async mutationFn(transcriptIds) {
      for (const id of transcriptIds) await deleteTranscript(account, id);
    },
    onSettled: () => refreshLibrary(account.queryClient),
  });
}
