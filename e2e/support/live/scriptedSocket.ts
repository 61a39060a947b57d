import { randomUUID } from "node:crypto";

import type { Page, WebSocketRoute } from "@playwright/test";
import type { Schemas } from "@sayline/core/api";

const SAMPLES_PER_MS = 16;
const HEADER_BYTES = 4;
const PROGRESS_INTERVAL_MS = 500;
const PROGRESS_TIMER_MS = 1000;

/** Answers `/live` in place of the server, for views that need many captions or an exact state. */
export class ScriptedSocket {
  /** How far the recognizer claims to be behind the audio. */
  lagMs = 0;
  isResponding = true;
  isSavingAudio = true;
  private route: WebSocketRoute | undefined;
  private receivedMs = 0;
  private captionedMs = 0;

  static async attach(page: Page): Promise<ScriptedSocket> {
    const socket = new ScriptedSocket();
    await page.routeWebSocket(/\/live$/, (route) => socket.accept(route));
    // The server reports progress also while it receives no audio.
    const timer = setInterval(() => socket.sendProgress(), PROGRESS_TIMER_MS);
    page.on("close", () => clearInterval(timer));
    return socket;
  }

  sendPartial(text: string): void {
    this.send({ type: "partial", text, startMs: this.captionedMs, endMs: this.captionedMs + 1 });
  }

  sendFinal(text: string, speakerKey = "A"): void {
    const startMs = Math.max(this.captionedMs, this.receivedMs);
    this.captionedMs = startMs + 1;
    this.send({
      type: "final",
      id: randomUUID(),
      speakerKey,
      text,
      startMs,
      endMs: this.captionedMs,
    });
  }

  send(message: Schemas["LiveServerMessage"]): void {
    if (this.isResponding) this.route?.send(JSON.stringify(message));
  }

  private accept(route: WebSocketRoute): void {
    this.route = route;
    let reportedMs = 0;
    route.onMessage((message) => {
      if (typeof message === "string") {
        if (JSON.parse(message).type === "stop") void route.close({ code: 1000 });
        else
          this.send({
            type: "ready",
            endSample: this.receivedMs * SAMPLES_PER_MS,
            uncoveredRanges: [],
          });
        return;
      }
      const endSample = message.readUInt32LE(0) + (message.length - HEADER_BYTES) / 2;
      this.receivedMs = Math.floor(endSample / SAMPLES_PER_MS);
      if (this.receivedMs - reportedMs < PROGRESS_INTERVAL_MS) return;
      reportedMs = this.receivedMs;
      this.sendProgress();
    });
  }

  private sendProgress(): void {
    const { receivedMs, lagMs, isSavingAudio } = this;
    this.send({ type: "progress", receivedMs, processedMs: receivedMs - lagMs, isSavingAudio });
  }
}
