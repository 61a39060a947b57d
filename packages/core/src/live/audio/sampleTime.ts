/** Session time is the count of 16 kHz samples since Start. */
export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;

export const toSamples = (timeMs: number): number => Math.round((timeMs * SAMPLE_RATE) / 1000);
export const toMs = (sampleCount: number): number => Math.floor((sampleCount * 1000) / SAMPLE_RATE);

export const MAX_SESSION_MS = 4 * 60 * 60 * 1000;
export const MAX_SESSION_SAMPLES = toSamples(MAX_SESSION_MS);

/** Half-open. */
export interface SampleRange {
  startSample: number;
  endSample: number;
}

export interface AudioFrame {
  startSample: number;
  pcm: Int16Array;
}

export const getFrameEnd = (frame: AudioFrame): number => frame.startSample + frame.pcm.length;

/** Returns the PCM of `frames` as little-endian bytes, the byte order of every supported device. */
export function joinFrames(frames: readonly AudioFrame[]): Uint8Array {
  const pcm = new Int16Array(frames.reduce((count, frame) => count + frame.pcm.length, 0));
  let offset = 0;
  for (const frame of frames) {
    pcm.set(frame.pcm, offset);
    offset += frame.pcm.length;
  }
  return new Uint8Array(pcm.buffer);
}

/** Returns the part of `frame` inside `range`, which must overlap it. */
export function sliceFrame(frame: AudioFrame, range: SampleRange): AudioFrame {
  const startSample = Math.max(frame.startSample, range.startSample);
  const pcm = frame.pcm.subarray(
    startSample - frame.startSample,
    range.endSample - frame.startSample,
  );
  return { startSample, pcm };
}

/** Returns the union of `ranges` as sorted ranges that neither overlap nor touch. */
export function mergeRanges(ranges: readonly SampleRange[]): SampleRange[] {
  const merged: SampleRange[] = [];
  for (const range of [...ranges].sort((a, b) => a.startSample - b.startSample)) {
    if (range.endSample <= range.startSample) continue;
    const last = merged.at(-1);
    if (last && range.startSample <= last.endSample) {
      last.endSample = Math.max(last.endSample, range.endSample);
    } else {
      merged.push({ ...range });
    }
  }
  return merged;
}
