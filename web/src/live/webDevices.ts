import { type LiveDevices, systemClock } from "@sayline/core/live";
import { createContext, use } from "react";

import { BrowserMicrophone } from "./devices/BrowserMicrophone";
import { FloatingWindow } from "./devices/FloatingWindow";
import { createRecordingStore } from "./devices/recordingStore";
import { ScreenFlash } from "./devices/ScreenFlash";
import { webLocks } from "./devices/webLocks";

export interface WebDevices extends LiveDevices {
  microphone: BrowserMicrophone;
  haptics: ScreenFlash;
  floatingWindow: FloatingWindow;
}

export function createWebDevices(): WebDevices {
  return {
    microphone: new BrowserMicrophone(systemClock),
    openSocket: (url) => new WebSocket(url),
    recordings: createRecordingStore(),
    haptics: new ScreenFlash(),
    clock: systemClock,
    locks: webLocks,
    floatingWindow: new FloatingWindow(),
  };
}

export const WebDevicesContext = createContext<WebDevices | null>(null);

export function useWebDevices(): WebDevices {
  const devices = use(WebDevicesContext);
  if (!devices) throw new Error("useWebDevices requires a WebLiveProvider ancestor");
  return devices;
}
