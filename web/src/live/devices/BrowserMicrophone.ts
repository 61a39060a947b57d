import {
  type Clock,
  type Microphone,
  type MicrophoneBuffer,
  SignalWatchdog,
} from "@sayline/core/live";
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
  /** With source `both`: the microphone delivers nothing, or only zeros. */
  isMicrophoneLost: boolean;
}

/** Captures the chosen microphone, a shared tab, or both. */
export class BrowserMicrophone implements Microphone {
  readonly store = createStore<CaptureState>(() => ({
    source: "microphone",
    deviceId: "",
    hasTabEnded: false,
    isMicrophoneLost: false,
  }));
  readonly graph = new CaptureGraph();
  private microphoneStream: MediaStream | null = null;
  /** Outlives `stop`, because sharing again would ask the user again. */
  private tabStream: MediaStream | null = null;

  constructor(private readonly clock: Clock) {}

  get isDigitalSource(): boolean {
    return this.store.getState().source !== "microphone";
  }

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    const { source, hasTabEnded } = this.store.getState();
    if (source !== "microphone" && !this.tabStream && !hasTabEnded) await this.shareTab();
    if (source !== "tab") this.microphoneStream = await this.openMicrophone();
    // The session sees only the mix, in which zeros are ordinary, so the microphone is watched here.
    const watchdog = source === "both" ? new SignalWatchdog(this.clock) : null;
    watchdog?.resetTimeouts();
    await this.graph.start((buffer) => {
      if (watchdog) this.watchMicrophone(watchdog, buffer.hasMicrophoneSound);
      onBuffer(buffer);
    });
    if (this.microphoneStream) this.graph.connectStream("microphone", this.microphoneStream);
    if (this.tabStream) this.graph.connectStream("tab", this.tabStream);
  }

  async stop(): Promise<void> {
    this.graph.stop();
    stopStream(this.microphoneStream);
    this.microphoneStream = null;
    this.store.setState({ isMicrophoneLost: false });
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
    this.graph.connectStream("tab", stream);
  }

  releaseTab(): void {
    stopStream(this.tabStream);
    this.tabStream = null;
    this.store.setState({ hasTabEnded: false });
  }

  private async openMicrophone(): Promise<MediaStream> {
    const { source, deviceId } = this.store.getState();
    const stream = await openMicrophoneStream(deviceId, source === "both");
    stream.getAudioTracks()[0]?.addEventListener("ended", this.handleUnplug);
    return stream;
  }

  private watchMicrophone(watchdog: SignalWatchdog, hasSound: boolean): void {
    // A buffer that was already posted can arrive after `stop`.
    if (!this.microphoneStream) return;
    watchdog.recordBuffer(hasSound);
    if (watchdog.check()) void this.reopenMicrophone();
    const isMicrophoneLost = watchdog.isSignalLost;
    if (isMicrophoneLost !== this.store.getState().isMicrophoneLost) {
      this.store.setState({ isMicrophoneLost });
    }
  }

  /** Leaves the tab connected. After a failure the watchdog tries again. */
  private async reopenMicrophone(): Promise<void> {
    const lostStream = this.microphoneStream;
    stopStream(lostStream);
    const stream = await this.openMicrophone().catch(() => null);
    // Capture may have stopped or restarted meanwhile.
    if (!stream || this.microphoneStream !== lostStream) return stopStream(stream);
    this.microphoneStream = stream;
    this.graph.connectStream("microphone", stream);
  }

  /** A watchdog then warns the user and restarts on the default microphone. */
  private readonly handleUnplug = (): void => {
    this.store.setState({ deviceId: "" });
    if (!this.tabStream) void this.stop();
  };
}
