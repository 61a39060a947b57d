import type { ApiClientOptions } from "../api";
import type { NetworkMonitor } from "./network";
import type { KeyValueStore } from "./storage";

export type CredentialStore = Omit<KeyValueStore, "getAllKeys">;

/** What every client hands to core. */
export type PlatformServices = {
  apiUrl: string;
  fetch?: ApiClientOptions["fetch"];
  /** Holds the session token. */
  credentials: CredentialStore;
  /** Holds the cached preferences. */
  settingsStorage: KeyValueStore;
  /** Holds journals, drafts and cached transcripts, which can be megabytes each. */
  storage: KeyValueStore;
  network: NetworkMonitor;
  getRandomBytes(byteCount: number): Uint8Array;
};
