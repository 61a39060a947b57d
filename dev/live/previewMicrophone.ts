import type { Microphone, MicrophoneBuffer } from "@sayline/core/live";

import { type AudioMixer, getCurrentSample, SAMPLE_RATE } from "./audioMixer";
import { isPermissionDenied, type MicrophoneMode } from "./controls";

const BUFFER_INTERVAL_MS = 100;

export class PreviewMicrophone implements Microphone {
  mode: MicrophoneMode = "normal";
  isOpen = false;
  private timer: ReturnType<typeof setInterval> | undefined;

  constructor(
    private readonly mixer: AudioMixer,
    private readonly onOpenChange: (isOpen: boolean) => void,
  ) {}

  async start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void> {
    if (isPermissionDenied()) throw new Error("The microphone permission is denied.");
    if (this.mode === "unavailable") throw new Error("The microphone has mode=unavailable.");
    clearInterval(this.timer);
    let nextSample = getCurrentSample();
    this.timer = setInterval(() => {
      const samples = this.mixer.readSamples(nextSample, getCurrentSample());
      nextSample += samples.length;
      if (this.mode === "zeros") samples.fill(0);
      if (this.mode === "noise") samples.set(samples.map(() => Math.random() - 0.5));
      if (this.mode !== "stalled") onBuffer({ samples, sampleRate: SAMPLE_RATE });
    }, BUFFER_INTERVAL_MS);
    this.setOpen(true);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.setOpen(false);
  }

  private setOpen(isOpen: boolean): void {
    this.isOpen = isOpen;
    this.onOpenChange(isOpen);
  }
}
