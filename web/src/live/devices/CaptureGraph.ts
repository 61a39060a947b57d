import type { MicrophoneBuffer } from "@sayline/core/live";

import { type CaptureInput, type CaptureMessage, INPUT_INDEXES } from "./captureMessage";
import processorUrl from "./captureProcessor?worker&url";

export type CaptureBuffer = MicrophoneBuffer & CaptureMessage;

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
  private readonly sources = new Map<CaptureInput, AudioNode>();

  /** Downloads the worklet once, so that capture can later start and restart with no network. */
  load(): Promise<AudioContext> {
    this.loadedContext ??= createContext().catch((error: unknown) => {
      this.loadedContext = null;
      throw error;
    });
    return this.loadedContext;
  }

  async start(onBuffer: (buffer: CaptureBuffer) => void): Promise<void> {
    const context = await this.load();
    const node = new AudioWorkletNode(context, "capture", {
      numberOfInputs: Object.keys(INPUT_INDEXES).length,
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    node.port.onmessage = ({ data }: MessageEvent<CaptureMessage>) =>
      onBuffer({ ...data, sampleRate: context.sampleRate });
    this.capture = { context, node };
    // Not awaited: while audio output is blocked this stays pending, and the session warns instead.
    void context.resume();
  }

  /** Replaces the stream at `input`. Does nothing unless started. */
  connectStream(input: CaptureInput, stream: MediaStream): void {
    if (!this.capture) return;
    const source = this.capture.context.createMediaStreamSource(stream);
    this.sources.get(input)?.disconnect();
    this.sources.set(input, source);
    source.connect(this.capture.node, 0, INPUT_INDEXES[input]);
    // An ended track would deliver zeros.
    stream.getAudioTracks()[0]?.addEventListener("ended", () => source.disconnect());
  }

  stop(): void {
    for (const source of this.sources.values()) source.disconnect();
    this.capture?.node.port.postMessage("stop");
    void this.capture?.context.suspend();
    this.sources.clear();
    this.capture = null;
  }
}
