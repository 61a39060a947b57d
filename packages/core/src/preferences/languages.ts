import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useAccount } from "../account";
import { getData } from "../api";

export type Language = { code: string; label: string };

/** Lists the languages that the server can caption. */
export function useLanguages(): UseQueryResult<Language[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["languages"],
    queryFn: ({ signal }) => getData(api.http.GET("/languages", { signal })),
  });
}
