import type { Schemas } from "../../api";
import type { AudioChunk, AudioSource } from "../audio/audioSource";
import { mergeRanges, type SampleRange } from "../audio/sampleTime";

export type Coverage = Pick<Schemas["BackfillResult"], "endSample" | "uncoveredRanges">;

/** Sends a chunk and returns the ranges that are uncovered afterwards. */
export type SendChunk = (chunk: AudioChunk) => Promise<SampleRange[]>;

/** Returns the ranges before `endSample` that have no captions, including any the server never saw. */
export function getMissingRanges(coverage: Coverage, endSample: number): SampleRange[] {
  const unseenRange = { startSample: coverage.endSample, endSample };
  return mergeRanges(
    [...coverage.uncoveredRanges, unseenRange].map((range) => ({
      startSample: range.startSample,
      endSample: Math.min(range.endSample, endSample),
    })),
  );
}

/** Returns the offset from which everything is uncovered. */
export function getUncoveredTailStart({ uncoveredRanges, endSample }: Coverage): number {
  const lastRange = uncoveredRanges.at(-1);
  return lastRange?.endSample === endSample ? lastRange.startSample : endSample;
}

/** Sends all of `range` that `audio` holds, in time order. */
export async function backfillRange(
  range: SampleRange,
  audio: AudioSource,
  sendChunk: SendChunk,
): Promise<void> {
  let startSample = range.startSample;
  while (startSample < range.endSample) {
    const chunk = await audio.readFirstChunk({ startSample, endSample: range.endSample });
    if (!chunk) return;
    const uncoveredRanges = await sendChunk(chunk);
    startSample = chunk.endSample;
    if (chunk.isLast) continue;

    // Speech that ran off the end of the chunk stays uncovered and opens the next chunk.
    const openSpeech = uncoveredRanges.find(
      (uncovered) =>
        uncovered.startSample < chunk.endSample && uncovered.endSample >= chunk.endSample,
    );
    if (!openSpeech) continue;
    if (openSpeech.startSample > chunk.startSample) startSample = openSpeech.startSample;
    else await sendChunk({ ...chunk, isLast: true });
  }
}
