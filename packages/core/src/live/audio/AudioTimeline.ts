import type { MicrophoneBuffer } from "../devices";
import { Resampler } from "./Resampler";
import { type AudioFrame, MAX_SESSION_SAMPLES, type SampleRange, toSamples } from "./sampleTime";

const FRAME_SAMPLES = toSamples(100);
const INT16_MAX = 32767;

export interface TimelineListener {
  onFrame(frame: AudioFrame): void;
  /** Time for which no audio exists. */
  onGap(range: SampleRange): void;
}

/** Turns device buffers into 100 ms frames at sample offsets, and ends at the session limit. */
export class AudioTimeline {
  private resampler: Resampler | null = null;
  private pcm = new Int16Array(FRAME_SAMPLES);
  private filledCount = 0;
  frameStartSample = 0;

  constructor(private readonly listener: TimelineListener) {}

  get endSample(): number {
    return this.frameStartSample + this.filledCount;
  }

  appendBuffer({ samples, sampleRate }: MicrophoneBuffer): void {
    if (this.resampler?.inputRate !== sampleRate) this.resampler = new Resampler(sampleRate);
    this.appendSamples(this.resampler.process(samples));
  }

  appendSilence(sampleCount: number): void {
    this.appendSamples(new Float32Array(sampleCount));
  }

  appendGap(sampleCount: number): void {
    this.flush();
    const startSample = this.frameStartSample;
    const endSample = Math.min(startSample + sampleCount, MAX_SESSION_SAMPLES);
    if (endSample === startSample) return;
    this.frameStartSample = endSample;
    this.listener.onGap({ startSample, endSample });
  }

  /** Emits the incomplete frame, if any. */
  flush(): void {
    if (this.filledCount === 0) return;
    const pcm = this.pcm.subarray(0, this.filledCount);
    const frame = { startSample: this.frameStartSample, pcm };
    this.frameStartSample += this.filledCount;
    this.pcm = new Int16Array(FRAME_SAMPLES);
    this.filledCount = 0;
    this.listener.onFrame(frame);
  }

  private appendSamples(samples: Float32Array): void {
    const sampleCount = Math.min(samples.length, MAX_SESSION_SAMPLES - this.endSample);
    for (let index = 0; index < sampleCount; index++) {
      const sample = samples[index]!;
      const clippedSample = sample > 1 ? 1 : sample < -1 ? -1 : sample;
      this.pcm[this.filledCount++] = clippedSample * INT16_MAX;
      if (this.filledCount === FRAME_SAMPLES) this.flush();
    }
  }
}
