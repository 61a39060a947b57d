import type { MicrophonePermission } from "./types";

type PermissionModule = {
  getRecordingPermissionsAsync(): Promise<{ granted: boolean }>;
  requestRecordingPermissionsAsync(): Promise<{ granted: boolean }>;
};

export function createMicrophonePermission(
  audio: PermissionModule,
  linking: { openSettings(): Promise<void> },
): MicrophonePermission {
  const isGranted = async () => (await audio.getRecordingPermissionsAsync()).granted;
  return {
    isGranted,
    // On Android every request pauses the activity, which would interrupt a running session.
    request: async () =>
      (await isGranted()) || (await audio.requestRecordingPermissionsAsync()).granted,
    openSettings: () => linking.openSettings(),
  };
}
