import { createProcessLocks, systemClock } from "@sayline/core/live";
import * as Audio from "expo-audio";
import * as Clipboard from "expo-clipboard";
import * as FileSystem from "expo-file-system";
import * as Haptics from "expo-haptics";
import * as KeepAwake from "expo-keep-awake";
import * as Speech from "expo-speech";
import { AccessibilityInfo, AppState, Linking, Vibration } from "react-native";

import { createBackgroundMonitor } from "./backgroundMonitor";
import { createDeviceVoices } from "./deviceVoices";
import { createHaptics } from "./haptics";
import { createKeepAwake } from "./keepAwake";
import { createMicrophone } from "./microphone";
import { createMicrophonePermission } from "./microphonePermission";
import { createPhraseCache } from "./phraseCache";
import { createRecordingStore } from "./recordingStore";
import { createReplyPlayer } from "./replyPlayer";
import type { LiveServices } from "./types";

export function createLiveServices(): LiveServices {
  return {
    sessionDevices: {
      microphone: createMicrophone(Audio.AudioModule),
      openSocket: (url) => new WebSocket(url),
      recordings: createRecordingStore(FileSystem),
      haptics: createHaptics(Vibration),
      clock: systemClock,
      locks: createProcessLocks(),
    },
    conversationDevices: {
      player: createReplyPlayer(Audio, FileSystem),
      deviceVoices: createDeviceVoices(Speech, Audio),
      phraseCache: createPhraseCache(FileSystem),
    },
    microphonePermission: createMicrophonePermission(Audio, Linking),
    backgroundMonitor: createBackgroundMonitor(AppState),
    keepAwake: createKeepAwake(KeepAwake),
    copyText: (text) => Clipboard.setStringAsync(text),
    announce: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    playPressFeedback: () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  };
}
