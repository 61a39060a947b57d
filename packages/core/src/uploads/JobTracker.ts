import { type ApiClient, getData, hasErrorCode } from "../api";
import type { Transcript, TranscriptSummary } from "../library";

const PENDING_PAGE_SIZE = 100;

/** `transcript` is null if it was deleted before its job finished. */
type JobListener = (transcriptId: string, transcript: Transcript | null) => void;

/** Follows transcripts from uploading, queued or processing to ready or failed. */
export class JobTracker {
  private readonly watchedIds = new Set<string>();
  private readonly listeners = new Set<JobListener>();

  constructor(private readonly api: ApiClient) {}

  /** Calls `listener` once for each job that ends. Returns a function that unsubscribes it. */
  subscribe(listener: JobListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Watches a job that could finish before any poll has listed it. */
  watchJob(transcriptId: string): void {
    this.watchedIds.add(transcriptId);
  }

  hasPendingJobs(): boolean {
    return this.watchedIds.size > 0;
  }

  /** Returns the pending transcripts, and reports the watched ones that are no longer pending. */
  async pollJobs(signal?: AbortSignal): Promise<TranscriptSummary[]> {
    const params = { query: { pending: true, limit: PENDING_PAGE_SIZE } };
    const { items } = await getData(this.api.http.GET("/transcripts", { params, signal }));
    const pendingIds = items.map(({ id }) => id);
    pendingIds.forEach((id) => this.watchJob(id));
    for (const id of [...this.watchedIds]) {
      if (!pendingIds.includes(id)) await this.checkJob(id, signal);
    }
    return items;
  }

  private async checkJob(id: string, signal?: AbortSignal): Promise<void> {
    try {
      const request = this.api.http.GET("/transcripts/{id}", { params: { path: { id } }, signal });
      const transcript = await getData(request);
      const isFinished = transcript.status === "ready" || transcript.status === "failed";
      if (isFinished && this.watchedIds.delete(id)) {
        this.listeners.forEach((listener) => listener(id, transcript));
      }
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
      if (this.watchedIds.delete(id)) this.listeners.forEach((listener) => listener(id, null));
    }
  }
}
