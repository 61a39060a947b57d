import AsyncStorage from "@react-native-async-storage/async-storage";
import type { PlatformServices } from "@sayline/core/platform";
import { getRandomBytes } from "expo-crypto";
import * as FileSystem from "expo-file-system";
import * as Network from "expo-network";
import * as SecureStore from "expo-secure-store";

import { createCredentialStore } from "./credentialStore";
import { createFileStore } from "./fileStore";
import { createNetworkMonitor } from "./networkMonitor";

export function createPlatformServices(apiUrl: string): PlatformServices {
  return {
    apiUrl,
    // The sign-in cookie is for browsers. A phone would keep it on disk, outside the keychain.
    fetch: (request, init) => fetch(request, { ...init, credentials: "omit" }),
    credentials: createCredentialStore(SecureStore),
    settingsStorage: AsyncStorage,
    storage: createFileStore(FileSystem),
    network: createNetworkMonitor(Network),
    getRandomBytes,
  };
}
