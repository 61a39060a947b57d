import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getData, type Schemas } from "../api";
import { formatBytes } from "../format";
import { hasUnsentData } from "./account";
import { useAccount } from "./AccountProvider";
import { useAuth } from "./AuthProvider";

export type User = Schemas["User"];

export const CURRENT_USER_QUERY_KEY = ["account"] as const;

export const UNSENT_DATA_WARNING =
  "Some captions, edits, uploads or settings on this device have not reached the server yet. Signing out deletes them.";

export const ACCOUNT_DELETION_WARNING =
  "This deletes your account, every transcript and every recording, on the server and on this device. It cannot be undone.";

export function useCurrentUser(): UseQueryResult<User> {
  const { api } = useAccount();
  return useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    queryFn: ({ signal }) => getData(api.http.GET("/account", { signal })),
  });
}

export function describeStorage(user: User): { label: string; usedFraction: number } {
  return {
    label: `${formatBytes(user.storageUsedBytes)} of ${formatBytes(user.storageQuotaBytes)} used`,
    usedFraction: Math.min(1, user.storageUsedBytes / user.storageQuotaBytes),
  };
}

/** Signs out, unless that would discard unsent data and `discardUnsentData` is false. */
export function useSignOut(): UseMutationResult<
  "signedOut" | "hasUnsentData",
  Error,
  { discardUnsentData: boolean }
> {
  const auth = useAuth();
  const account = useAccount();
  return useMutation({
    async mutationFn({ discardUnsentData }) {
      if (!discardUnsentData && (await hasUnsentData(account))) return "hasUnsentData";
      await auth.signOut(account);
      return "signedOut";
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const auth = useAuth();
  const account = useAccount();
  return useMutation({ mutationFn: () => auth.deleteAccount(account) });
}
