import type { MicrophoneBuffer } from "@sayline/core/live";

import processorUrl from "./captureProcessor?worker&url";

/** Mixes media streams down to mono and delivers their samples through an AudioWorklet. */
export class CaptureGraph {
  private constructor(
    private readonly context: AudioContext,
    private readonly node: AudioWorkletNode,
  ) {}

  static async open(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<CaptureGraph> {
    const context = new AudioContext();
    try {
      await context.audioWorklet.addModule(processorUrl);
    } catch (error) {
      await context.close();
      throw error;
    }
    const node = new AudioWorkletNode(context, "capture", {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: "explicit",
    });
    node.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      onBuffer({ samples: data, sampleRate: context.sampleRate });
    return new CaptureGraph(context, node);
  }

  /** An ended track would deliver zeros, so it is disconnected instead. */
  addStream(stream: MediaStream): void {
    const source = this.context.createMediaStreamSource(stream);
    source.connect(this.node);
    stream.getAudioTracks()[0]?.addEventListener("ended", () => source.disconnect());
  }

  close(): Promise<void> {
    this.node.port.close();
    return this.context.close();
  }
}
