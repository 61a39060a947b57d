import type { ReplyPlayer } from "@sayline/core/conversation";
import type { AudioPlayerOptions, AudioStatus } from "expo-audio";

import type { FileSystemModule } from "./fileSystem";
import { type AudioModeModule, enableLoudspeakerPlayback } from "./playbackMode";

export type PlayerStatus = Pick<AudioStatus, "didJustFinish" | "error">;

type Player = {
  addListener(eventName: "playbackStatusUpdate", listener: (status: PlayerStatus) => void): unknown;
  play(): void;
  pause(): void;
  remove(): void;
  release(): void;
};

export type PlayerModule = AudioModeModule & {
  createAudioPlayer(source: { uri: string }, options: AudioPlayerOptions): Player;
};

export function createReplyPlayer(audio: PlayerModule, fileSystem: FileSystemModule): ReplyPlayer {
  let replyCount = 0;
  let currentPlayback: AbortController | null = null;

  async function playFile(uri: string, signal: AbortSignal): Promise<void> {
    // Without this option iOS deactivates the session 100 ms later, under the restarted microphone.
    const player = audio.createAudioPlayer({ uri }, { keepAudioSessionActive: true });
    try {
      await new Promise<void>((resolve, reject) => {
        signal.addEventListener("abort", () => resolve());
        player.addListener("playbackStatusUpdate", ({ didJustFinish, error }) => {
          if (error) reject(new Error(`Reply playback failed: ${error}`));
          else if (didJustFinish) resolve();
        });
        player.play();
      });
    } finally {
      player.pause();
      player.remove();
      player.release();
    }
  }

  return {
    async play(wav) {
      currentPlayback?.abort();
      currentPlayback = new AbortController();
      const { signal } = currentPlayback;

      await enableLoudspeakerPlayback(audio);
      if (signal.aborted) return;

      const file = new fileSystem.File(fileSystem.Paths.cache, `reply-${++replyCount}.wav`);
      try {
        file.write(wav);
        await playFile(file.uri, signal);
      } finally {
        if (file.exists) file.delete();
      }
    },

    stop: () => currentPlayback?.abort(),
  };
}
