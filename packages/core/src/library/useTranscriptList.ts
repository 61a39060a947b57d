import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { type Account, useAccount } from "../account";
import { getData, isTransientError } from "../api";
import { listCachedTranscripts } from "./offlineCache";
import { transcriptKeys } from "./queryKeys";
import { pruneDeviceCopies } from "./transcriptQueries";
import type { LibrarySort, TranscriptListItem } from "./types";

export const MAX_SEARCH_LENGTH = 200;

const PAGE_SIZE = 30;
const SEARCH_DEBOUNCE_MS = 250;
const OFFLINE_RETRY_INTERVAL_MS = 10_000;

type ListPage = { items: TranscriptListItem[]; nextOffset: number | null; isOffline: boolean };

export type TranscriptList = {
  items: TranscriptListItem[];
  /** The query that `items` answer, which trails the typed one. */
  query: string;
  isLoading: boolean;
  /** The server was unreachable, so `items` are the transcripts opened on this device. */
  isOffline: boolean;
  error: Error | null;
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
};

export async function loadListPage(
  { api, storage }: Pick<Account, "api" | "storage">,
  { query, sort, offset }: { query: string; sort: LibrarySort; offset: number },
): Promise<ListPage> {
  try {
    const params = { query: { q: query, sort, offset, limit: PAGE_SIZE } };
    const page = await getData(api.http.GET("/transcripts", { params }));
    if (query === "" && sort === "date") {
      const position = { isFirstPage: offset === 0, isLastPage: page.nextOffset === null };
      // The next load of the list prunes again after a failure.
      pruneDeviceCopies({ api, storage }, page.items, position).catch(() => undefined);
    }
    return { ...page, isOffline: false };
  } catch (error) {
    if (offset > 0 || !isTransientError(error)) throw error;
    const items = await listCachedTranscripts(storage, query, sort);
    return { items, nextOffset: null, isOffline: true };
  }
}

function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

export function useTranscriptList(typedQuery = "", sort: LibrarySort = "date"): TranscriptList {
  const account = useAccount();
  const query = useDebouncedValue(typedQuery.trim(), SEARCH_DEBOUNCE_MS);
  const result = useInfiniteQuery({
    queryKey: transcriptKeys.list(query, sort),
    queryFn: ({ pageParam }) => loadListPage(account, { query, sort, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.isOffline ? OFFLINE_RETRY_INTERVAL_MS : false,
  });
  const pages = result.data?.pages;

  const items = useMemo(() => {
    // A transcript created between two page loads shifts the offsets and repeats a row.
    const allItems = pages?.flatMap((page) => page.items) ?? [];
    return [...new Map(allItems.map((item) => [item.id, item])).values()];
  }, [pages]);

  async function loadMore(): Promise<void> {
    if (!result.hasNextPage || result.isFetchingNextPage) return;
    // A list reports its end only once, so a call during a refresh must wait rather than be dropped.
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    await result.fetchNextPage({ cancelRefetch: false });
  }

  return {
    items,
    query,
    isLoading: result.isPending || (result.isPlaceholderData && items.length === 0),
    isOffline: pages?.[0]?.isOffline ?? false,
    error: result.error,
    hasMore: result.hasNextPage,
    isLoadingMore: result.isFetchingNextPage,
    loadMore: () => void loadMore(),
    refresh: result.refetch,
  };
}
