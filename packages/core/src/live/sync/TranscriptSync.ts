import { ApiError, hasErrorCode, isTransientError } from "../../api";
import type { SampleRange } from "../audio/sampleTime";
import type { SessionAudio } from "../audio/SessionAudio";
import { createSerialQueue } from "../serialQueue";
import { backfillRange, getMissingRanges } from "./backfill";
import type { Edit, JournalRecord } from "./journal";
import type { SavedSegment, TranscriptGateway } from "./transcriptGateway";

/** `deleted`: the transcript was discarded here or deleted on another device. */
export type SyncOutcome = "saved" | "deleted";

interface BackfillOptions {
  onSegments?: (segments: SavedSegment[]) => void;
  signal?: AbortSignal;
}

/** `unexpected_response` comes from a proxy, so it says nothing about the request itself. */
function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || isTransientError(error)) return false;
  return error.status !== 401 && error.code !== "unexpected_response";
}

/** Brings the server up to date with one session. Every step is idempotent and may be retried. */
export class TranscriptSync {
  /** The server captioned backfilled audio but had no room to store it. */
  hasUnsavedAudio = false;
  // Two queues, so that a typed line never waits behind a long backfill.
  private readonly enqueueEdit = createSerialQueue();
  private readonly enqueueAudio = createSerialQueue();

  constructor(
    readonly record: JournalRecord,
    readonly audio: SessionAudio,
    private readonly gateway: TranscriptGateway,
  ) {}

  get transcriptId(): string {
    return this.record.entry.transcriptId;
  }

  createTranscript(): Promise<void> {
    return this.enqueueEdit(async () => {
      if (this.record.entry.isCreated || this.record.entry.isDiscarded) return;
      await this.gateway.create(this.record.entry);
      await this.record.update({ isCreated: true });
    });
  }

  addEdit(edit: Edit): void {
    void this.record.update({ edits: [...this.record.entry.edits, edit] });
  }

  async sendEdits(): Promise<void> {
    await this.createTranscript();
    await this.enqueueEdit(async () => {
      for (const edit of this.record.entry.edits) {
        await this.gateway.applyEdit(this.transcriptId, edit).catch((error: unknown) => {
          // An edit whose target is gone can never succeed, and must not block later ones.
          if (!isRefusal(error)) throw error;
        });
        await this.record.update({ edits: this.record.entry.edits.slice(1) });
      }
    });
  }

  /** Sends the uncovered audio before `endSample`, and returns the ranges for which none exists. */
  backfill(
    endSample: number,
    { onSegments, signal }: BackfillOptions = {},
  ): Promise<SampleRange[]> {
    const fetchMissingRanges = async (): Promise<SampleRange[]> => {
      const transcript = await this.gateway.get(this.transcriptId, signal);
      onSegments?.(transcript.segments);
      return getMissingRanges(transcript, endSample);
    };
    return this.enqueueAudio(async () => {
      const missingRanges = await fetchMissingRanges();
      for (const range of missingRanges) {
        await backfillRange(range, this.audio, async (chunk) => {
          const result = await this.gateway.backfill(this.transcriptId, chunk, signal);
          onSegments?.(result.segments);
          if (this.record.entry.saveAudio && !result.isSavingAudio) this.hasUnsavedAudio = true;
          return result.uncoveredRanges;
        });
      }
      const lostRanges = missingRanges.length > 0 ? await fetchMissingRanges() : [];
      for (const range of lostRanges) {
        // A chunk can lose a race with a closing connection. Throwing keeps its audio for a retry.
        if (await this.audio.readFirstChunk(range)) {
          throw new Error(`Audio is still uncovered at startSample=${range.startSample}.`);
        }
      }
      return lostRanges;
    });
  }

  /** Finishes or deletes the transcript of a session that has ended, then removes it from the device. */
  async complete(): Promise<SyncOutcome> {
    const outcome = await this.completeOnServer();
    await this.removeFromDevice();
    return outcome;
  }

  async removeFromDevice(): Promise<void> {
    // The audio goes first: only the journal knows that it exists.
    await this.audio.recording?.remove();
    await this.record.remove();
  }

  private async completeOnServer(): Promise<SyncOutcome> {
    try {
      if (this.record.entry.isDiscarded) {
        await this.audio.recording?.remove();
        await this.enqueueEdit(() => this.gateway.remove(this.transcriptId));
        return "deleted";
      }
      await this.sendEdits();
      const endSample = this.record.entry.endSample ?? (await this.getRecordedEnd());
      await this.backfill(endSample);
      await this.gateway.finish(this.transcriptId, this.record.entry.title, endSample);
      return "saved";
    } catch (error) {
      if (hasErrorCode(error, "not_found")) return "deleted";
      throw error;
    }
  }

  private async getRecordedEnd(): Promise<number> {
    const ranges = await this.audio.recording?.listRanges();
    return ranges?.at(-1)?.endSample ?? 0;
  }
}
