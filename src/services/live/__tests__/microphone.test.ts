import type { MicrophoneBuffer } from "@sayline/core/live";
import type { AudioStreamBuffer } from "expo-audio";

import { createMicrophone } from "../microphone";

/** Follows AudioStream.swift and AudioStream.kt: `stop` has no effect until `start` has finished. */
function setUpMicrophone({ startError }: { startError?: Error } = {}) {
  const streams: FakeStream[] = [];

  class FakeStream {
    isStreaming = false;
    isReleased = false;
    listener: ((buffer: AudioStreamBuffer) => void) | null = null;

    constructor(readonly options: { encoding: string }) {
      streams.push(this);
    }
    addListener(_eventName: string, listener: (buffer: AudioStreamBuffer) => void) {
      this.listener = listener;
      return { remove: () => (this.listener = null) };
    }
    async start() {
      await new Promise((resolve) => setTimeout(resolve));
      if (startError) throw startError;
      this.isStreaming = true;
    }
    stop() {
      this.isStreaming = false;
    }
    release() {
      this.isReleased = true;
    }
    emitBuffer(samples: number[], sampleRate = 16_000, channels = 1) {
      const data = Float32Array.from(samples).buffer;
      this.listener?.({ data, sampleRate, channels, timestamp: 0 });
    }
  }

  const buffers: MicrophoneBuffer[] = [];
  const microphone = createMicrophone({ AudioStream: FakeStream });
  const start = () => microphone.start((buffer) => buffers.push(buffer));
  return { microphone, start, streams, buffers };
}

test("requests float32 samples", async () => {
  const { start, streams } = setUpMicrophone();
  await start();
  expect(streams[0]?.options.encoding).toBe("float32");
});

test("reports the sample rate of each buffer, not the requested rate", async () => {
  const { start, streams, buffers } = setUpMicrophone();
  await start();
  streams[0]?.emitBuffer([0.5], 48_000);
  expect(buffers).toEqual([{ samples: Float32Array.of(0.5), sampleRate: 48_000 }]);
});

test("keeps the first channel of a stereo buffer", async () => {
  const { start, streams, buffers } = setUpMicrophone();
  await start();
  streams[0]?.emitBuffer([0.5, 1, 0.25, 1], 16_000, 2);
  expect(buffers[0]?.samples).toEqual(Float32Array.of(0.5, 0.25));
});

test("drops a buffer that arrives after stop", async () => {
  const { microphone, start, streams, buffers } = setUpMicrophone();
  await start();
  await microphone.stop();
  streams[0]?.emitBuffer([0.5]);
  expect(buffers).toEqual([]);
});

test("closes the stream when stop is called while start is pending", async () => {
  const { microphone, start, streams } = setUpMicrophone();
  await Promise.all([start(), microphone.stop()]);
  expect(streams).toMatchObject([{ isStreaming: false, isReleased: true }]);
});

test("replaces an interrupted stream that still reports isStreaming", async () => {
  const { start, streams } = setUpMicrophone();
  await start();
  await start();
  expect(streams).toMatchObject([{ isStreaming: false }, { isStreaming: true }]);
});

test("rejects and releases the stream when another app holds the microphone", async () => {
  const startError = new Error("The microphone is held by another app");
  const { microphone, start, streams } = setUpMicrophone({ startError });
  await expect(start()).rejects.toBe(startError);
  await microphone.stop();
  expect(streams).toMatchObject([{ isReleased: true }]);
});
