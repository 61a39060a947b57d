import type { AttentionSettings } from "../attention";
import type { KeyValueStore, NetworkMonitor } from "../platform";
import type { LiveDevices } from "./devices";
import type { TranscriptGateway } from "./sync/transcriptGateway";

export interface LiveSettings {
  language: string;
  attention: AttentionSettings;
}

export interface LiveDependencies {
  devices: LiveDevices;
  gateway: TranscriptGateway;
  /** Scoped to the signed-in user. */
  storage: KeyValueStore;
  network: NetworkMonitor;
  socketUrl: string;
  getToken(): string | null;
  createId(): string;
  /** Returns a number from 0 to 1, for jitter. */
  getRandom(): number;
  /** Called when a transcript has been finished or deleted on the server. */
  onLibraryChange(transcriptId: string): void;
}
