import { createSpans, findWords, type TextSpan, type WordMatch } from "./highlights";

const QUIET_MS = 10_000;
const MAX_UNCONFIRMED_COUNT = 100;

export interface AttentionSettings {
  words: readonly string[];
  alertOnSpeechResume: boolean;
}

export interface TimedText {
  text: string;
  startMs: number;
  endMs: number;
}

/** `backfill` is final text for speech that happened earlier. */
export type CaptionOrigin = "partial" | "final" | "backfill";

/** A word that raised an alert from a partial, somewhere in this time range. */
interface Occurrence {
  word: string;
  startMs: number;
  endMs: number;
}

/** Raises one alert for each occurrence of a listed word, and for speech that follows quiet. */
export class AttentionMonitor {
  private unconfirmed: Occurrence[] = [];
  private speechEndMs = 0;

  constructor(
    private readonly getSettings: () => AttentionSettings,
    private readonly onAlert: (label: string) => void,
  ) {}

  /** Returns the highlighted text of `caption`. Pass each final caption only once. */
  inspect(caption: TimedText, origin: CaptionOrigin): TextSpan[] {
    const { words, alertOnSpeechResume } = this.getSettings();
    const matches = findWords(caption.text, words);
    const [newWord] = this.findNewWords(caption, matches, origin);
    const followsQuiet = origin !== "backfill" && caption.startMs - this.speechEndMs >= QUIET_MS;
    this.speechEndMs = Math.max(this.speechEndMs, caption.endMs);

    if (newWord) this.onAlert(`Someone said “${newWord}”`);
    else if (followsQuiet && alertOnSpeechResume) this.onAlert("Someone is speaking");
    return createSpans(caption.text, matches);
  }

  /** Pairs each match with an earlier alert for the same word and time, and returns the rest. */
  private findNewWords(caption: TimedText, matches: WordMatch[], origin: CaptionOrigin): string[] {
    const { startMs, endMs } = caption;
    const unpaired = [...this.unconfirmed];
    const newWords: string[] = [];
    for (const { word } of matches) {
      const index = unpaired.findIndex(
        (earlier) => earlier.word === word && earlier.startMs < endMs && startMs < earlier.endMs,
      );
      if (index === -1) newWords.push(word);
      else unpaired.splice(index, 1);
    }

    if (origin === "partial") {
      const added = newWords.map((word) => ({ word, startMs, endMs }));
      this.unconfirmed = [...this.unconfirmed, ...added].slice(-MAX_UNCONFIRMED_COUNT);
    } else {
      this.unconfirmed = unpaired;
    }
    return newWords;
  }
}
