import type { NetworkMonitor } from "@sayline/core/platform";

export function createNetworkMonitor(): NetworkMonitor {
  return {
    isOnline: () => navigator.onLine,
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener("online", () => listener(true), { signal: controller.signal });
      window.addEventListener("offline", () => listener(false), { signal: controller.signal });
      return () => controller.abort();
    },
  };
}
