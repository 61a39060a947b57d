import { getBackoffMs } from "../backoff";
import type { Clock } from "../devices";

const MAX_RETRY_DELAY_MS = 10_000;

/** Runs an idempotent task until it succeeds, never twice at once. */
export class RetryingTask {
  private isRunning = false;
  private isRequested = false;
  private isCancelled = false;
  private failureCount = 0;
  private cancelRetry: (() => void) | null = null;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly clock: Clock,
    private readonly getRandom: () => number,
  ) {}

  /** Runs the task now, or once more after the run in progress. */
  request(): void {
    this.isRequested = true;
    if (!this.isRunning) void this.run();
  }

  cancel(): void {
    this.isCancelled = true;
    this.cancelRetry?.();
  }

  private async run(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested && !this.isCancelled) {
      this.isRequested = false;
      this.cancelRetry?.();
      try {
        await this.task();
        this.failureCount = 0;
      } catch {
        this.scheduleRetry();
      }
    }
    this.isRunning = false;
  }

  private scheduleRetry(): void {
    if (this.isCancelled) return;
    const delayMs = getBackoffMs(++this.failureCount, MAX_RETRY_DELAY_MS, this.getRandom());
    this.cancelRetry = this.clock.schedule(delayMs, () => this.request());
  }
}
