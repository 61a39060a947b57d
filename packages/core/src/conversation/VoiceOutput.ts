import type { Clock } from "../live";
import { withTimeout } from "../live/clock";
import type { ConversationDevices } from "./devices";
import { UnspeakableTextError } from "./replyText";
import type { SpeechLibrary, SpeechRequest } from "./SpeechLibrary";
import { getDeviceVoiceId } from "./voices";

const START_TIMEOUT_MS = 8000;
/** A phone call pauses a player with no event; past its expected end, the microphone is restored. */
const END_GRACE_MS = 5000;
/** A device voice at its slowest, reading digits. */
const MAX_MS_PER_CHARACTER = 700;
const WAV_BYTE_RATE_OFFSET = 28;

export type SpeechOutcome = "finished" | "stopped";

function getDurationMs(wav: Uint8Array): number {
  const header = new DataView(wav.buffer, wav.byteOffset, wav.byteLength);
  return (1000 * wav.byteLength) / header.getUint32(WAV_BYTE_RATE_OFFSET, true);
}

/** Speaks one text at a time, with the microphone muted only while sound plays. */
export class VoiceOutput {
  /** Identifies the speech in progress. Any other speech was stopped and must stay silent. */
  private current: SpeechRequest | null = null;

  constructor(
    private readonly devices: Pick<ConversationDevices, "player" | "deviceVoices">,
    private readonly library: SpeechLibrary,
    private readonly clock: Clock,
    private readonly setMuted: (isMuted: boolean) => Promise<void>,
  ) {}

  /** Replaces any speech in progress. Rejects on failure, or if no sound starts within 8 s. */
  async speak(request: SpeechRequest, onStart: () => void): Promise<SpeechOutcome> {
    this.silence();
    const speech = { ...request };
    this.current = speech;
    try {
      if (!/[\p{L}\p{N}]/u.test(speech.text)) {
        throw new UnspeakableTextError("The text has no letter or digit.");
      }
      const deviceVoiceId = getDeviceVoiceId(speech.voiceId);
      if (deviceVoiceId) await this.speakOnDevice(speech, deviceVoiceId, onStart);
      else await this.playFromServer(speech, onStart);
      return this.current === speech ? "finished" : "stopped";
    } catch (error) {
      if (this.current === speech) throw error;
      return "stopped";
    } finally {
      if (this.current === speech) this.stop();
    }
  }

  stop(): void {
    this.silence();
    void this.setMuted(false);
  }

  private silence(): void {
    if (!this.current) return;
    this.current = null;
    this.devices.player.stop();
    this.devices.deviceVoices.stop();
  }

  private async playFromServer(speech: SpeechRequest, onStart: () => void): Promise<void> {
    void this.setMuted(false);
    const wav = await withTimeout(this.clock, START_TIMEOUT_MS, this.library.load(speech));
    const timeoutMs = getDurationMs(wav) + END_GRACE_MS;
    if (!(await this.muteFor(speech))) return;
    onStart();
    await withTimeout(this.clock, timeoutMs, this.devices.player.play(wav));
  }

  private async speakOnDevice(speech: SpeechRequest, voiceId: string, onStart: () => void) {
    if (!(await this.muteFor(speech))) return;
    const { text, speed } = speech;
    let markStarted = (): void => undefined;
    const started = new Promise<void>((resolve) => (markStarted = resolve));
    const ended = this.devices.deviceVoices.speak(text, { voiceId, speed, onStart: markStarted });

    const hasStarted = Promise.race([started.then(() => true), ended.then(() => false)]);
    if (!(await withTimeout(this.clock, START_TIMEOUT_MS, hasStarted))) {
      throw new UnspeakableTextError(`voiceId=${voiceId} ended without making a sound.`);
    }
    if (this.current === speech) onStart();
    await withTimeout(this.clock, text.length * MAX_MS_PER_CHARACTER + END_GRACE_MS, ended);
  }

  /** Returns false if `speech` was stopped meanwhile. */
  private async muteFor(speech: SpeechRequest): Promise<boolean> {
    if (this.current !== speech) return false;
    await withTimeout(this.clock, START_TIMEOUT_MS, this.setMuted(true));
    return this.current === speech;
  }
}
