import { SAMPLE_RATE, toSamples } from "../audio/sampleTime";
import type { Microphone, MicrophoneBuffer } from "../devices";
import type { FakeClock } from "./FakeClock";

const BUFFER_MS = 100;
const ROOM_VALUE = 2;
const NOISE_VALUE = 900;

/** A word is a run of this length whose samples all equal FIRST_WORD_VALUE plus its number. */
export const WORD_MS = 300;
export const FIRST_WORD_VALUE = 1000;
const WORD_GAP_MS = 100;
const SENTENCE_GAP_MS = 1000;

/** A room in which numbered words are spoken, whether or not anything is capturing them. */
export class FakeMicrophone implements Microphone {
  /** `zeros` and `stalled` are what Android and iOS do during a phone call. */
  mode: "working" | "noisy" | "zeros" | "stalled" | "unavailable" = "working";
  startCount = 0;
  /** Everything that has been said or queued: "w0", "w1"… */
  readonly spokenWords: string[] = [];
  private readonly queuedValues: number[] = [];
  private onBuffer: ((buffer: MicrophoneBuffer) => void) | null = null;

  constructor(private readonly clock: FakeClock) {
    clock.schedule(BUFFER_MS, () => this.deliverBuffer());
  }

  get isCapturing(): boolean {
    return this.onBuffer !== null;
  }

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    this.startCount++;
    if (this.mode === "unavailable") throw new Error("The fake microphone is unavailable.");
    this.onBuffer = onBuffer;
  }

  async stop(): Promise<void> {
    this.onBuffer = null;
  }

  /** Queues a sentence and the pause after it. Returns their duration in milliseconds. */
  say(wordCount: number): number {
    for (let index = 0; index < wordCount; index++) {
      this.queueValue(FIRST_WORD_VALUE + this.spokenWords.length, WORD_MS);
      this.queueValue(ROOM_VALUE, WORD_GAP_MS);
      this.spokenWords.push(`w${this.spokenWords.length}`);
    }
    this.queueValue(ROOM_VALUE, SENTENCE_GAP_MS);
    return wordCount * (WORD_MS + WORD_GAP_MS) + SENTENCE_GAP_MS;
  }

  private queueValue(value: number, durationMs: number): void {
    this.queuedValues.push(...Array<number>(durationMs / BUFFER_MS).fill(value));
  }

  private deliverBuffer(): void {
    this.clock.schedule(BUFFER_MS, () => this.deliverBuffer());
    const value = this.queuedValues.shift() ?? (this.mode === "noisy" ? NOISE_VALUE : ROOM_VALUE);
    if (this.mode === "stalled") return;
    // The half step keeps `value` intact through the conversion to 16 bits.
    const sample = this.mode === "zeros" ? 0 : (value + 0.5) / 32767;
    const samples = new Float32Array(toSamples(BUFFER_MS)).fill(sample);
    this.onBuffer?.({ samples, sampleRate: SAMPLE_RATE });
  }
}
