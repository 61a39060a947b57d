import type { AttentionMonitor, CaptionOrigin, TextSpan, TimedText } from "../../attention";
import { getDefaultSpeakerLabel, getSpeakerIndex, TYPED_SPEAKER_KEY } from "../../transcripts";
import type { CaptionRow, CaptionTextRow, PartialCaption } from "../state";
import type { SavedSegment } from "../sync/transcriptGateway";
import { CaptionRows, isTextRow } from "./CaptionRows";
import { GapMarkers } from "./GapMarkers";

const UNCLEAR_LABEL = "Speech was unclear";

type TimedPartial = TimedText & PartialCaption;

const getProvisionalId = (partial: TimedText): string => `provisional-${partial.startMs}`;

/** Everything that a session has captioned, merged by segment ID. */
export class CaptionLog {
  partial: TimedPartial | null = null;
  /** The count of final captions. */
  captionCount = 0;
  private readonly list = new CaptionRows();
  readonly gaps = new GapMarkers(this.list);
  private readonly speakerNames = new Map<string, string>();
  private provisionals: TimedPartial[] = [];

  /** `announce` receives each final caption once, for a screen reader. */
  constructor(
    private readonly attention: AttentionMonitor,
    private readonly announce: (text: string) => void,
  ) {}

  get rows(): readonly CaptionRow[] {
    return this.list.rows;
  }

  getRow(id: string): CaptionRow | undefined {
    return this.list.get(id);
  }

  setPartial({ text, startMs, endMs }: TimedText): void {
    const caption = { text, startMs, endMs };
    this.partial = text ? { ...caption, spans: this.attention.inspect(caption, "partial") } : null;
    if (this.partial) this.removeProvisionals(this.partial);
  }

  /** Keeps the words of the partial on screen after its connection has dropped. */
  retainPartial(): void {
    if (!this.partial) return;
    const { text, spans, startMs } = this.partial;
    const id = getProvisionalId(this.partial);
    this.list.put({ kind: "provisional", id, startMs, text, spans });
    this.provisionals.push(this.partial);
    this.partial = null;
  }

  addFinal(segment: SavedSegment): void {
    if (this.list.get(segment.id)) return;
    this.partial = null;
    this.addSpeech(segment, "final");
  }

  mergeSegments(segments: readonly SavedSegment[]): void {
    for (const segment of segments) {
      if (!this.list.get(segment.id)) this.addSpeech(segment, "backfill");
    }
  }

  addTypedLine(id: string, text: string, startMs: number): void {
    const segment = { id, text, startMs, endMs: startMs, speakerKey: TYPED_SPEAKER_KEY };
    this.putTextRow("typed", segment, [{ text, isHighlighted: false }]);
  }

  addUnclear(startMs: number): void {
    if (this.rows.at(-1)?.kind === "unclear") return;
    this.list.put({ kind: "unclear", id: `unclear-${startMs}`, startMs, label: UNCLEAR_LABEL });
    this.announce(UNCLEAR_LABEL);
  }

  nameSpeaker(speakerKey: string, speakerLabel: string): void {
    this.speakerNames.set(speakerKey, speakerLabel);
    this.list.updateTextRows((row) => row.speakerKey === speakerKey, { speakerLabel });
  }

  setBookmarked(id: string, isBookmarked: boolean): void {
    this.list.updateTextRows((row) => row.id === id, { isBookmarked });
  }

  private addSpeech(segment: SavedSegment, origin: CaptionOrigin): void {
    this.removeProvisionals(segment);
    this.putTextRow("speech", segment, this.attention.inspect(segment, origin));
    this.captionCount++;

    const row = this.list.get(segment.id);
    if (!isTextRow(row)) return;
    const text = row.isTurnStart ? `${row.speakerLabel}: ${row.text}` : row.text;
    this.announce(origin === "backfill" ? `Earlier: ${text}` : text);
  }

  private putTextRow(kind: CaptionTextRow["kind"], segment: SavedSegment, spans: TextSpan[]): void {
    const { id, startMs, text, speakerKey } = segment;
    const speakerLabel = this.speakerNames.get(speakerKey) ?? getDefaultSpeakerLabel(speakerKey);
    const speakerIndex = getSpeakerIndex(speakerKey);
    const speaker = { speakerKey, speakerLabel, speakerIndex, isTurnStart: true };
    this.list.put({ kind, id, startMs, text, spans, ...speaker, isBookmarked: false });
  }

  private removeProvisionals({ startMs, endMs }: TimedText): void {
    this.provisionals = this.provisionals.filter((provisional) => {
      const isReplaced = provisional.startMs < endMs && startMs < provisional.endMs;
      if (isReplaced) this.list.remove(getProvisionalId(provisional));
      return !isReplaced;
    });
  }
}
