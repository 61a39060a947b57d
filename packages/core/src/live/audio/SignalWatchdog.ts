import type { Clock } from "../devices";

const NO_BUFFER_TIMEOUT_MS = 2000;
const ZEROS_TIMEOUT_MS = 3000;
const RESTART_INTERVAL_MS = 4000;
/** After the thread was blocked, one check can run before the buffers that queued meanwhile. */
const MIN_MISSED_CHECK_COUNT = 2;

/** Detects a microphone that stopped or delivers zeros, as it does during a phone call. */
export class SignalWatchdog {
  isSignalLost = false;
  private lastBufferAt = 0;
  private lastSoundAt = 0;
  private nextRestartAt = 0;
  private missedCheckCount = 0;

  constructor(private readonly clock: Clock) {}

  /** Gives a microphone that has just been started the full timeout. */
  resetTimeouts(): void {
    this.lastBufferAt = this.lastSoundAt = this.clock.now();
  }

  recordStartFailure(): void {
    this.isSignalLost = true;
  }

  recordBuffer(hasSound: boolean): void {
    this.lastBufferAt = this.clock.now();
    this.missedCheckCount = 0;
    if (!hasSound) return;
    this.lastSoundAt = this.lastBufferAt;
    this.isSignalLost = false;
  }

  /** Updates `isSignalLost`, and returns true when the microphone is due for a restart. */
  check(): boolean {
    const now = this.clock.now();
    this.missedCheckCount++;
    const hasStopped =
      now - this.lastBufferAt >= NO_BUFFER_TIMEOUT_MS &&
      this.missedCheckCount >= MIN_MISSED_CHECK_COUNT;
    const deliversZeros = this.lastBufferAt - this.lastSoundAt >= ZEROS_TIMEOUT_MS;
    if (!hasStopped && !deliversZeros) return false;

    this.isSignalLost = true;
    if (now < this.nextRestartAt) return false;
    this.nextRestartAt = now + RESTART_INTERVAL_MS;
    return true;
  }
}
