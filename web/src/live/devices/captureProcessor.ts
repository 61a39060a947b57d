// Runs on the audio thread, which a browser does not throttle in a background tab.

declare class AudioWorkletProcessor {
  readonly port: MessagePort;
}
declare function registerProcessor(name: string, processor: new () => AudioWorkletProcessor): void;

/** About 43 ms at 48 kHz. */
const BUFFER_SAMPLES = 2048;

class CaptureProcessor extends AudioWorkletProcessor {
  private readonly buffer = new Float32Array(BUFFER_SAMPLES);
  private filledCount = 0;
  private isActive = true;

  constructor() {
    super();
    this.port.onmessage = () => (this.isActive = false);
  }

  process(inputs: Float32Array[][]): boolean {
    // The input has no channel while no source is connected.
    for (const sample of inputs[0]?.[0] ?? []) {
      this.buffer[this.filledCount++] = sample;
      if (this.filledCount === BUFFER_SAMPLES) {
        this.port.postMessage(this.buffer);
        this.filledCount = 0;
      }
    }
    return this.isActive;
  }
}

registerProcessor("capture", CaptureProcessor);

export {};
