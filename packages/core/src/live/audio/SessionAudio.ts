import type { AudioChunk, AudioSource } from "./audioSource";
import type { DiskRecording } from "./DiskRecording";
import { MemoryBuffer } from "./MemoryBuffer";
import type { AudioFrame, SampleRange } from "./sampleTime";

/** A session's audio on the device: the last 30 s in memory, and all of it on disk with consent. */
export class SessionAudio implements AudioSource {
  readonly memory = new MemoryBuffer();

  /** `recording` is null when Save audio is off. */
  constructor(readonly recording: DiskRecording | null) {}

  append(frame: AudioFrame): void {
    this.memory.append(frame);
    this.recording?.append(frame);
  }

  async readFirstChunk(range: SampleRange): Promise<AudioChunk | null> {
    const recordedChunk = this.recording && (await this.recording.readFirstChunk(range));
    return recordedChunk ?? this.memory.readFirstChunk(range);
  }
}
