import type { Schemas } from "../api";
import type { DeviceVoice } from "./devices";
import type { Voice } from "./state";

const MAX_VOICE_COUNT = 6;
/** Slots kept for the phone's voices, which are the ones that work offline. */
const RESERVED_DEVICE_VOICE_COUNT = 2;
const DEVICE_ID_PREFIX = "device:";

/** Returns the platform's own ID if `voiceId` names a device voice. */
export function getDeviceVoiceId(voiceId: string | null): string | null {
  return voiceId?.startsWith(DEVICE_ID_PREFIX) ? voiceId.slice(DEVICE_ID_PREFIX.length) : null;
}

/** Lists the server's voices and then the phone's voices for `language`. The first is the default. */
export function mergeVoices(
  serverVoices: readonly Pick<Schemas["Voice"], "id" | "label">[],
  deviceVoices: readonly DeviceVoice[],
  language: string,
): Voice[] {
  const fromDevice = deviceVoices
    .filter((voice) => voice.language.toLowerCase().split(/[-_]/)[0] === language)
    .map(({ id, name }): Voice => {
      const detail = "On this phone, works offline";
      return { id: DEVICE_ID_PREFIX + id, label: name, detail, origin: "device" };
    });
  const fromServer = serverVoices
    .slice(0, MAX_VOICE_COUNT - Math.min(fromDevice.length, RESERVED_DEVICE_VOICE_COUNT))
    .map(({ id, label }): Voice => ({ id, label, detail: "From the server", origin: "server" }));
  return [...fromServer, ...fromDevice].slice(0, MAX_VOICE_COUNT);
}

/**
 * Returns the ID of the voice to speak with; null is the server's default. `isServerListKnown` is
 * false while the server's list has not loaded, when a server voice must keep its cached phrases.
 */
export function chooseVoiceId(
  voices: readonly Voice[],
  storedVoiceId: string | null,
  isServerListKnown: boolean,
): string | null {
  if (voices.some((voice) => voice.id === storedVoiceId)) return storedVoiceId;
  if (!isServerListKnown) return getDeviceVoiceId(storedVoiceId) ? null : storedVoiceId;
  const [defaultVoice] = voices;
  return defaultVoice?.origin === "device" ? defaultVoice.id : null;
}
