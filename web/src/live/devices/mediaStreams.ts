import { MicrophoneError } from "@sayline/core/live";

const MICROPHONE_MESSAGES: Record<string, string> = {
  NotAllowedError:
    "The microphone is blocked. Select the icon at the left of the address bar, allow the microphone, then press Start again.",
  NotFoundError: "No microphone was found. Connect one, then press Start again.",
  OverconstrainedError: "That microphone is no longer connected. Choose another one.",
  NotReadableError: "Another app is using the microphone. Close it, then press Start again.",
};

const TAB_MESSAGES: Record<string, string> = {
  NotAllowedError: "No tab was shared. Try again, and choose the tab that plays the sound.",
};

const NO_AUDIO_TRACK_MESSAGE =
  "What you shared has no sound. Try again, choose a browser tab, and turn on “Also share tab audio”.";

async function requestStream(
  request: Promise<MediaStream>,
  messages: Record<string, string>,
): Promise<MediaStream> {
  try {
    return await request;
  } catch (error) {
    const message = messages[(error as DOMException).name];
    throw message ? new MicrophoneError(message, { cause: error }) : error;
  }
}

export function stopStream(stream: MediaStream | null): void {
  stream?.getTracks().forEach((track) => track.stop());
}

/** `deviceId` is empty for the system's default. `cancelsEcho` removes what the speakers play. */
export function openMicrophoneStream(deviceId: string, cancelsEcho: boolean): Promise<MediaStream> {
  const audio: MediaTrackConstraints = {
    deviceId: deviceId ? { exact: deviceId } : undefined,
    echoCancellation: cancelsEcho,
    // Noise suppression is tuned for a near voice and removes distant ones.
    noiseSuppression: false,
  };
  return requestStream(navigator.mediaDevices.getUserMedia({ audio }), MICROPHONE_MESSAGES);
}

export async function openTabStream(): Promise<MediaStream> {
  const request = navigator.mediaDevices.getDisplayMedia({
    // The API requires video. Its frames are never read.
    video: { displaySurface: "browser", frameRate: 1 },
    audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const stream = await requestStream(request, TAB_MESSAGES);
  if (stream.getAudioTracks().length > 0) return stream;
  stopStream(stream);
  throw new MicrophoneError(NO_AUDIO_TRACK_MESSAGE);
}
