import { SAMPLE_RATE } from "./sampleTime";

/** Zero crossings of the sinc on each side of an output sample. */
const ZERO_CROSSING_COUNT = 12;
/** The cutoff as a fraction of the lower Nyquist frequency; the rest is the transition band. */
const CUTOFF_FRACTION = 0.9;
/** Output positions between two input samples are rounded down to this many phases. */
const PHASE_COUNT = 160;

/** Returns Hann-windowed sinc taps with unit gain, for an output `fraction` past an input sample. */
function createKernel(fraction: number, radius: number, cutoff: number): Float32Array {
  const taps = Float32Array.from({ length: 2 * radius }, (_, index) => {
    const distance = index - (radius - 1) - fraction;
    const angle = Math.PI * cutoff * distance;
    const sinc = angle === 0 ? 1 : Math.sin(angle) / angle;
    return sinc * (1 + Math.cos((Math.PI * distance) / radius));
  });
  const gain = taps.reduce((sum, tap) => sum + tap, 0);
  return taps.map((tap) => tap / gain);
}

/** A streaming polyphase resampler to 16 kHz whose low-pass filter prevents aliasing. */
export class Resampler {
  private readonly tapCount: number;
  private readonly kernels: Float32Array[];
  private history: Float32Array;
  /** The next output's position in `history`, in 1/SAMPLE_RATE of a sample so that it never drifts. */
  private position = 0;

  constructor(readonly inputRate: number) {
    const cutoff = CUTOFF_FRACTION * Math.min(1, SAMPLE_RATE / inputRate);
    const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoff);
    this.tapCount = 2 * radius;
    this.kernels = Array.from({ length: PHASE_COUNT }, (_, phase) =>
      createKernel(phase / PHASE_COUNT, radius, cutoff),
    );
    this.history = new Float32Array(radius - 1);
  }

  process(samples: Float32Array): Float32Array {
    if (this.inputRate === SAMPLE_RATE) return samples;

    const input = new Float32Array(this.history.length + samples.length);
    input.set(this.history);
    input.set(samples, this.history.length);

    const { tapCount, inputRate } = this;
    const endPosition = (input.length - tapCount + 1) * SAMPLE_RATE;
    const outputCount = Math.max(0, Math.ceil((endPosition - this.position) / inputRate));
    const output = new Float32Array(outputCount);
    for (let index = 0; index < outputCount; index++) {
      const start = Math.floor(this.position / SAMPLE_RATE);
      const phase = Math.floor(((this.position % SAMPLE_RATE) * PHASE_COUNT) / SAMPLE_RATE);
      const kernel = this.kernels[phase]!;
      let sum = 0;
      for (let tap = 0; tap < tapCount; tap++) sum += input[start + tap]! * kernel[tap]!;
      output[index] = sum;
      this.position += inputRate;
    }

    const consumedCount = Math.floor(this.position / SAMPLE_RATE);
    this.history = input.slice(consumedCount);
    this.position -= consumedCount * SAMPLE_RATE;
    return output;
  }
}
