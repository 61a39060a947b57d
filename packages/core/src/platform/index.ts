export type { NetworkMonitor } from "./network";
export type { CredentialStore, PlatformServices, SignOutChannel, Tabs } from "./platform";
export { type KeyValueStore, readStoredValue, readStoredValues, writeStoredValue } from "./storage";
