import { startSession, type LiveHarness } from "../../live/testing/LiveHarness";
import { addLine } from "../addLine";
import { Conversation } from "../Conversation";
import type { DeviceVoices, PhraseCache, ReplyPlayer } from "../devices";
import { SpeechLibrary, type SpeechRequest } from "../SpeechLibrary";
import { VoiceOutput } from "../VoiceOutput";

export const SERVER_VOICE = { voiceId: null, speed: 1, language: "en" };
export const DEVICE_VOICE = { ...SERVER_VOICE, voiceId: "device:amy" };
export const REPLY_MS = 2000;

/** Returns REPLY_MS of silent 16 kHz WAV with only the byte rate of its header filled in. */
function createWav(): Uint8Array {
  const wav = new Uint8Array(REPLY_MS * 32);
  new DataView(wav.buffer).setUint32(28, 32_000, true);
  return wav;
}

function createMemoryPhraseCache(): PhraseCache & { entries: Map<string, Uint8Array> } {
  const entries = new Map<string, Uint8Array>();
  return {
    entries,
    read: async (key) => entries.get(key) ?? null,
    write: async (key, wav) => void entries.set(key, wav),
    async retain(keys) {
      for (const key of entries.keys()) if (!keys.includes(key)) entries.delete(key);
    },
  };
}

export function createConversation(live: LiveHarness) {
  const { clock, microphone, actions } = live;
  /** One entry for each sound, telling whether the microphone was capturing when it began. */
  const sounds: { wasCapturing: boolean }[] = [];
  let endSound = (): void => undefined;
  function playSound(): Promise<void> {
    sounds.push({ wasCapturing: microphone.isCapturing });
    return new Promise((resolve) => {
      endSound = resolve;
      clock.schedule(REPLY_MS, resolve);
    });
  }

  const player = { play: jest.fn(playSound), stop: () => endSound() } satisfies ReplyPlayer;
  const speakOnDevice: DeviceVoices["speak"] = (_, { onStart }) => {
    onStart();
    return playSound();
  };
  const deviceVoices = { list: async () => [], speak: jest.fn(speakOnDevice), stop: player.stop };
  const synthesize = jest.fn(async (_: SpeechRequest) => createWav());
  const cache = createMemoryPhraseCache();
  const library = new SpeechLibrary(synthesize, cache);
  const output = new VoiceOutput({ player, deviceVoices }, library, clock, actions.setMuted);
  const conversation = new Conversation(output, (text) => addLine(actions, text, false));

  return {
    ...{ live, clock, conversation, library, cache, player, deviceVoices, synthesize, sounds },
    getState: () => conversation.store.getState(),
    delaySynthesis(delayMs: number) {
      synthesize.mockImplementation(() => clock.sleep(delayMs).then(createWav));
    },
    async speak(text: string, waitMs: number, voice: Omit<SpeechRequest, "text"> = SERVER_VOICE) {
      void conversation.speak(text, voice);
      await clock.advance(waitMs);
    },
  };
}

export async function startConversation() {
  return createConversation(await startSession());
}
