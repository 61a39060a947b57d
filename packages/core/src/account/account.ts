import { QueryClient } from "@tanstack/react-query";
import { v4 as createUuid } from "uuid";

import { type ApiClient, createApiClient, isTransientError, NetworkError } from "../api";
import type { NetworkMonitor, PlatformServices, Tabs } from "../platform";
import { createUserStorage, type UserStorage } from "./userStorage";

export type Credentials = { token: string; userId: string; email: string };

/** Data that a feature keeps on the device outside `Account.storage`, or has yet to send. */
export type DeviceData = {
  hasUnsentData(): boolean | Promise<boolean>;
  clear(): void | Promise<void>;
};

/** Everything that belongs to one signed-in user. */
export type Account = {
  userId: string;
  email: string;
  api: ApiClient;
  queryClient: QueryClient;
  storage: UserStorage;
  settingsStorage: UserStorage;
  network: NetworkMonitor;
  tabs: Tabs | undefined;
  deviceData: Set<DeviceData>;
  createId(): string;
};

function createQueryClient(): QueryClient {
  // "always" reports a network failure as an error; the default would pause with no message.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: (failureCount, error) =>
          failureCount < 1 && isTransientError(error) && !(error instanceof NetworkError),
      },
      mutations: { networkMode: "always" },
    },
  });
}

export function createAccount(
  platform: PlatformServices,
  { token, userId, email }: Credentials,
  onUnauthorized?: () => void,
): Account {
  return {
    userId,
    email,
    api: createApiClient({
      baseUrl: platform.apiUrl,
      fetch: platform.fetch,
      getToken: () => token,
      onUnauthorized,
    }),
    queryClient: createQueryClient(),
    storage: createUserStorage(platform.storage, userId),
    settingsStorage: createUserStorage(platform.settingsStorage, userId),
    network: platform.network,
    tabs: platform.tabs,
    deviceData: new Set(),
    createId: () => createUuid({ random: platform.getRandomBytes(16) }),
  };
}

export async function hasUnsentData(account: Account): Promise<boolean> {
  const results = await Promise.all([...account.deviceData].map((data) => data.hasUnsentData()));
  return results.includes(true);
}

export async function clearDeviceData(account: Account): Promise<void> {
  // Features clear first, because their stored journals name the files to delete.
  await Promise.allSettled([...account.deviceData].map(async (data) => data.clear()));
  await Promise.all([account.storage.destroy(), account.settingsStorage.destroy()]);
}
