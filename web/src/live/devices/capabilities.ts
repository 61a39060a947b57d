/** Browsers expose capture only to pages served over HTTPS or from localhost. */
export function canCaptureAudio(): boolean {
  return "mediaDevices" in navigator && "AudioWorkletNode" in window;
}

/** Firefox and Safari share a tab's picture without its sound, and lack this tab-audio constraint. */
export function canCaptureTab(): boolean {
  return (
    canCaptureAudio() &&
    "getDisplayMedia" in navigator.mediaDevices &&
    "suppressLocalAudioPlayback" in navigator.mediaDevices.getSupportedConstraints()
  );
}
