export const SAMPLE_RATE = 16_000;

/** A real microphone never delivers exact zeros, and the session treats them as a lost signal. */
const NOISE_AMPLITUDE = 0.0002;

type Source = { samples: Float32Array; startSample: number };

export function getCurrentSample(): number {
  return Math.floor((performance.now() * SAMPLE_RATE) / 1000);
}

export function decodeAudio(file: ArrayBuffer): Promise<AudioBuffer> {
  return new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(file);
}

/** The sound around the phone. It follows the clock whether or not the microphone is open. */
export class AudioMixer {
  private readonly sources = new Set<Source>();

  /** Returns a function that ends the sound early. */
  addSource(samples: Float32Array, startSample = getCurrentSample()): () => void {
    const source = { samples, startSample };
    this.sources.add(source);
    return () => this.sources.delete(source);
  }

  readSamples(startSample: number, endSample: number): Float32Array {
    const mix = Float32Array.from(
      { length: endSample - startSample },
      () => (Math.random() * 2 - 1) * NOISE_AMPLITUDE,
    );
    for (const source of this.sources) {
      const offset = startSample - source.startSample;
      mix.forEach((value, index) => (mix[index] = value + (source.samples[offset + index] ?? 0)));
      if (offset + mix.length >= source.samples.length) this.sources.delete(source);
    }
    return mix;
  }
}
