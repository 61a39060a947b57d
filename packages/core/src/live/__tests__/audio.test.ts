import { AudioTimeline } from "../audio/AudioTimeline";
import { Resampler } from "../audio/Resampler";
import type { AudioFrame } from "../audio/sampleTime";
import { encodeFrame } from "../connection/protocol";

const INPUT_RATES = [8000, 22_050, 44_100, 48_000, 96_000];

function createTone(frequency: number, sampleRate: number): Float32Array {
  const step = (2 * Math.PI * frequency) / sampleRate;
  return Float32Array.from({ length: sampleRate / 2 }, (_, index) => Math.sin(step * index));
}

/** Skips the start, where the filter still sees the silence before the signal. */
function getPeak(samples: Float32Array): number {
  return samples.subarray(100).reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

describe("Resampler", () => {
  it.each(INPUT_RATES)("reproduces a 1 kHz tone from %i Hz in phase", (inputRate) => {
    const output = new Resampler(inputRate).process(createTone(1000, inputRate));
    const expected = createTone(1000, 16_000);
    expect(output.length).toBeGreaterThan(expected.length - 32);
    expect(getPeak(output.map((sample, index) => sample - expected[index]!))).toBeLessThan(0.01);
  });

  it.each([44_100, 48_000])("attenuates 9 kHz from %i Hz by 50 dB, not aliasing it", (rate) => {
    expect(getPeak(new Resampler(rate).process(createTone(9000, rate)))).toBeLessThan(0.0032);
  });

  it("gives the same output for any buffer size", () => {
    const input = createTone(440, 44_100);
    const resampler = new Resampler(44_100);
    const output: number[] = [];
    for (let start = 0; start < input.length; start += 37) {
      output.push(...resampler.process(input.subarray(start, start + 37)));
    }
    expect(output).toEqual([...new Resampler(44_100).process(input)]);
  });
});

describe("AudioTimeline", () => {
  function createTimeline() {
    const frames: AudioFrame[] = [];
    const timeline = new AudioTimeline({ onFrame: (frame) => frames.push(frame), onGap() {} });
    return { timeline, frames };
  }

  it("cuts buffers of any rate into contiguous 100 ms frames", () => {
    const { timeline, frames } = createTimeline();
    timeline.appendBuffer({ samples: new Float32Array(7200), sampleRate: 48_000 });
    timeline.appendBuffer({ samples: new Float32Array(3200), sampleRate: 16_000 });
    expect(frames.map((frame) => frame.startSample)).toEqual([0, 1600, 3200]);
  });

  it("clips loud samples instead of wrapping them", () => {
    const { timeline, frames } = createTimeline();
    timeline.appendBuffer({ samples: Float32Array.of(1.5, -1.5), sampleRate: 16_000 });
    timeline.flush();
    expect([...frames[0]!.pcm]).toEqual([32767, -32767]);
  });
});

it("encodes a frame as a little-endian offset and PCM", () => {
  const bytes = new Uint8Array(encodeFrame({ startSample: 0x010203, pcm: Int16Array.of(1, -2) }));
  expect([...bytes]).toEqual([3, 2, 1, 0, 1, 0, 0xfe, 0xff]);
});
