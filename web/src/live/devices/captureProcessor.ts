// Runs on the audio thread, which a browser does not throttle in a background tab.

import { type CaptureMessage, INPUT_INDEXES } from "./captureMessage";

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: new () => AudioWorkletProcessor): void;

/** About 43 ms at 48 kHz. */
const BUFFER_SAMPLES = 2048;

class CaptureProcessor extends AudioWorkletProcessor {
  private readonly buffer = new Float32Array(BUFFER_SAMPLES);
  private filledCount = 0;
  private hasMicrophoneSound = false;
  private isActive = true;

  constructor() {
    super();
    this.port.onmessage = () => (this.isActive = false);
  }

  process(inputs: Float32Array[][]): boolean {
    // An input has no channel while no source is connected.
    const microphone = inputs[INPUT_INDEXES.microphone]?.[0];
    const tab = inputs[INPUT_INDEXES.tab]?.[0];
    const sampleCount = (microphone ?? tab)?.length ?? 0;
    for (let index = 0; index < sampleCount; index++) {
      const microphoneSample = microphone?.[index] ?? 0;
      this.hasMicrophoneSound ||= microphoneSample !== 0;
      this.buffer[this.filledCount++] = microphoneSample + (tab?.[index] ?? 0);
      if (this.filledCount === BUFFER_SAMPLES) this.postBuffer();
    }
    return this.isActive;
  }

  private postBuffer(): void {
    const { buffer: samples, hasMicrophoneSound } = this;
    this.port.postMessage({ samples, hasMicrophoneSound } satisfies CaptureMessage);
    this.filledCount = 0;
    this.hasMicrophoneSound = false;
  }
}

registerProcessor("capture", CaptureProcessor);
