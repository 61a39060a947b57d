import type { SpeechOptions } from "expo-speech";

import { createDeviceVoices, type SystemVoice } from "../deviceVoices";

const createVoice = (identifier: string, name = identifier, quality = "Default"): SystemVoice => ({
  identifier,
  name,
  quality,
  language: "en-US",
});

const SAMANTHA = createVoice("com.apple.voice.compact.en-US.Samantha", "Samantha");
const OPTIONS = { voiceId: SAMANTHA.identifier, speed: 1.25, onStart: () => {} };

function setUpVoices(voices = [SAMANTHA], onSpeak = (_options: SpeechOptions): void => {}) {
  const speech = {
    getAvailableVoicesAsync: async () => voices,
    speak: jest.fn((_text: string, options: SpeechOptions) => onSpeak(options)),
    stop: jest.fn(async () => {}),
  };
  const audio = { setAudioModeAsync: jest.fn(async () => {}) };
  return { deviceVoices: createDeviceVoices(speech, audio), speech, audio };
}

async function listNames(voices: SystemVoice[]): Promise<string[]> {
  return (await setUpVoices(voices).deviceVoices.list()).map((voice) => voice.name);
}

test("lists iOS voices best first, without the novelty voices", async () => {
  const names = await listNames([
    createVoice("com.apple.speech.synthesis.voice.Bubbles", "Bubbles"),
    SAMANTHA,
    createVoice("com.apple.voice.enhanced.en-US.Evan", "Evan", "Enhanced"),
    createVoice("com.apple.voice.premium.en-US.Zoe", "Zoe"),
  ]);
  expect(names).toEqual(["Zoe", "Evan", "Samantha"]);
});

test("numbers the Android voices that work offline", async () => {
  const identifiers = ["en-us-x-iom-local", "en-us-x-iom-network", "en-us-x-sfg-local"];
  const names = await listNames(identifiers.map((identifier) => createVoice(identifier)));
  expect(names).toEqual(["Phone voice 1 (en-US)", "Phone voice 2 (en-US)"]);
});

test("speaks with the chosen voice and speed in the playback audio mode", async () => {
  const { deviceVoices, speech, audio } = setUpVoices([SAMANTHA], (options) => options.onDone?.());
  await deviceVoices.speak("Hello", OPTIONS);
  expect(audio.setAudioModeAsync).toHaveBeenCalled();
  expect(speech.speak.mock.calls).toMatchObject([
    ["Hello", { voice: OPTIONS.voiceId, rate: 1.25 }],
  ]);
});

test("rejects a voice that is no longer installed", async () => {
  const { deviceVoices } = setUpVoices([]);
  await expect(deviceVoices.speak("Hello", OPTIONS)).rejects.toThrow("No installed voice");
});

test("rejects when the speech engine fails", async () => {
  const error = new Error("Engine failed");
  const { deviceVoices } = setUpVoices([SAMANTHA], (options) => options.onError?.(error));
  await expect(deviceVoices.speak("Hello", OPTIONS)).rejects.toBe(error);
});

test("resolves on stop even if the engine reports nothing", async () => {
  const { deviceVoices, speech } = setUpVoices([SAMANTHA], () => deviceVoices.stop());
  await deviceVoices.speak("Hello", OPTIONS);
  expect(speech.stop).toHaveBeenCalled();
});
