import { useEffect, useState } from "react";

const DEFAULT_OPTION = { value: "", label: "Default microphone" };
/** Chromium lists these aliases beside the devices that they stand for. */
const ALIAS_IDS = ["", "default", "communications"];

/** Lists the microphones. A browser names them only after the user has allowed access. */
export function useMicrophoneOptions() {
  const [devices, setDevices] = useState<MediaDeviceInfo[]>([]);
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    const { mediaDevices } = navigator;
    const loadDevices = () => void mediaDevices.enumerateDevices().then(setDevices);
    loadDevices();
    mediaDevices.addEventListener("devicechange", loadDevices);
    return () => mediaDevices.removeEventListener("devicechange", loadDevices);
  }, [refreshCount]);

  const microphones = devices.filter((device) => device.kind === "audioinput");
  const namedOptions = microphones
    .filter((device) => !ALIAS_IDS.includes(device.deviceId))
    .map((device) => ({ value: device.deviceId, label: device.label }));
  return {
    options: [DEFAULT_OPTION, ...namedOptions],
    needsPermission: microphones.some((device) => device.label === ""),
    refresh: () => setRefreshCount((count) => count + 1),
  };
}
