export type ReplyStatus = "preparing" | "playing" | "finished" | "stopped" | "failed";

export interface Reply {
  text: string;
  status: ReplyStatus;
  /** The status in the user's words, such as "Speaking your reply". */
  label: string;
}

/** Text to show full-screen. */
export interface LargeText {
  text: string;
  /** Why the text is shown instead of spoken; null when the user asked for it. */
  explanation: string | null;
}

export interface ConversationState {
  /** The latest reply of this visit to the screen. */
  reply: Reply | null;
  largeText: LargeText | null;
}

export interface ConversationActions {
  /** Adds the line as "Me" and speaks it, replacing a reply in progress. Never rejects. */
  speak(text: string): Promise<void>;
  stopReply(): void;
  /** Speaks the latest reply again without adding a line. */
  repeatReply(): Promise<void>;
  showLargeText(text: string): void;
  dismissLargeText(): void;
}

export interface Voice {
  id: string;
  label: string;
  /** "From the server" or "On this phone, works offline". */
  detail: string;
  origin: "server" | "device";
}

export interface VoicePicker {
  /** At most six. */
  voices: Voice[];
  /** The stored choice if it is listed, otherwise the default. */
  selectedVoice: Voice | null;
  isLoading: boolean;
  /** Set when the server's voices or a sample could not be loaded. */
  errorMessage: string | null;
  sampleVoiceId: string | null;
  selectVoice(voiceId: string): void;
  playSample(voice: Voice): Promise<void>;
  stopSample(): void;
  reload(): void;
}
