import type { Clock, Microphone, MicrophoneBuffer } from "../devices";
import { createSerialQueue } from "../serialQueue";
import type { AudioTimeline } from "./AudioTimeline";
import { toMs, toSamples } from "./sampleTime";
import { SignalWatchdog } from "./SignalWatchdog";

/** A buffer this late follows a suspension of the process, not a busy thread. */
const MAX_BUFFER_DELAY_MS = 5000;

/** `muted`: a reply is playing. `interrupted`: the app is in the background. */
export type Suspension = "muted" | "interrupted";

/** Runs the microphone, and accounts on the timeline for all time in which it delivers nothing. */
export class AudioCapture {
  private readonly watchdog: SignalWatchdog;
  private readonly enqueue = createSerialQueue();
  private readonly suspensions = new Set<Suspension>();
  private isRunning = false;
  private isRestarting = false;
  /** What fills the time since `accountedAt`; null while buffers arrive continuously. */
  private filler: "silence" | "gap" | null = null;
  /** The clock time that corresponds to the end of the timeline. */
  private accountedAt: number | null = null;

  constructor(
    private readonly microphone: Microphone,
    private readonly clock: Clock,
    private readonly timeline: AudioTimeline,
  ) {
    this.watchdog = new SignalWatchdog(clock);
  }

  get isMuted(): boolean {
    return this.suspensions.has("muted");
  }

  get hasSignal(): boolean {
    return !this.watchdog.isSignalLost && !this.suspensions.has("interrupted");
  }

  get elapsedMs(): number {
    return toMs(this.timeline.endSample) + (this.filler ? this.getUnaccountedMs() : 0);
  }

  async start(): Promise<void> {
    this.isRunning = true;
    await this.enqueue(() => this.microphone.start(this.handleBuffer));
    this.accountedAt ??= this.clock.now();
    this.watchdog.resetTimeouts();
  }

  /** Starts the timeline at once. A microphone that cannot start is a lost signal, and is retried. */
  startWithRetries(): void {
    this.accountedAt = this.clock.now();
    this.watchdog.resetTimeouts();
    this.start().catch(() => {
      this.watchdog.recordStartFailure();
      if (this.isRunning) this.setFiller("gap");
    });
  }

  async stop(): Promise<void> {
    if (!this.isRunning) return;
    this.isRunning = false;
    this.setFiller(null);
    this.timeline.flush();
    await this.applyMicrophoneState();
  }

  /** Resolves once the microphone has been released or restarted. */
  async setSuspended(suspension: Suspension, isSuspended: boolean): Promise<void> {
    if (!this.isRunning || this.suspensions.has(suspension) === isSuspended) return;
    if (isSuspended) this.suspensions.add(suspension);
    else this.suspensions.delete(suspension);

    if (!this.hasSignal) this.setFiller("gap");
    else if (this.isMuted) this.setFiller("silence");
    this.watchdog.resetTimeouts();
    await this.applyMicrophoneState();
  }

  /** Call several times a second. */
  tick(): void {
    if (this.suspensions.size === 0 && this.watchdog.check() && !this.isRestarting) {
      this.setFiller("gap");
      this.isRestarting = true;
      void this.applyMicrophoneState().then(() => (this.isRestarting = false));
    }
    if (this.filler === "silence") this.fillTime(this.getUnaccountedMs());
  }

  private readonly handleBuffer = (buffer: MicrophoneBuffer): void => {
    if (!this.isRunning || this.suspensions.size > 0) return;
    const hasSound = this.microphone.isDigitalSource || buffer.samples.some((value) => value !== 0);
    this.watchdog.recordBuffer(hasSound);
    if (this.watchdog.isSignalLost) return;

    const durationMs = (1000 * buffer.samples.length) / buffer.sampleRate;
    const missedMs = this.getUnaccountedMs() - durationMs;
    if (missedMs > (this.filler ? 0 : MAX_BUFFER_DELAY_MS)) this.fillTime(missedMs);
    this.filler = null;
    this.accountedAt = this.clock.now();
    this.timeline.appendBuffer(buffer);
  };

  private getUnaccountedMs(): number {
    return this.accountedAt === null ? 0 : this.clock.now() - this.accountedAt;
  }

  private setFiller(filler: "silence" | "gap" | null): void {
    if (filler === this.filler) return;
    if (this.filler) this.fillTime(this.getUnaccountedMs());
    this.filler = filler;
    this.timeline.flush();
  }

  private fillTime(durationMs: number): void {
    this.accountedAt = this.clock.now();
    if (this.filler === "silence" && durationMs <= MAX_BUFFER_DELAY_MS) {
      this.timeline.appendSilence(toSamples(durationMs));
    } else {
      this.timeline.appendGap(toSamples(durationMs));
    }
  }

  /** Stops the microphone, then starts it unless capture is suspended or over. */
  private async applyMicrophoneState(): Promise<void> {
    // After a failure no buffers arrive, so the watchdog warns the user and tries again.
    await Promise.allSettled([
      this.enqueue(() => this.microphone.stop()),
      this.enqueue(async () => {
        if (!this.isRunning || this.suspensions.size > 0) return;
        await this.microphone.start(this.handleBuffer);
      }),
    ]);
  }
}
