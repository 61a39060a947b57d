export type { NetworkMonitor } from "./network";
export type { CredentialStore, PlatformServices, SignOutChannel } from "./platform";
export { type KeyValueStore, readStoredValue, readStoredValues, writeStoredValue } from "./storage";
