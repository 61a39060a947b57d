import { usePreferences } from "@sayline/core/preferences";
import { useEffect } from "react";

/** Keeps the screen on while the caller is mounted, if the user's settings ask for it. */
export function useWakeLock() {
  const { keepAwake } = usePreferences().preferences.display;

  useEffect(() => {
    if (!keepAwake) return;
    let sentinel: Promise<WakeLockSentinel | null> = Promise.resolve(null);
    // The browser releases the lock when the page is hidden, and refuses it on a low battery.
    const requestLock = async () => navigator.wakeLock.request("screen");
    const acquire = () => {
      if (!document.hidden) sentinel = requestLock().catch(() => null);
    };
    acquire();
    document.addEventListener("visibilitychange", acquire);
    return () => {
      document.removeEventListener("visibilitychange", acquire);
      void sentinel.then((lock) => lock?.release());
    };
  }, [keepAwake]);
}
