import { createStore } from "zustand/vanilla";

import { cleanText } from "../transcripts";
import { describeSpeechError, MAX_REPLY_LENGTH, REPLY_LABELS } from "./replyText";
import type { SpeechRequest } from "./SpeechLibrary";
import type { ConversationState, ReplyStatus } from "./state";
import type { VoiceOutput } from "./VoiceOutput";

export type VoiceSettings = Omit<SpeechRequest, "text">;

/** The user's replies: each is added to the transcript, then spoken or else shown in large type. */
export class Conversation {
  readonly store = createStore<ConversationState>(() => ({ reply: null, largeText: null }));
  /** Increases whenever the reply in progress is replaced or stopped. */
  private generation = 0;

  /** `addLine` resolves once the line is in the session, which it may have to start. */
  constructor(
    private readonly output: VoiceOutput,
    private readonly addLine: (text: string) => Promise<void>,
  ) {}

  async speak(typedText: string, voice: VoiceSettings): Promise<void> {
    const text = cleanText(typedText, MAX_REPLY_LENGTH);
    if (text) await this.play({ text, ...voice }, this.addLine(text));
  }

  async repeat(voice: VoiceSettings): Promise<void> {
    const { reply } = this.store.getState();
    if (reply) await this.play({ text: reply.text, ...voice });
  }

  stop(): void {
    const { reply } = this.store.getState();
    if (reply?.status !== "preparing" && reply?.status !== "playing") return;
    this.generation++;
    this.output.stop();
    this.setReply(reply.text, "stopped");
  }

  showLargeText(text: string, explanation: string | null = null): void {
    this.store.setState({ largeText: { text, explanation } });
  }

  dismissLargeText(): void {
    this.store.setState({ largeText: null });
  }

  private async play(request: SpeechRequest, lineAdded?: Promise<void>): Promise<void> {
    const generation = ++this.generation;
    const isCurrent = (): boolean => generation === this.generation;
    const { text } = request;
    this.setReply(text, "preparing");
    try {
      await lineAdded;
      if (!isCurrent()) return;
      const outcome = await this.output.speak(request, () => this.setReply(text, "playing"));
      if (isCurrent()) this.setReply(text, outcome);
    } catch (error) {
      if (!isCurrent()) return;
      this.setReply(text, "failed");
      this.showLargeText(text, `${describeSpeechError(error)} Show them this instead.`);
    }
  }

  private setReply(text: string, status: ReplyStatus): void {
    this.store.setState({ reply: { text, status, label: REPLY_LABELS[status] } });
  }
}
