import type { SampleRange } from "./sampleTime";

/** The server's limit for one backfill request. */
export const MAX_CHUNK_MS = 30_000;

export interface AudioChunk extends SampleRange {
  bytes: Uint8Array;
  /** True when the audio that directly follows is outside the requested range or does not exist. */
  isLast: boolean;
}

/** Audio that is still on the device. */
export interface AudioSource {
  /** Returns the earliest contiguous audio inside `range`, at most MAX_CHUNK_MS of it. */
  readFirstChunk(range: SampleRange): Promise<AudioChunk | null>;
}
