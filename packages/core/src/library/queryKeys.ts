import type { QueryClient } from "@tanstack/react-query";

import { CURRENT_USER_QUERY_KEY } from "../account";

export const transcriptKeys = {
  lists: ["transcripts", "list"],
  list: (query: string, sort: string) => ["transcripts", "list", query, sort],
  detail: (transcriptId: string) => ["transcripts", "detail", transcriptId],
} as const;

/** Refetches the lists and the storage figure, and the transcript `transcriptId` if given. */
export async function refreshLibrary(
  queryClient: QueryClient,
  transcriptId?: string,
): Promise<void> {
  const queryKeys: (readonly string[])[] = [transcriptKeys.lists, CURRENT_USER_QUERY_KEY];
  if (transcriptId) queryKeys.push(transcriptKeys.detail(transcriptId));
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
