import { toMs } from "../audio/sampleTime";
import {
  type ClientMessage,
  type ServerMessage,
  START_MESSAGE_TIMEOUT_MS,
} from "../connection/protocol";
import type { Socket } from "../devices";
import type { FakeServer } from "./FakeServer";
import { FakeRecognizer } from "./FakeTranscript";

const LATENCY_MS = 20;
const PROGRESS_INTERVAL_MS = 1000;

type Listener = (event: { data?: unknown; code?: number }) => void;

/** Both ends of one `/live` connection. Once it has lost a message it delivers nothing more. */
export class FakeSocket implements Socket {
  private readonly listeners = new Map<string, Listener>();
  private recognizer: FakeRecognizer | null = null;
  private queuedInput: (ArrayBuffer | "stop")[] = [];
  private receivedSample = 0;
  private processedSample = 0;
  private isBroken = false;
  private isClosedByServer = false;

  constructor(private readonly server: FakeServer) {
    if (server.network === "refusing") this.emit("close", { code: 1006 });
    else this.emit("open", {});
  }

  addEventListener(type: string, listener: Listener): void {
    this.listeners.set(type, listener);
  }

  send(data: string | ArrayBuffer): void {
    if (typeof data !== "string" && this.server.isUploadStalled) return;
    this.transmit(() => {
      if (!this.isClosedByServer) this.receive(data);
    });
  }

  close(): void {
    this.isClosedByServer = true;
  }

  closeFromServer(code: number): void {
    this.emit("close", { code });
    this.isClosedByServer = true;
  }

  sendFromServer(message: ServerMessage): void {
    this.emit("message", { data: JSON.stringify(message) });
  }

  private emit(type: string, event: Parameters<Listener>[0]): void {
    this.transmit(() => this.listeners.get(type)?.(event));
  }

  private transmit(deliver: () => void): void {
    this.server.clock.schedule(LATENCY_MS, () => {
      this.isBroken ||= this.server.network === "silent";
      if (!this.isBroken) deliver();
    });
  }

  private receive(data: string | ArrayBuffer): void {
    if (typeof data === "string") {
      const message = JSON.parse(data) as ClientMessage;
      if (message.type === "start") return this.start(message.transcriptId);
      this.queuedInput.push("stop");
    } else {
      this.receivedSample = new DataView(data).getUint32(0, true) + (data.byteLength - 4) / 2;
      this.queuedInput.push(data);
    }
    this.processInput();
  }

  private start(transcriptId: string): void {
    if (this.server.lateStartCount > 0) {
      this.server.lateStartCount--;
      this.server.clock.schedule(START_MESSAGE_TIMEOUT_MS, () => this.closeFromServer(4401));
      return;
    }
    const transcript = this.server.transcripts.get(transcriptId);
    if (transcript?.status !== "recording") return this.closeFromServer(4404);
    if (this.server.isAtCapacity) return this.closeFromServer(1013);
    this.server.socket?.closeFromServer(4409);
    this.server.socket = this;
    this.recognizer = new FakeRecognizer(transcript, (segment) => {
      this.sendFromServer({ type: "final", ...segment });
      if (this.server.duplicatesFinals) this.sendFromServer({ type: "final", ...segment });
    });
    this.receivedSample = this.processedSample = transcript.endSample;
    this.sendFromServer({ type: "ready", ...transcript.coverage });
    this.server.clock.schedule(PROGRESS_INTERVAL_MS, () => this.reportProgress());
  }

  private processInput(): void {
    const { recognizer } = this;
    if (!recognizer || this.server.isRecognizerStalled) return;
    for (const input of this.queuedInput.splice(0)) {
      if (input === "stop") {
        recognizer.flush();
        return this.closeFromServer(1000);
      }
      const [startSample, pcm] = [new DataView(input).getUint32(0, true), new Int16Array(input, 4)];
      recognizer.process(startSample, pcm);
      this.processedSample = startSample + pcm.length;
    }
    const { partial } = recognizer;
    if (partial && !partial.text.endsWith("cut")) {
      this.sendFromServer({ type: "partial", ...partial });
    }
  }

  private reportProgress(): void {
    if (this.isClosedByServer) return;
    this.processInput();
    const [receivedMs, processedMs] = [toMs(this.receivedSample), toMs(this.processedSample)];
    const { isSavingAudio } = this.server;
    this.sendFromServer({ type: "progress", receivedMs, processedMs, isSavingAudio });
    this.server.clock.schedule(PROGRESS_INTERVAL_MS, () => this.reportProgress());
  }
}
