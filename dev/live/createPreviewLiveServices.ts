import { createProcessLocks, systemClock } from "@sayline/core/live";

import type { LiveServices } from "@/services/live/types";

import { AudioMixer, decodeAudio } from "./audioMixer";
import { createControlPanel } from "./controlPanel";
import { isPermissionDenied, type PreviewLog } from "./controls";
import { PreviewMicrophone } from "./previewMicrophone";
import { createPreviewDeviceVoices, createPreviewPlayer } from "./previewSpeech";
import { createPreviewPhraseCache, createPreviewRecordingStore } from "./previewStorage";

/** Returns browser stand-ins, and publishes their controls as `window.livePreview`. */
export function createPreviewLiveServices(): LiveServices {
  const log: PreviewLog = {
    vibrations: [],
    playbacks: [],
    deviceUtterances: [],
    announcements: [],
    copiedTexts: [],
    settingsOpenCount: 0,
    keepAwakeLockCount: 0,
  };
  const mixer = new AudioMixer();
  const backgroundListeners = new Set<(isInBackground: boolean) => void>();
  const isPermissionGranted = async () => !isPermissionDenied();

  async function playAudio(file: ArrayBuffer) {
    const buffer = await decodeAudio(file);
    mixer.addSource(buffer.getChannelData(0));
    return { startedAtMs: performance.now(), durationMs: buffer.duration * 1000 };
  }

  const panel = document.body.appendChild(createControlPanel(mixer, playAudio));
  const microphone = new PreviewMicrophone(mixer, (isOpen) => (panel.hidden = !isOpen));

  window.livePreview = {
    log,
    playAudio,
    setMicrophoneMode: (mode) => (microphone.mode = mode),
    setInBackground: (isInBackground) =>
      backgroundListeners.forEach((listener) => listener(isInBackground)),
    removePanel: () => panel.remove(),
  };

  return {
    sessionDevices: {
      microphone,
      openSocket: (url) => new WebSocket(url),
      recordings: createPreviewRecordingStore(),
      haptics: { vibrate: (kind) => log.vibrations.push(kind) },
      clock: systemClock,
      locks: createProcessLocks(),
    },
    conversationDevices: {
      player: createPreviewPlayer(mixer, microphone, log),
      deviceVoices: createPreviewDeviceVoices(log),
      phraseCache: createPreviewPhraseCache(),
    },
    microphonePermission: {
      isGranted: isPermissionGranted,
      request: isPermissionGranted,
      async openSettings() {
        log.settingsOpenCount += 1;
      },
    },
    backgroundMonitor: {
      subscribe(listener) {
        backgroundListeners.add(listener);
        return () => backgroundListeners.delete(listener);
      },
    },
    keepAwake: {
      acquire() {
        log.keepAwakeLockCount += 1;
        return () => (log.keepAwakeLockCount -= 1);
      },
    },
    async copyText(text) {
      log.copiedTexts.push(text);
      await navigator.clipboard.writeText(text);
    },
    announce: (text) => log.announcements.push(text),
    playPressFeedback: () => {},
  };
}
