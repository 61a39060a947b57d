import type { Microphone, MicrophoneBuffer } from "@sayline/core/live";
import type { AudioStreamBuffer } from "expo-audio";

type Stream = {
  addListener(
    eventName: "audioStreamBuffer",
    listener: (buffer: AudioStreamBuffer) => void,
  ): { remove(): void };
  start(): Promise<void>;
  stop(): void;
  release(): void;
};

export type AudioStreamModule = {
  AudioStream: new (options: typeof STREAM_OPTIONS) => Stream;
};

// iOS can deliver float32 when int16 was requested, so float32 is the only predictable encoding.
const STREAM_OPTIONS = { sampleRate: 16_000, channels: 1, encoding: "float32" } as const;

/** The device may ignore the requested rate and channel count, so each buffer states its own. */
function convertToMono({ data, channels, sampleRate }: AudioStreamBuffer): MicrophoneBuffer {
  const interleaved = new Float32Array(data);
  const samples =
    channels === 1 ? interleaved : interleaved.filter((_, index) => index % channels === 0);
  return { samples, sampleRate };
}

export function createMicrophone(audioModule: AudioStreamModule): Microphone {
  /** Resolves to the function that closes the current stream, or to null if none is open. */
  let pendingClose: Promise<(() => void) | null> = Promise.resolve(null);

  async function openStream(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<() => void> {
    // After a phone call an iOS stream still reports `isStreaming`, so none is ever reused.
    const stream = new audioModule.AudioStream(STREAM_OPTIONS);
    const subscription = stream.addListener("audioStreamBuffer", (buffer) =>
      onBuffer(convertToMono(buffer)),
    );
    const closeStream = (): void => {
      subscription.remove();
      stream.stop();
      stream.release();
    };
    try {
      await stream.start();
    } catch (error) {
      closeStream();
      throw error;
    }
    return closeStream;
  }

  /** The native `stop` does nothing while `start` is pending, so each call waits for the last. */
  async function replaceStream(open: () => Promise<() => void> | null): Promise<void> {
    const replacement = pendingClose.then((closeStream) => {
      closeStream?.();
      return open();
    });
    pendingClose = replacement.catch(() => null);
    await replacement;
  }

  return {
    start: (onBuffer) => replaceStream(() => openStream(onBuffer)),
    stop: () => replaceStream(() => null),
  };
}
