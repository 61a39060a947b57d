import { replaceEqualDeep } from "@tanstack/react-query";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { DeviceData } from "../account";
import { type ApiClient, getData, isTransientError } from "../api";
import { type KeyValueStore, readStoredValue, writeStoredValue } from "../platform";
import { type Preferences, type PreferenceSection, preferencesSchema } from "./schema";

const STORAGE_KEY = "preferences.v1";
const SAVE_DEBOUNCE_MS = 400;
const RETRY_INTERVAL_MS = 15_000;

const storedStateSchema = z.object({
  preferences: preferencesSchema,
  unsentSections: z.array(preferencesSchema.keyof()),
});

export type PreferencesState = {
  /** Null until the cache or the server has been read. */
  preferences: Preferences | null;
  /** Sections changed on this device that the server has not confirmed. */
  unsentSections: PreferenceSection[];
  /** The failure of the latest request, if any. */
  error: unknown;
};

function pickSections(
  preferences: Preferences,
  sections: PreferenceSection[],
): Partial<Preferences> {
  return Object.fromEntries(sections.map((section) => [section, preferences[section]]));
}

/** Applies changes at once, caches them on the device, and sends them when it can. */
export class PreferencesController implements DeviceData {
  readonly store = createStore<PreferencesState>(() => ({
    preferences: null,
    unsentSections: [],
    error: null,
  }));
  private timer: ReturnType<typeof setTimeout> | undefined;
  private latestSync: Promise<void> = Promise.resolve();
  private isRunning = false;

  constructor(
    private readonly api: ApiClient,
    private readonly storage: KeyValueStore,
  ) {}

  async start(): Promise<void> {
    this.isRunning = true;
    const stored = await readStoredValue(this.storage, STORAGE_KEY, storedStateSchema);
    if (stored && !this.store.getState().preferences) this.store.setState(stored);
    await this.sync();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timer);
  }

  /** Replaces the sections that `changes` names. */
  update(changes: Partial<Preferences>): void {
    const { preferences, unsentSections } = this.store.getState();
    if (!preferences) return;
    const changedSections = Object.keys(changes) as PreferenceSection[];
    this.commitState({ ...preferences, ...changes }, [
      ...new Set([...unsentSections, ...changedSections]),
    ]);
    this.scheduleSync(SAVE_DEBOUNCE_MS);
  }

  /** Sends unsent sections and reads the others. Requests run one at a time. */
  sync(): Promise<void> {
    clearTimeout(this.timer);
    this.latestSync = this.latestSync.then(() => this.exchangeWithServer());
    return this.latestSync;
  }

  /** Tries once to send the unsent sections, and returns true if any remain. */
  async hasUnsentData(): Promise<boolean> {
    if (this.store.getState().unsentSections.length > 0) await this.sync();
    return this.store.getState().unsentSections.length > 0;
  }

  /** The cached copy is in the account's storage, which sign-out destroys. */
  clear(): void {
    this.stop();
  }

  private async exchangeWithServer(): Promise<void> {
    const { preferences, unsentSections } = this.store.getState();
    const body = preferences ? pickSections(preferences, unsentSections) : {};
    try {
      const saved = await getData(
        unsentSections.length > 0
          ? this.api.http.PATCH("/preferences", { body })
          : this.api.http.GET("/preferences"),
      );
      this.mergeSavedPreferences(saved, body);
    } catch (error) {
      this.store.setState({ error });
      if (isTransientError(error)) this.scheduleSync(RETRY_INTERVAL_MS);
    }
  }

  /** Takes the server's values, except for sections that changed during the request. */
  private mergeSavedPreferences(saved: Preferences, sent: Partial<Preferences>): void {
    const state = this.store.getState();
    const local = state.preferences ?? saved;
    const unsentSections = state.unsentSections.filter((name) => local[name] !== sent[name]);
    this.commitState({ ...saved, ...pickSections(local, unsentSections) }, unsentSections);
    this.store.setState({ error: null });
  }

  private commitState(preferences: Preferences, unsentSections: PreferenceSection[]): void {
    const state = {
      preferences: replaceEqualDeep(this.store.getState().preferences, preferences),
      unsentSections,
    };
    this.store.setState(state);
    writeStoredValue(this.storage, STORAGE_KEY, state).catch((error: unknown) =>
      this.store.setState({ error }),
    );
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isRunning) this.timer = setTimeout(() => void this.sync(), delayMs);
  }
}
