import type { RecordingStore } from "../devices";
import { createSerialQueue } from "../serialQueue";
import { type AudioChunk, type AudioSource, MAX_CHUNK_MS } from "./audioSource";
import {
  type AudioFrame,
  BYTES_PER_SAMPLE,
  getFrameEnd,
  joinFrames,
  type SampleRange,
  toSamples,
} from "./sampleTime";

const FRAMES_PER_WRITE = 10;

/** One session's audio in a RecordingStore. Each capture gap begins a new part. */
export class DiskRecording implements AudioSource {
  /** A failed write ends the recording, because later audio would land at the wrong offset. */
  hasFailed = false;
  private readonly enqueue = createSerialQueue();
  private pendingFrames: AudioFrame[] = [];
  private partStartSample = 0;
  private endSample = 0;

  constructor(
    private readonly store: RecordingStore,
    private readonly transcriptId: string,
  ) {}

  append(frame: AudioFrame): void {
    if (frame.startSample !== this.endSample) {
      this.flush();
      this.partStartSample = frame.startSample;
    }
    this.endSample = getFrameEnd(frame);
    this.pendingFrames.push(frame);
    if (this.pendingFrames.length >= FRAMES_PER_WRITE) this.flush();
  }

  flush(): void {
    if (this.pendingFrames.length === 0) return;
    const { partStartSample } = this;
    const bytes = joinFrames(this.pendingFrames);
    this.pendingFrames = [];
    void this.enqueue(async () => {
      if (this.hasFailed) return;
      try {
        await this.store.append(this.transcriptId, partStartSample, bytes);
      } catch {
        this.hasFailed = true;
      }
    });
  }

  /** Returns the stored ranges in time order. */
  async listRanges(): Promise<SampleRange[]> {
    this.flush();
    const parts = await this.enqueue(() => this.store.listParts(this.transcriptId));
    return parts
      .map(({ startSample, byteLength }) => ({
        startSample,
        endSample: startSample + Math.floor(byteLength / BYTES_PER_SAMPLE),
      }))
      .sort((a, b) => a.startSample - b.startSample);
  }

  async readFirstChunk(range: SampleRange): Promise<AudioChunk | null> {
    for (const part of await this.listRanges()) {
      const startSample = Math.max(part.startSample, range.startSample);
      const availableEnd = Math.min(part.endSample, range.endSample);
      if (availableEnd <= startSample) continue;

      const endSample = Math.min(availableEnd, startSample + toSamples(MAX_CHUNK_MS));
      const byteOffset = (startSample - part.startSample) * BYTES_PER_SAMPLE;
      const byteLength = (endSample - startSample) * BYTES_PER_SAMPLE;
      const bytes = await this.enqueue(() =>
        this.store.read(this.transcriptId, part.startSample, byteOffset, byteLength),
      );
      return { startSample, endSample, bytes, isLast: endSample === availableEnd };
    }
    return null;
  }

  remove(): Promise<void> {
    this.pendingFrames = [];
    return this.enqueue(() => this.store.remove(this.transcriptId));
  }
}
