import { type AudioFrame, getFrameEnd, toSamples } from "../audio/sampleTime";

/** -35 dBFS on the meter's scale. */
const HIGH_LEVEL = 0.5;
const NOISY_SAMPLES = toSamples(10_000);
/** The weight of a new frame; the average spans about a second, so a brief dip does not count. */
const SMOOTHING = 0.1;

/** Detects a level that stays high for 10 s with no speech recognized. */
export class NoiseDetector {
  private averageLevel = 0;
  private quietSample = 0;
  private endSample = 0;

  get isNoisy(): boolean {
    return this.endSample - this.quietSample >= NOISY_SAMPLES;
  }

  recordFrame(frame: AudioFrame, level: number): void {
    this.averageLevel += SMOOTHING * (level - this.averageLevel);
    const followsGap = frame.startSample !== this.endSample;
    this.endSample = getFrameEnd(frame);
    if (followsGap || this.averageLevel < HIGH_LEVEL) this.reset();
  }

  reset(): void {
    this.quietSample = this.endSample;
  }
}
