export interface ReplyPlayer {
  /** Plays a WAV file on the loudspeaker. Resolves when it ends or is stopped; rejects on failure. */
  play(wav: Uint8Array): Promise<void>;
  stop(): void;
}

export interface DeviceVoice {
  id: string;
  name: string;
  /** A BCP 47 tag such as `en-GB`. */
  language: string;
}

export interface DeviceVoices {
  /** Returns the voices that work offline, best first. */
  list(): Promise<DeviceVoice[]>;
  /** Resolves when speech ends or is stopped; rejects on failure. `onStart` marks the first sound. */
  speak(
    text: string,
    options: { voiceId: string; speed: number; onStart: () => void },
  ): Promise<void>;
  stop(): void;
}

/** Synthesized quick phrases. Keys are valid file names. */
export interface PhraseCache {
  read(key: string): Promise<Uint8Array | null>;
  write(key: string, wav: Uint8Array): Promise<void>;
  /** Deletes every entry whose key is not in `keys`. */
  retain(keys: readonly string[]): Promise<void>;
}

export interface ConversationDevices {
  player: ReplyPlayer;
  deviceVoices: DeviceVoices;
  phraseCache: PhraseCache;
}
