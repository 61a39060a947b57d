import { setImmediate } from "node:timers/promises";

import type { Clock } from "../devices";

export class FakeClock implements Clock {
  private timeMs = 0;
  private timers: { dueAt: number; callback: () => void }[] = [];

  now(): number {
    return this.timeMs;
  }

  schedule(delayMs: number, callback: () => void): () => void {
    const timer = { dueAt: this.timeMs + delayMs, callback };
    const index = this.timers.findLastIndex((other) => other.dueAt <= timer.dueAt) + 1;
    this.timers.splice(index, 0, timer);
    return () => {
      this.timers = this.timers.filter((other) => other !== timer);
    };
  }

  sleep(delayMs: number): Promise<void> {
    return new Promise((resolve) => this.schedule(delayMs, resolve));
  }

  /** Runs the timers that fall due in order, and lets promises settle after each. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.timeMs + durationMs;
    await setImmediate();
    while (this.timers[0] && this.timers[0].dueAt <= endMs) {
      const timer = this.timers.shift()!;
      this.timeMs = Math.max(this.timeMs, timer.dueAt);
      timer.callback();
      await setImmediate();
    }
    this.timeMs = endMs;
  }

  /** Lets time pass with no timer running, as when the process is suspended. */
  suspend(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
