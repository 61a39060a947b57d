import type { DeviceVoices, ReplyPlayer } from "@sayline/core/conversation";

import { type AudioMixer, decodeAudio } from "./audioMixer";
import type { PreviewLog } from "./controls";

const UTTERANCE_MS_PER_CHARACTER = 70;

function createCancellableDelay() {
  let cancel = (): void => {};
  return {
    wait: (durationMs: number) =>
      new Promise<void>((resolve) => {
        cancel = resolve;
        setTimeout(resolve, durationMs);
      }),
    cancel: () => cancel(),
  };
}

/** Plays through the computer's loudspeaker and into `mixer`, so an open microphone hears it. */
export function createPreviewPlayer(
  mixer: AudioMixer,
  microphone: { isOpen: boolean },
  log: PreviewLog,
): ReplyPlayer {
  const delay = createCancellableDelay();
  let context: AudioContext | undefined;
  let stopCount = 0;

  return {
    async play(wav) {
      const initialStopCount = stopCount;
      const buffer = await decodeAudio(wav.slice().buffer);
      if (stopCount !== initialStopCount) return;

      context ??= new AudioContext();
      const node = new AudioBufferSourceNode(context, { buffer });
      node.connect(context.destination);
      node.start();
      const removeSource = mixer.addSource(buffer.getChannelData(0));
      const durationMs = buffer.duration * 1000;
      log.playbacks.push({
        startedAtMs: performance.now(),
        durationMs,
        wasMicrophoneOpen: microphone.isOpen,
      });

      await delay.wait(durationMs);
      node.stop();
      removeSource();
    },
    stop() {
      stopCount += 1;
      delay.cancel();
    },
  };
}

/** One silent voice that takes as long as speech would. */
export function createPreviewDeviceVoices(log: PreviewLog): DeviceVoices {
  const delay = createCancellableDelay();
  return {
    list: async () => [{ id: "preview-voice", name: "Preview voice", language: "en-US" }],
    speak(text, { speed, onStart }) {
      log.deviceUtterances.push(text);
      onStart();
      return delay.wait((text.length * UTTERANCE_MS_PER_CHARACTER) / speed);
    },
    stop: delay.cancel,
  };
}
