export type { NetworkMonitor } from "./network";
export type { CredentialStore, PlatformServices } from "./platform";
export { type KeyValueStore, readStoredValue, readStoredValues, writeStoredValue } from "./storage";
