import { createStore } from "zustand/vanilla";

import { DiskRecording } from "../audio/DiskRecording";
import { SessionAudio } from "../audio/SessionAudio";
import type { LiveDependencies } from "../dependencies";
import { type JournalEntry, JournalRecord, readJournalEntries, readJournalEntry } from "./journal";
import { RetryingTask } from "./RetryingTask";
import { type SyncOutcome, TranscriptSync } from "./TranscriptSync";

interface Claim {
  sync: TranscriptSync;
  releaseLock: () => void;
  /** Set once the session has ended. */
  completion?: RetryingTask;
}

/** Completes every journal entry: sessions that ended here, and those left by a crash. */
export class Reconciler {
  /** The count of ended sessions that have not reached the Library. */
  readonly unsentCount = createStore<number>(() => 0);
  private readonly claims = new Map<string, Claim>();
  private readonly scan: RetryingTask;
  /** False after `releaseAll`, when a claim would hold its lock with a token that no longer works. */
  private isActive = false;

  constructor(
    private readonly dependencies: LiveDependencies,
    private readonly onUnsavedAudio: () => void,
  ) {
    const { devices, getRandom } = dependencies;
    this.scan = new RetryingTask(() => this.claimAbandonedEntries(), devices.clock, getRandom);
  }

  createSync(entry: JournalEntry): TranscriptSync {
    const { devices, storage, gateway } = this.dependencies;
    const recording = entry.saveAudio
      ? new DiskRecording(devices.recordings, entry.transcriptId)
      : null;
    const record = new JournalRecord(storage, entry);
    return new TranscriptSync(record, new SessionAudio(recording), gateway);
  }

  /** Journals a new session, and locks it so that no other tab takes it for a crashed one. */
  async register(sync: TranscriptSync): Promise<void> {
    const releaseLock = await this.tryLock(sync.transcriptId);
    if (releaseLock) this.claims.set(sync.transcriptId, { sync, releaseLock });
    await sync.record.update();
  }

  /** Removes all trace of a session that never reached the server. */
  async removeSession(sync: TranscriptSync): Promise<void> {
    // A failed removal leaves a journal entry, which the next launch completes.
    await sync.removeFromDevice().catch(() => undefined);
    const claim = this.claims.get(sync.transcriptId);
    if (claim) this.release(claim);
  }

  /** Completes a claimed session, with retries. Resolves with the first attempt's outcome. */
  complete(transcriptId: string): Promise<SyncOutcome | "pending"> {
    const claim = this.claims.get(transcriptId);
    if (!claim) return Promise.resolve("pending");
    const { devices, getRandom, onLibraryChange } = this.dependencies;
    return new Promise((resolve) => {
      const attempt = async (): Promise<void> => {
        try {
          resolve(await claim.sync.complete());
        } catch (error) {
          resolve("pending");
          throw error;
        }
        this.release(claim);
        onLibraryChange(transcriptId);
        if (claim.sync.hasUnsavedAudio) this.onUnsavedAudio();
      };
      claim.completion?.cancel();
      claim.completion = new RetryingTask(attempt, devices.clock, getRandom);
      claim.completion.request();
      this.publishUnsentCount();
    });
  }

  /** Call at launch, when the network returns and when the app gains focus. */
  reconcile(): void {
    this.isActive = true;
    for (const claim of this.claims.values()) claim.completion?.request();
    this.scan.request();
  }

  async hasUnsentData(): Promise<boolean> {
    const entries = await readJournalEntries(this.dependencies.storage);
    return entries.some((entry) => !entry.isDiscarded);
  }

  /** Deletes every journal entry and recording. */
  async clear(): Promise<void> {
    const claimedSyncs = [...this.claims.values()].map((claim) => claim.sync);
    this.releaseAll();
    for (const sync of claimedSyncs) await sync.removeFromDevice();
    for (const entry of await readJournalEntries(this.dependencies.storage)) {
      await this.createSync(entry).removeFromDevice();
    }
  }

  /** Stops all retries. The entries stay in the journal for the next launch. */
  releaseAll(): void {
    this.isActive = false;
    for (const claim of this.claims.values()) this.release(claim);
  }

  private publishUnsentCount(): void {
    const unsentClaims = [...this.claims.values()].filter(
      ({ sync, completion }) => completion && !sync.record.entry.isDiscarded,
    );
    this.unsentCount.setState(unsentClaims.length);
  }

  private async claimAbandonedEntries(): Promise<void> {
    const { storage } = this.dependencies;
    for (const { transcriptId } of await readJournalEntries(storage)) {
      const releaseLock = await this.tryLock(transcriptId);
      if (!releaseLock) continue;
      // The previous holder of the lock may have changed or removed the entry.
      const entry = await readJournalEntry(storage, transcriptId).catch((error: unknown) => {
        releaseLock();
        throw error;
      });
      if (!entry || !this.isActive) {
        releaseLock();
        continue;
      }
      this.claims.set(transcriptId, { sync: this.createSync(entry), releaseLock });
      void this.complete(transcriptId);
    }
  }

  private tryLock(transcriptId: string): Promise<(() => void) | null> {
    return this.dependencies.devices.locks.tryAcquire(`live-session.${transcriptId}`);
  }

  private release(claim: Claim): void {
    claim.completion?.cancel();
    if (this.claims.get(claim.sync.transcriptId) !== claim) return;
    this.claims.delete(claim.sync.transcriptId);
    claim.releaseLock();
    this.publishUnsentCount();
  }
}
