import { createStore } from "zustand/vanilla";

import type { Account, DeviceData } from "../account";
import { hasErrorCode, isTransientError } from "../api";
import type { FileSource, PickedFile } from "./files";
import { type JournalEntry, readJournal, removeJournalEntry, writeJournalEntry } from "./journal";
import { FileReadError, openUpload, sendRemainingBytes } from "./transfer";

const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000];

export type LocalUpload = JournalEntry & {
  bytesSent: number;
  /** "waiting" retries by itself; "failed" needs the user. */
  state: "sending" | "waiting" | "failed";
  error: unknown;
};

export type UploadOptions = Pick<JournalEntry, "language" | "expectedSpeakerCount">;

export type UploadListener = {
  /** The server holds the transcript and is waiting for its bytes. */
  onAccepted(transcriptId: string): void;
  /** The upload is complete or cancelled. It stays listed until the promise settles. */
  onEnded(transcriptId: string): Promise<void>;
  onFailed(upload: LocalUpload): void;
};

type Attempt = { abort(): void; completion: Promise<void> };

/** Sends each upload in the journal until the server has it all, across drops and restarts. */
export class UploadManager implements DeviceData {
  readonly store = createStore<{ uploads: LocalUpload[] }>(() => ({ uploads: [] }));
  private readonly attempts = new Map<string, Attempt>();
  /** Null while the manager is stopped. */
  private listener: UploadListener | null = null;
  private unsubscribeFromNetwork?: () => void;

  constructor(
    private readonly account: Pick<Account, "api" | "storage" | "network" | "createId">,
    private readonly fileSource: FileSource,
  ) {}

  async start(listener: UploadListener): Promise<void> {
    this.listener = listener;
    // A request that was sent on the previous network would hang until its timeout.
    this.unsubscribeFromNetwork = this.account.network.subscribe(() => this.resumeUploads());
    (await readJournal(this.account.storage)).forEach((entry) => this.listUpload(entry));
    this.resumeUploads();
  }

  stop(): void {
    this.listener = null;
    this.unsubscribeFromNetwork?.();
    this.attempts.forEach((attempt) => attempt.abort());
  }

  /** Returns the ID of the new transcript once the upload would survive a restart. */
  async addUpload(file: PickedFile, options: UploadOptions): Promise<string> {
    const entry: JournalEntry = {
      ...options,
      transcriptId: this.account.createId(),
      fileName: file.name,
      sizeBytes: file.sizeBytes,
      isRegistered: false,
      isCancelled: false,
    };
    try {
      // The entry comes first, so that no retained file is left with nothing that names it.
      await writeJournalEntry(this.account.storage, entry);
      await file.retain(entry.transcriptId);
    } catch (error) {
      await this.removeUpload(entry.transcriptId);
      throw error;
    }
    this.listUpload(entry);
    this.resumeUpload(entry.transcriptId);
    return entry.transcriptId;
  }

  async cancelUpload(transcriptId: string): Promise<void> {
    const persistence = this.updateEntry(transcriptId, { isCancelled: true });
    this.resumeUpload(transcriptId);
    await persistence;
  }

  /** Replaces the upload's current attempt with a new one. */
  resumeUpload(transcriptId: string, failureCount = 0): void {
    const { listener } = this;
    if (!listener) return;
    const previous = this.attempts.get(transcriptId);
    previous?.abort();
    const controller = new AbortController();
    const { signal } = controller;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    const runAttempt = async (): Promise<void> => {
      await previous?.completion;
      if (signal.aborted) return;
      try {
        await this.sendUpload(transcriptId, listener, signal);
      } catch (error) {
        if (signal.aborted) return;
        const isWaiting = isTransientError(error) && !(error instanceof FileReadError);
        const upload = this.update(transcriptId, {
          state: isWaiting ? "waiting" : "failed",
          error,
        });
        if (isWaiting) {
          const delayMs = RETRY_DELAYS_MS[Math.min(failureCount, RETRY_DELAYS_MS.length - 1)];
          retryTimer = setTimeout(() => this.resumeUpload(transcriptId, failureCount + 1), delayMs);
        } else if (upload && !upload.isCancelled) {
          listener.onFailed(upload);
        }
      }
    };
    const abort = (): void => {
      controller.abort();
      clearTimeout(retryTimer);
    };
    this.attempts.set(transcriptId, { abort, completion: runAttempt() });
  }

  hasUnsentData(): boolean {
    return this.store.getState().uploads.some(({ isCancelled }) => !isCancelled);
  }

  async clear(): Promise<void> {
    this.stop();
    const { uploads } = this.store.getState();
    await Promise.all(uploads.map(({ transcriptId }) => this.removeUpload(transcriptId)));
  }

  private resumeUploads(): void {
    for (const { transcriptId, state } of this.store.getState().uploads) {
      if (state !== "failed") this.resumeUpload(transcriptId);
    }
  }

  private async sendUpload(id: string, listener: UploadListener, signal: AbortSignal) {
    const { api } = this.account;
    const entry = this.store.getState().uploads.find(({ transcriptId }) => transcriptId === id);
    if (!entry) return;
    try {
      if (entry.isCancelled) {
        await this.fileSource.remove(id);
        await api.http.DELETE("/transcripts/{id}", { params: { path: { id } } });
      } else {
        const { status, upload } = await openUpload(api, entry);
        if (!entry.isRegistered) await this.updateEntry(id, { isRegistered: true });
        if (status === "uploading" && upload) {
          const onProgress = (bytesSent: number) =>
            this.update(id, { bytesSent, state: "sending", error: null });
          onProgress(upload.bytesSent);
          listener.onAccepted(id);
          const { fileSource } = this;
          await sendRemainingBytes({
            api,
            fileSource,
            transcriptId: id,
            upload,
            signal,
            onProgress,
          });
        }
      }
    } catch (error) {
      // A transcript that was deleted, or whose upload expired, takes no more bytes.
      if (!hasErrorCode(error, "not_found") && !hasErrorCode(error, "upload_expired")) throw error;
    }
    await listener.onEnded(id);
    if (!signal.aborted) await this.removeUpload(id);
  }

  private listUpload(entry: JournalEntry): void {
    const { uploads } = this.store.getState();
    if (uploads.some(({ transcriptId }) => transcriptId === entry.transcriptId)) return;
    const upload: LocalUpload = { ...entry, bytesSent: 0, state: "sending", error: null };
    this.store.setState({ uploads: [...uploads, upload] });
  }

  private update(id: string, changes: Partial<LocalUpload>): LocalUpload | undefined {
    const uploads = this.store
      .getState()
      .uploads.map((upload) => (upload.transcriptId === id ? { ...upload, ...changes } : upload));
    this.store.setState({ uploads });
    return uploads.find(({ transcriptId }) => transcriptId === id);
  }

  private async updateEntry(id: string, changes: Partial<JournalEntry>): Promise<void> {
    const upload = this.update(id, changes);
    if (upload) await writeJournalEntry(this.account.storage, upload);
  }

  private async removeUpload(id: string): Promise<void> {
    await this.fileSource.remove(id);
    await removeJournalEntry(this.account.storage, id);
    const uploads = this.store.getState().uploads.filter(({ transcriptId }) => transcriptId !== id);
    this.store.setState({ uploads });
  }
}
