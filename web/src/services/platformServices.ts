import type { PlatformServices } from "@sayline/core/platform";

import { createIndexedDbStore, createLocalStorageStore } from "./keyValueStore";
import { createNetworkMonitor } from "./networkMonitor";
import { createSignOutChannel } from "./signOutChannel";
import { createTabs } from "./tabs";

export function createPlatformServices(apiUrl: string): PlatformServices {
  const localStorageStore = createLocalStorageStore();
  return {
    apiUrl,
    credentials: localStorageStore,
    settingsStorage: localStorageStore,
    storage: createIndexedDbStore("sayline"),
    network: createNetworkMonitor(),
    signOutChannel: createSignOutChannel(),
    tabs: createTabs(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
