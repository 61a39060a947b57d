import { type AudioFrame, getFrameEnd, toMs } from "../audio/sampleTime";
import type { Clock, Socket } from "../devices";
import { type ClientMessage, encodeFrame, type MessageOf, type ServerMessage } from "./protocol";

const MAX_LAG_MS = 2000;
const WEAK_SILENCE_MS = 2000;
const OFFLINE_SILENCE_MS = 5000;

export interface ConnectionListener {
  onMessage(message: ServerMessage): void;
  onClose(code: number | undefined): void;
}

/** One socket, and its health as the server's `progress` messages show it. */
export class Connection {
  isReady = false;
  /** The recognizer is behind the audio that the server has received. */
  isDelayed = false;
  private isUploadBehind = false;
  private isAbandoned = false;
  private lastProgressAt = 0;
  private sentEndSample = 0;
  /** Where the contiguous audio being sent began. A jump over a gap is not lag. */
  private runStartMs = 0;

  constructor(
    private readonly socket: Socket,
    private readonly clock: Clock,
    startMessage: ClientMessage,
    listener: ConnectionListener,
  ) {
    socket.addEventListener("open", () => {
      if (!this.isAbandoned) this.sendMessage(startMessage);
    });
    socket.addEventListener("message", (event) => {
      if (this.isAbandoned) return;
      const message = JSON.parse(String(event.data)) as ServerMessage;
      if (message.type === "ready") this.recordReady();
      if (message.type === "progress") this.recordProgress(message);
      listener.onMessage(message);
    });
    socket.addEventListener("close", (event) => {
      if (!this.isAbandoned) listener.onClose(event.code);
    });
  }

  get isWeak(): boolean {
    return this.isUploadBehind || this.clock.now() - this.lastProgressAt >= WEAK_SILENCE_MS;
  }

  get isUnresponsive(): boolean {
    return this.clock.now() - this.lastProgressAt >= OFFLINE_SILENCE_MS;
  }

  sendMessage(message: ClientMessage): void {
    this.socket.send(JSON.stringify(message));
  }

  sendFrame(frame: AudioFrame): void {
    if (frame.startSample !== this.sentEndSample) this.runStartMs = toMs(frame.startSample);
    this.sentEndSample = getFrameEnd(frame);
    this.socket.send(encodeFrame(frame));
  }

  /** Closes the socket and ignores whatever it still delivers. */
  abandon(): void {
    this.isAbandoned = true;
    this.socket.close();
  }

  private recordReady(): void {
    this.isReady = true;
    this.lastProgressAt = this.clock.now();
  }

  private recordProgress({ receivedMs, processedMs }: MessageOf<"progress">): void {
    this.lastProgressAt = this.clock.now();
    const getLagMs = (aheadMs: number, behindMs: number): number =>
      aheadMs - Math.max(behindMs, this.runStartMs);
    this.isUploadBehind = getLagMs(toMs(this.sentEndSample), receivedMs) > MAX_LAG_MS;
    this.isDelayed = getLagMs(receivedMs, processedMs) > MAX_LAG_MS;
  }
}
