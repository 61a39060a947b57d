/**
 * `zeros` is how an Android microphone behaves during a phone call, and `stalled` is how iOS does.
 * `noise` is loud sound without speech. `unavailable` makes every start fail.
 */
export type MicrophoneMode = "normal" | "zeros" | "stalled" | "noise" | "unavailable";

/** What the stand-ins were asked to do, in order. Times are `performance.now()` values. */
export type PreviewLog = {
  vibrations: string[];
  playbacks: { startedAtMs: number; durationMs: number; wasMicrophoneOpen: boolean }[];
  deviceUtterances: string[];
  announcements: string[];
  copiedTexts: string[];
  settingsOpenCount: number;
  keepAwakeLockCount: number;
};

/** The `window.livePreview` object, through which tests and the control panel act as the world. */
export type LivePreviewControls = {
  log: PreviewLog;
  /** Plays an audio file into the microphone at real speed. Resolves as soon as it begins. */
  playAudio(file: ArrayBuffer): Promise<{ startedAtMs: number; durationMs: number }>;
  setMicrophoneMode(mode: MicrophoneMode): void;
  setInBackground(isInBackground: boolean): void;
  removePanel(): void;
};

/** While this `localStorage` key exists, the microphone permission is denied. */
export const PERMISSION_DENIED_KEY = "preview.microphoneDenied";

export function isPermissionDenied(): boolean {
  return localStorage.getItem(PERMISSION_DENIED_KEY) !== null;
}

declare global {
  interface Window {
    livePreview: LivePreviewControls;
  }
}
