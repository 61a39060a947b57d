import type { DeviceVoice, DeviceVoices } from "@sayline/core/conversation";
import type { SpeechOptions } from "expo-speech";

import { type AudioModeModule, enableLoudspeakerPlayback } from "./playbackMode";

export type SystemVoice = { identifier: string; name: string; language: string; quality: string };

export type SpeechModule = {
  getAvailableVoicesAsync(): Promise<SystemVoice[]>;
  speak(text: string, options: SpeechOptions): void;
  stop(): Promise<void>;
};

/** Android voices that need a connection, and the iOS novelty and Eloquence voices. */
const EXCLUDED_IDENTIFIER = /-network$|^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

function getQualityRank({ identifier, quality }: SystemVoice): number {
  // expo-speech reports the iOS premium quality as "Default".
  if (identifier.includes(".premium.")) return 2;
  return quality === "Enhanced" ? 1 : 0;
}

function toDeviceVoice(voice: SystemVoice, _index: number, voices: SystemVoice[]): DeviceVoice {
  const { identifier, name, language } = voice;
  // Android has no display names: `name` repeats an identifier such as "en-us-x-iom-local".
  if (name !== identifier) return { id: identifier, name, language };
  const voiceNumber = voices.filter((other) => other.language === language).indexOf(voice) + 1;
  return { id: identifier, name: `Phone voice ${voiceNumber} (${language})`, language };
}

export function createDeviceVoices(speech: SpeechModule, audio: AudioModeModule): DeviceVoices {
  let currentUtterance: AbortController | null = null;

  async function list(): Promise<DeviceVoice[]> {
    return (await speech.getAvailableVoicesAsync())
      .filter((voice) => !EXCLUDED_IDENTIFIER.test(voice.identifier))
      .sort((first, second) => getQualityRank(second) - getQualityRank(first))
      .map(toDeviceVoice);
  }

  return {
    list,

    async speak(text, { voiceId, speed, onStart }) {
      currentUtterance = new AbortController();
      const { signal } = currentUtterance;

      // For an unknown voice iOS calls no callback at all.
      if (!(await list()).some((voice) => voice.id === voiceId)) {
        throw new Error(`No installed voice has voiceId=${voiceId}`);
      }
      await enableLoudspeakerPlayback(audio);
      if (signal.aborted) return;

      await new Promise<void>((resolve, reject) => {
        // An utterance that is stopped before it starts reports nothing.
        signal.addEventListener("abort", () => resolve());
        speech.speak(text, {
          voice: voiceId,
          rate: speed,
          onStart,
          onDone: () => resolve(),
          onStopped: () => resolve(),
          onError: reject,
        });
      });
    },

    stop() {
      currentUtterance?.abort();
      void speech.stop();
    },
  };
}
