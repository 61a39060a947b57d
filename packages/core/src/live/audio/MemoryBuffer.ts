import { type AudioChunk, type AudioSource, MAX_CHUNK_MS } from "./audioSource";
import { getMeanSquare } from "./level";
import {
  type AudioFrame,
  getFrameEnd,
  joinFrames,
  type SampleRange,
  sliceFrame,
  toSamples,
} from "./sampleTime";

const CAPACITY_SAMPLES = toSamples(MAX_CHUNK_MS);
const MAX_REPLAY_SAMPLES = toSamples(5000);
const PAUSE_SEARCH_SAMPLES = toSamples(3000);

/** The last 30 s of captured audio, in memory only. */
export class MemoryBuffer implements AudioSource {
  private readonly frames: AudioFrame[] = [];
  private sampleCount = 0;

  append(frame: AudioFrame): void {
    this.frames.push(frame);
    this.sampleCount += frame.pcm.length;
    while (this.sampleCount > CAPACITY_SAMPLES) this.sampleCount -= this.frames.shift()!.pcm.length;
  }

  async readFirstChunk(range: SampleRange): Promise<AudioChunk | null> {
    const frames = this.sliceFrames(range);
    const first = frames[0];
    if (!first) return null;
    const gapIndex = frames.findIndex(
      (frame, index) => index > 0 && frame.startSample !== getFrameEnd(frames[index - 1]!),
    );
    const run = gapIndex === -1 ? frames : frames.slice(0, gapIndex);
    const endSample = getFrameEnd(run.at(-1)!);
    return { startSample: first.startSample, endSample, bytes: joinFrames(run), isLast: true };
  }

  /**
   * Returns the recent frames with which a new connection begins. Earlier audio is backfilled
   * separately, so the first frame starts where no word is cut: at `tailStartSample` if that is
   * recent, otherwise at the quietest moment.
   */
  getReplayFrames(tailStartSample: number): AudioFrame[] {
    const last = this.frames.at(-1);
    if (!last) return [];
    const endSample = getFrameEnd(last);
    if (tailStartSample >= endSample - MAX_REPLAY_SAMPLES) {
      return this.sliceFrames({ startSample: tailStartSample, endSample });
    }
    const searchRange = { startSample: endSample - PAUSE_SEARCH_SAMPLES, endSample };
    const quietest = this.sliceFrames(searchRange).reduce((a, b) =>
      getMeanSquare(b.pcm) < getMeanSquare(a.pcm) ? b : a,
    );
    const startSample = quietest.startSample + Math.floor(quietest.pcm.length / 2);
    return this.sliceFrames({ startSample, endSample });
  }

  private sliceFrames(range: SampleRange): AudioFrame[] {
    return this.frames
      .filter((frame) => frame.startSample < range.endSample)
      .filter((frame) => getFrameEnd(frame) > range.startSample)
      .map((frame) => sliceFrame(frame, range));
  }
}
