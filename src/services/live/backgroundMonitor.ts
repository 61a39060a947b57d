import type { AppStateStatus } from "react-native";

import type { BackgroundMonitor } from "./types";

type AppStateModule = {
  addEventListener(type: "change", listener: (status: AppStateStatus) => void): { remove(): void };
};

export function createBackgroundMonitor(appState: AppStateModule): BackgroundMonitor {
  return {
    subscribe(listener) {
      const subscription = appState.addEventListener("change", (status) => {
        // iOS is `inactive` under Control Centre or a system dialog, where capture continues.
        if (status !== "inactive") listener(status === "background");
      });
      return () => subscription.remove();
    },
  };
}
