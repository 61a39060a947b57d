import type { AudioMode } from "expo-audio";

export type AudioModeModule = { setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> };

/** Each start of the microphone sets the iOS category to `record`, which silences all playback. */
export function enableLoudspeakerPlayback(audio: AudioModeModule): Promise<void> {
  return audio.setAudioModeAsync({
    playsInSilentMode: true,
    allowsRecording: false,
    interruptionMode: "doNotMix",
  });
}
