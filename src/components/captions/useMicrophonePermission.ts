import { useEffect, useState } from "react";

import { useServices } from "@/services/ServicesContext";

export type PermissionStatus = "pending" | "granted" | "denied";

/** Asks for the microphone on mount, and checks again whenever the user returns from Settings. */
export function useMicrophonePermission(): PermissionStatus {
  const { microphonePermission, backgroundMonitor } = useServices().live;
  const [status, setStatus] = useState<PermissionStatus>("pending");

  useEffect(() => {
    const applyResult = (result: Promise<boolean>): void =>
      void result.then(
        (isGranted) => setStatus(isGranted ? "granted" : "denied"),
        () => setStatus("denied"),
      );
    applyResult(microphonePermission.request());
    return backgroundMonitor.subscribe((isInBackground) => {
      if (!isInBackground) applyResult(microphonePermission.isGranted());
    });
  }, [microphonePermission, backgroundMonitor]);

  return status;
}
