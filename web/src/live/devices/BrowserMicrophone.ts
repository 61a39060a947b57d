import type { Microphone, MicrophoneBuffer } from "@sayline/core/live";
import { createStore } from "zustand/vanilla";

import { CaptureGraph } from "./CaptureGraph";
import { openMicrophoneStream, openTabStream, stopStream } from "./mediaStreams";

export type SoundSource = "microphone" | "tab" | "both";

export interface CaptureState {
  source: SoundSource;
  /** Empty for the system's default microphone. */
  deviceId: string;
  /** The user stopped sharing the tab, or closed it, during a session. */
  hasTabEnded: boolean;
}

/** Captures the chosen microphone, a shared tab, or both. */
export class BrowserMicrophone implements Microphone {
  readonly store = createStore<CaptureState>(() => ({
    source: "microphone",
    deviceId: "",
    hasTabEnded: false,
  }));
  readonly graph = new CaptureGraph();
  private microphoneStream: MediaStream | null = null;
  /** Outlives `stop`, because sharing again would ask the user again. */
  private tabStream: MediaStream | null = null;

  get isDigitalSource(): boolean {
    return this.store.getState().source !== "microphone";
  }

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    const { source, deviceId, hasTabEnded } = this.store.getState();
    if (source !== "microphone" && !this.tabStream && !hasTabEnded) await this.shareTab();
    if (source !== "tab") {
      this.microphoneStream = await openMicrophoneStream(deviceId, source === "both");
      this.microphoneStream.getAudioTracks()[0]?.addEventListener("ended", this.handleUnplug);
    }
    await this.graph.start(onBuffer);
    if (this.microphoneStream) this.graph.addStream(this.microphoneStream);
    if (this.tabStream) this.graph.addStream(this.tabStream);
  }

  async stop(): Promise<void> {
    this.graph.stop();
    stopStream(this.microphoneStream);
    this.microphoneStream = null;
  }

  /** Asks for a tab and adds it to the capture in progress. Requires a user gesture. */
  async shareTab(): Promise<void> {
    const stream = await openTabStream();
    stream.getAudioTracks()[0]?.addEventListener("ended", () => {
      this.releaseTab();
      this.store.setState({ hasTabEnded: true });
    });
    this.releaseTab();
    this.tabStream = stream;
    this.graph.addStream(stream);
  }

  releaseTab(): void {
    stopStream(this.tabStream);
    this.tabStream = null;
    this.store.setState({ hasTabEnded: false });
  }

  /** Ends all buffers, so that the session warns the user and restarts on the default microphone. */
  private readonly handleUnplug = (): void => {
    this.store.setState({ deviceId: "" });
    void this.stop();
  };
}
