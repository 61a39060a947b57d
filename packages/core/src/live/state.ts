import type { TextSpan } from "../attention";

export type LiveSource = "live" | "conversation";

/** `naming`: capture has ended and the title prompt is open. */
export type LivePhase = "idle" | "starting" | "running" | "naming" | "saving";

export type Signal = "connecting" | "good" | "weak" | "offline";

export type Activity =
  | "connecting"
  | "listening"
  | "noMicrophoneSignal"
  | "delayed"
  | "offline"
  | "paused"
  | "speaking"
  | "stopped";

export type Tone = "normal" | "warning" | "danger";

/** The status row: `label` stands beside the level meter and `signalLabel` in the badge. */
export interface LiveStatus {
  activity: Activity;
  label: string;
  tone: Tone;
  signal: Signal;
  signalLabel: string;
  signalTone: Tone;
}

export type NoticeKind =
  | "startFailed"
  | "noMicrophoneSignal"
  | "offline"
  | "atCapacity"
  | "delayed"
  | "recordingFailed"
  | "quotaReached"
  | "timeLimitNear"
  | "noisy"
  | "timeLimitReached"
  | "replaced"
  | "rejected"
  | "unsupportedLanguage"
  | "audioNotSaved"
  | "deleted"
  | "saveFailed";

/** A banner. Only the most important one is shown. */
export interface Notice {
  kind: NoticeKind;
  tone: Exclude<Tone, "normal">;
  title: string;
  detail: string;
  isDismissible: boolean;
}

export interface CaptionTextRow {
  kind: "speech" | "typed";
  id: string;
  startMs: number;
  text: string;
  spans: TextSpan[];
  speakerKey: string;
  speakerLabel: string;
  /** Zero-based and stable within a session; selects the speaker's colour. */
  speakerIndex: number;
  /** True when the row starts a speaker's turn, so the label is shown. */
  isTurnStart: boolean;
  isBookmarked: boolean;
}

/** A line between captions: time without captions, or speech that was not understood. */
export interface CaptionMarkerRow {
  kind: "gap" | "unclear";
  id: string;
  startMs: number;
  label: string;
}

/** A partial whose connection dropped. It stays, in grey, until its final text arrives. */
export interface CaptionProvisionalRow extends PartialCaption {
  kind: "provisional";
  id: string;
  startMs: number;
}

export type CaptionRow = CaptionTextRow | CaptionMarkerRow | CaptionProvisionalRow;

/** The words still being recognized, shown in grey below the rows. */
export interface PartialCaption {
  text: string;
  spans: TextSpan[];
}

export interface AttentionAlert {
  /** Increases with each alert; use it as a key to restart an animation. */
  sequence: number;
  label: string;
}

export interface LiveState {
  phase: LivePhase;
  /** Null while idle. */
  source: LiveSource | null;
  /** Save audio is on, and the server has room for it. */
  isSavingAudio: boolean;
  /** The date and time of Start. */
  defaultTitle: string;
  /** Advances in whole seconds. */
  elapsedMs: number;
  /** Input level from 0 to 1, updated ten times a second. */
  level: number;
  status: LiveStatus;
  notice: Notice | null;
  /** In time order. An unchanged row keeps its identity. Frozen, with `partial`, while paused. */
  rows: readonly CaptionRow[];
  partial: PartialCaption | null;
  isPaused: boolean;
  /** Captions that arrived since Pause. */
  heldCaptionCount: number;
  /** Null again a few seconds after the alert. */
  attentionAlert: AttentionAlert | null;
}

export interface StartOptions {
  source: LiveSource;
  saveAudio: boolean;
}

export interface SaveResult {
  transcriptId: string;
  /** False when the transcript is stored on the device and reaches the Library later. */
  isSynced: boolean;
}

export interface LiveActions {
  /** Never rejects. If capture cannot begin, the phase returns to idle with a `startFailed` notice. */
  start(options: StartOptions): Promise<void>;
  /** Ends capture and moves to the `naming` phase. */
  stop(): void;
  /** A blank title means the default. Returns null, and sets a notice, if nothing was saved. */
  save(title: string): Promise<SaveResult | null>;
  discard(): Promise<void>;
  setPaused(isPaused: boolean): void;
  /** Releases the microphone while the app is in the background; the time shows as a gap. */
  setInterrupted(isInterrupted: boolean): void;
  dismissNotice(): void;
  nameSpeaker(speakerKey: string, label: string): void;
  setBookmarked(rowId: string, isBookmarked: boolean): void;
}

/** The Save audio switch. Turning it on takes effect only after the reminder is acknowledged. */
export interface SaveAudioConsent {
  isEnabled: boolean;
  isReminderVisible: boolean;
  setEnabled(isEnabled: boolean): void;
  acknowledge(): void;
  decline(): void;
}
