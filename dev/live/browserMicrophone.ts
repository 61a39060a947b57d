import { type AudioMixer, getCurrentSample, SAMPLE_RATE } from "./audioMixer";

/** Blocks arrive in bursts, so they are scheduled this far ahead to stay contiguous. */
const JITTER_BUFFER_SAMPLES = SAMPLE_RATE / 10;

const WORKLET_SOURCE = `registerProcessor("forward", class extends AudioWorkletProcessor {
  process([[samples]]) {
    if (samples) this.port.postMessage(samples);
    return true;
  }
});`;

/** Adds the computer's microphone to `mixer`, and returns a function that releases it. */
export async function connectBrowserMicrophone(mixer: AudioMixer): Promise<() => void> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(
    URL.createObjectURL(new Blob([WORKLET_SOURCE], { type: "text/javascript" })),
  );

  const node = new AudioWorkletNode(context, "forward", { numberOfOutputs: 0 });
  let nextSample = 0;
  node.port.onmessage = ({ data: samples }: MessageEvent<Float32Array>) => {
    if (nextSample < getCurrentSample()) nextSample = getCurrentSample() + JITTER_BUFFER_SAMPLES;
    mixer.addSource(samples, nextSample);
    nextSample += samples.length;
  };
  context.createMediaStreamSource(stream).connect(node);

  return () => {
    stream.getTracks().forEach((track) => track.stop());
    void context.close();
  };
}
