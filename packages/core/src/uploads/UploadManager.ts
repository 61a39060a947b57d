import type { Account, DeviceData } from "../account";
import { isTransientError } from "../api";
import type { FileSource, PickedFile } from "./files";
import { type JournalEntry, readJournal, writeJournalEntry } from "./journal";
import { FileReadError, hasUploadEnded, openUpload, sendRemainingBytes } from "./transfer";
import { type LocalUpload, UploadList } from "./UploadList";

const RETRY_DELAYS_MS = [1000, 2000, 5000, 10_000];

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
  readonly list: UploadList;
  private readonly attempts = new Map<string, Attempt>();
  /** Null while the manager is stopped. */
  private listener: UploadListener | null = null;
  private unsubscribeFromNetwork?: () => void;

  constructor(
    private readonly account: Pick<Account, "api" | "storage" | "network" | "createId">,
    private readonly fileSource: FileSource,
  ) {
    this.list = new UploadList(account.storage, fileSource);
  }

  async start(listener: UploadListener): Promise<void> {
    this.listener = listener;
    // A request that was sent on the previous network would hang until its timeout.
    this.unsubscribeFromNetwork = this.account.network.subscribe(() => this.resumeUploads());
    (await readJournal(this.account.storage)).forEach((entry) => this.list.addEntry(entry));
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
      await this.list.removeUpload(entry.transcriptId);
      throw error;
    }
    this.list.addEntry(entry);
    this.resumeUpload(entry.transcriptId);
    return entry.transcriptId;
  }

  async cancelUpload(transcriptId: string): Promise<void> {
    const persistence = this.list.updateEntry(transcriptId, { isCancelled: true });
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
        const upload = this.list.updateUpload(transcriptId, {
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

  // Both read the journal, which also holds the uploads that another tab has begun.
  async hasUnsentData(): Promise<boolean> {
    return (await readJournal(this.account.storage)).some(({ isCancelled }) => !isCancelled);
  }

  async clear(): Promise<void> {
    this.stop();
    const entries = await readJournal(this.account.storage);
    await Promise.all(entries.map(({ transcriptId }) => this.list.removeUpload(transcriptId)));
  }

  private resumeUploads(): void {
    for (const { transcriptId, state } of this.list.getUploads()) {
      if (state !== "failed") this.resumeUpload(transcriptId);
    }
  }

  private async sendUpload(id: string, listener: UploadListener, signal: AbortSignal) {
    const { api } = this.account;
    const entry = this.list.getUpload(id);
    if (!entry) return;
    try {
      if (entry.isCancelled) {
        await this.fileSource.remove(id);
        await api.http.DELETE("/transcripts/{id}", { params: { path: { id } } });
      } else {
        const { status, upload } = await openUpload(api, entry);
        if (!entry.isRegistered) await this.list.updateEntry(id, { isRegistered: true });
        if (status === "uploading" && upload) {
          const onProgress = (bytesSent: number) =>
            this.list.updateUpload(id, { bytesSent, state: "sending", error: null });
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
      if (!(await hasUploadEnded(api, id, error))) throw error;
    }
    await listener.onEnded(id);
    if (!signal.aborted) await this.list.removeUpload(id);
  }
}
