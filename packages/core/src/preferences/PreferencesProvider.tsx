import { focusManager } from "@tanstack/react-query";
import { createContext, type ReactNode, use, useCallback, useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useAccount, useDeviceData } from "../account";
import { describeError, isTransientError } from "../api";
import { PreferencesController } from "./PreferencesController";
import type { DisplaySettings, Preferences } from "./schema";

const PreferencesContext = createContext<PreferencesController | null>(null);

type Props = {
  /** Shown until the first load. With a cached copy, that needs no network. */
  renderFallback: (state: { error: unknown; retry: () => void }) => ReactNode;
  children: ReactNode;
};

export function PreferencesProvider({ renderFallback, children }: Props): ReactNode {
  const { api, settingsStorage, network } = useAccount();
  const controller = useMemo(
    () => new PreferencesController(api, settingsStorage),
    [api, settingsStorage],
  );
  const isLoaded = useStore(controller.store, (state) => state.preferences !== null);
  const error = useStore(controller.store, (state) => (state.preferences ? null : state.error));

  useEffect(() => {
    const syncIfAvailable = (isAvailable: boolean): void => {
      if (isAvailable) void controller.sync();
    };
    const unsubscribeFromNetwork = network.subscribe(syncIfAvailable);
    const unsubscribeFromFocus = focusManager.subscribe(syncIfAvailable);
    void controller.start();
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      controller.stop();
    };
  }, [controller, network]);

  useDeviceData(controller);

  if (!isLoaded) return renderFallback({ error, retry: () => void controller.sync() });
  return <PreferencesContext value={controller}>{children}</PreferencesContext>;
}

function usePreferencesController(): PreferencesController {
  const controller = use(PreferencesContext);
  if (!controller) throw new Error("Preferences require a PreferencesProvider ancestor.");
  return controller;
}

export type PreferencesHandle = {
  preferences: Preferences;
  /** Replaces the given sections. The change shows at once and is saved in the background. */
  updatePreferences: (changes: Partial<Preferences>) => void;
};

export function usePreferences(): PreferencesHandle {
  const controller = usePreferencesController();
  // The provider renders its children only after the preferences have loaded.
  const preferences = useStore(controller.store, (state) => state.preferences as Preferences);
  const updatePreferences = useCallback(
    (changes: Partial<Preferences>) => controller.update(changes),
    [controller],
  );
  return { preferences, updatePreferences };
}

/** Returns a message while a change has failed to reach the server. */
export function usePreferencesSaveWarning(): string | null {
  return useStore(usePreferencesController().store, ({ error, unsentSections }) => {
    if (!error || unsentSections.length === 0) return null;
    return isTransientError(error)
      ? "Your changes are saved on this device. They will reach your other devices once the server is back."
      : `Your changes are saved on this device only. ${describeError(error)}`;
  });
}

/** Returns the display settings and a function that changes some of them. */
export function useDisplaySettings(): [
  DisplaySettings,
  (changes: Partial<DisplaySettings>) => void,
] {
  const { preferences, updatePreferences } = usePreferences();
  const { display } = preferences;
  return [display, (changes) => updatePreferences({ display: { ...display, ...changes } })];
}
