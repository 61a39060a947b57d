import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { type Account, useAccount } from "../account";
import { getData, hasErrorCode, isTransientError } from "../api";
import { removeDraft } from "../editor/drafts";
import type { KeyValueStore } from "../platform";
import { cacheTranscript, readCachedTranscript, removeCachedTranscript } from "./offlineCache";
import { refreshLibrary, transcriptKeys } from "./queryKeys";
import type { Transcript } from "./types";

export type LoadedTranscript = {
  transcript: Transcript;
  /** The server was unreachable, so this is the copy on the device. */
  isOffline: boolean;
};

async function removeDeviceCopies(storage: KeyValueStore, id: string): Promise<void> {
  await Promise.all([removeCachedTranscript(storage, id), removeDraft(storage, id)]);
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
  account.queryClient.setQueryData(transcriptKeys.detail(transcript.id), loaded);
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
