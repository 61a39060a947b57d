/** Mono audio as the device delivers it. The length and the rate may differ between buffers. */
export interface MicrophoneBuffer {
  /** Values from -1 to 1. The session does not keep a reference to the array. */
  samples: Float32Array;
  sampleRate: number;
}

/** A failure of `Microphone.start` whose `message` is written for the user. */
export class MicrophoneError extends Error {}

export interface Microphone {
  /** True when exact zeros are ordinary input, as from a silent browser tab. */
  readonly isDigitalSource?: boolean;
  /** Rejects if capture cannot begin. Called again after `stop` to recover a lost signal. */
  start(onBuffer: (buffer: MicrophoneBuffer) => void): Promise<void>;
  /** Does nothing if capture is not running. */
  stop(): Promise<void>;
}

/** The part of the standard WebSocket that a session uses. */
export interface Socket {
  addEventListener(type: "open", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: "close", listener: (event: { code?: number }) => void): void;
  send(data: string | ArrayBuffer): void;
  close(): void;
}

/** One append-only file of contiguous PCM, identified by the offset of its first sample. */
export interface RecordingPart {
  startSample: number;
  byteLength: number;
}

/** Durable storage for the audio of sessions with Save audio on. Calls for a recording never overlap. */
export interface RecordingStore {
  /** Creates the part if it does not exist. */
  append(transcriptId: string, partStartSample: number, bytes: Uint8Array): Promise<void>;
  /** Returns the parts in any order, or an empty array for an unknown `transcriptId`. */
  listParts(transcriptId: string): Promise<RecordingPart[]>;
  read(
    transcriptId: string,
    partStartSample: number,
    byteOffset: number,
    byteLength: number,
  ): Promise<Uint8Array>;
  /** Deletes every part. Does nothing for an unknown `transcriptId`. */
  remove(transcriptId: string): Promise<void>;
}

/** `warning`: the session changed for the worse. `attention`: a listed word, or speech after quiet. */
export type VibrationKind = "warning" | "attention";

export interface Haptics {
  vibrate(kind: VibrationKind): void;
}

export interface Clock {
  /** Monotonic milliseconds. */
  now(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the call. */
  schedule(delayMs: number, callback: () => void): () => void;
}

/** Mutual exclusion between everything that shares the journal, such as browser tabs. */
export interface Locks {
  /** Returns the function that releases the lock, or null if `name` is held. */
  tryAcquire(name: string): Promise<(() => void) | null>;
}

export interface LiveDevices {
  microphone: Microphone;
  openSocket(url: string): Socket;
  recordings: RecordingStore;
  haptics: Haptics;
  clock: Clock;
  locks: Locks;
}
