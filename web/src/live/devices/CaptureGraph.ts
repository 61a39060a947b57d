import type { MicrophoneBuffer } from "@sayline/core/live";

import processorUrl from "./captureProcessor?worker&url";

async function createContext(): Promise<AudioContext> {
  const context = new AudioContext();
  try {
    await context.audioWorklet.addModule(processorUrl);
  } catch (error) {
    await context.close();
    throw error;
  }
  void context.suspend();
  return context;
}

/** Mixes media streams down to mono and delivers their samples through an AudioWorklet. */
export class CaptureGraph {
  private loadedContext: Promise<AudioContext> | null = null;
  private capture: { context: AudioContext; node: AudioWorkletNode } | null = null;
  private sources: AudioNode[] = [];

  /** Downloads the worklet once, so that capture can later start and restart with no network. */
  load(): Promise<AudioContext> {
    this.loadedContext ??= createContext().catch((error: unknown) => {
      this.loadedContext = null;
      throw error;
    });
    return this.loadedContext;
  }

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    const context = await this.load();
    const node = new AudioWorkletNode(context, "capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    node.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onBuffer({ samples: data, sampleRate: context.sampleRate });
    this.capture = { context, node };
    // Not awaited: while audio output is blocked this stays pending, and the session warns instead.
    void context.resume();
  }

  /** Does nothing unless started. An ended track would deliver zeros, so it is disconnected. */
  addStream(stream: MediaStream): void {
    if (!this.capture) return;
    const source = this.capture.context.createMediaStreamSource(stream);
    source.connect(this.capture.node);
    stream.getAudioTracks()[0]?.addEventListener("ended", () => source.disconnect());
    this.sources.push(source);
  }

  stop(): void {
    for (const source of this.sources) source.disconnect();
    this.capture?.node.port.postMessage("stop");
    void this.capture?.context.suspend();
    this.sources = [];
    this.capture = null;
  }
}
