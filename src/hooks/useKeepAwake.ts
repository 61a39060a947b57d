import { usePreferences } from "@sayline/core/preferences";
import { useEffect } from "react";

import { useServices } from "@/services/ServicesContext";

/** Keeps the screen on while `isActive`, unless the user has turned off Keep screen awake. */
export function useKeepAwake(isActive: boolean): void {
  const { keepAwake } = useServices().live;
  const isEnabled = usePreferences().preferences.display.keepAwake;

  useEffect(() => {
    if (isActive && isEnabled) return keepAwake.acquire();
  }, [isActive, isEnabled, keepAwake]);
}
