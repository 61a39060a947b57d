import { mergeRanges, type SampleRange, toMs, toSamples } from "../audio/sampleTime";
import type { Coverage } from "../sync/backfill";
import type { Edit } from "../sync/journal";
import type { SavedSegment } from "../sync/transcriptGateway";
import { FIRST_WORD_VALUE, WORD_MS } from "./FakeMicrophone";

const PAUSE_SAMPLES = toSamples(600);
const MAX_SEGMENT_SAMPLES = toSamples(15_000);
const SILENCE_COMMIT_SAMPLES = toSamples(2000);

/** The server's record of one session, with the coverage rules of docs/live-protocol.md. */
export class FakeTranscript {
  status: "recording" | "ready" = "recording";
  segments: SavedSegment[] = [];
  edits: Edit[] = [];
  endSample = 0;
  coveredRanges: SampleRange[] = [];

  constructor(public title: string) {}

  get coverage(): Coverage {
    const ends = [0, ...this.coveredRanges.map((range) => range.endSample)];
    const uncoveredRanges = ends.map((startSample, index) => ({
      startSample,
      endSample: this.coveredRanges[index]?.startSample ?? this.endSample,
    }));
    return { endSample: this.endSample, uncoveredRanges: mergeRanges(uncoveredRanges) };
  }

  get words(): string[] {
    return this.segments.flatMap((segment) => segment.text.split(" "));
  }

  overlapsCoverage({ startSample, endSample }: SampleRange): boolean {
    return this.coveredRanges.some(
      (range) => range.startSample < endSample && startSample < range.endSample,
    );
  }

  /** The first commit of a range wins. */
  commit(range: SampleRange, segment: SavedSegment | null): boolean {
    if (this.overlapsCoverage(range)) return false;
    this.coveredRanges = mergeRanges([...this.coveredRanges, range]);
    this.endSample = Math.max(this.endSample, range.endSample);
    if (segment) this.segments = [...this.segments, segment].sort((a, b) => a.startMs - b.startMs);
    return true;
  }
}

/** Reads FakeMicrophone's words. A word that was cut in two comes out as "cut". */
export class FakeRecognizer {
  position = 0;
  private spanStart = 0;
  private words: (SampleRange & { value: number })[] = [];

  constructor(
    private readonly transcript: FakeTranscript,
    private readonly onFinal: (segment: SavedSegment) => void,
  ) {}

  get partial(): Pick<SavedSegment, "text" | "startMs" | "endMs"> | null {
    const [first, last] = [this.words[0], this.words.at(-1)];
    if (!first || !last) return null;
    const texts = this.words.map(({ value, startSample, endSample }) =>
      endSample - startSample === toSamples(WORD_MS) ? `w${value - FIRST_WORD_VALUE}` : "cut",
    );
    return { text: texts.join(" "), startMs: toMs(first.startSample), endMs: toMs(last.endSample) };
  }

  process(startSample: number, pcm: Int16Array): void {
    // Every boundary in these tests is a multiple of 50 ms, so one sample stands for each step.
    const step = toSamples(50);
    for (let index = 0; index < pcm.length; index += step) {
      const endSample = startSample + Math.min(index + step, pcm.length);
      const range = { startSample: startSample + index, endSample };
      if (this.transcript.overlapsCoverage(range)) this.flush();
      else this.processRange(range, pcm[index]!);
    }
  }

  flush(): void {
    const { partial } = this;
    const segment = partial && { ...partial, id: `segment-${partial.startMs}`, speakerKey: "A" };
    const range = { startSample: this.spanStart, endSample: this.position };
    this.spanStart = this.position;
    this.words = [];
    if (this.transcript.commit(range, segment) && segment) this.onFinal(segment);
  }

  private processRange(range: SampleRange, value: number): void {
    if (range.startSample !== this.position) {
      this.flush();
      this.spanStart = range.startSample;
    }
    this.position = range.endSample;
    const last = this.words.at(-1);
    if (value >= FIRST_WORD_VALUE) {
      if (last?.value === value) last.endSample = range.endSample;
      else this.words.push({ ...range, value });
      return;
    }
    const spanLength = this.position - this.spanStart;
    const isComplete = last
      ? this.position - last.endSample >= PAUSE_SAMPLES || spanLength >= MAX_SEGMENT_SAMPLES
      : spanLength >= SILENCE_COMMIT_SAMPLES;
    if (isComplete) this.flush();
  }
}
