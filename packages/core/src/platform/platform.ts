import type { ApiClientOptions } from "../api";
import type { NetworkMonitor } from "./network";
import type { KeyValueStore } from "./storage";

export type CredentialStore = Omit<KeyValueStore, "getAllKeys">;

/** Carries a sign-out or account deletion to the other tabs that share this device's storage. */
export type SignOutChannel = {
  publish(userId: string): void;
  subscribe(listener: (userId: string) => void): void;
};

/** The browser tabs that share this device's storage. */
export type Tabs = {
  /** New for each page load. */
  currentId: string;
  listOpenIds(): Promise<readonly string[]>;
};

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
  /** Absent where the app runs as a single process. */
  signOutChannel?: SignOutChannel;
  /** Absent where the app runs as a single process. */
  tabs?: Tabs;
  getRandomBytes(byteCount: number): Uint8Array;
};
