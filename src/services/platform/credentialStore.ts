import type { CredentialStore } from "@sayline/core/platform";
import type * as SecureStore from "expo-secure-store";

type SecureStoreModule = Pick<
  typeof SecureStore,
  "getItemAsync" | "setItemAsync" | "deleteItemAsync" | "WHEN_UNLOCKED_THIS_DEVICE_ONLY"
>;

/** Keeps the session token in the keychain or keystore, outside backups to other devices. */
export function createCredentialStore(secureStore: SecureStoreModule): CredentialStore {
  const options = { keychainAccessible: secureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => secureStore.getItemAsync(key, options),
    setItem: (key, value) => secureStore.setItemAsync(key, value, options),
    removeItem: (key) => secureStore.deleteItemAsync(key, options),
  };
}
