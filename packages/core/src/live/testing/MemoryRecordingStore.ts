import type { RecordingStore } from "../devices";

export class MemoryRecordingStore implements RecordingStore {
  isFull = false;
  readonly recordings = new Map<string, Map<number, Uint8Array[]>>();

  async append(transcriptId: string, partStartSample: number, bytes: Uint8Array) {
    if (this.isFull) throw new Error("The fake disk is full.");
    const parts = this.recordings.get(transcriptId) ?? new Map<number, Uint8Array[]>();
    parts.set(partStartSample, [...(parts.get(partStartSample) ?? []), bytes]);
    this.recordings.set(transcriptId, parts);
  }

  async listParts(transcriptId: string) {
    return [...(this.recordings.get(transcriptId) ?? [])].map(([startSample, blocks]) => ({
      startSample,
      byteLength: blocks.reduce((sum, block) => sum + block.byteLength, 0),
    }));
  }

  async read(transcriptId: string, partStartSample: number, offset: number, byteLength: number) {
    const bytes = Buffer.concat(this.recordings.get(transcriptId)?.get(partStartSample) ?? []);
    return new Uint8Array(bytes.subarray(offset, offset + byteLength));
  }

  async remove(transcriptId: string) {
    this.recordings.delete(transcriptId);
  }
}
