/** A file that the user has chosen. Its content may not be readable after a restart. */
export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Null if the device cannot read it. The server then enforces the length limit. */
  durationMs: number | null;
  /** Stores the content in the `FileSource` under `key`, where it survives a restart. */
  retain(key: string): Promise<void>;
  /** Frees any temporary copy. Called when the file is replaced, refused or retained. */
  discard(): void;
};

/** The retained files of uploads in progress. */
export type FileSource = {
  /** Returns the bytes from `start` up to, and not including, `end`. */
  readRange(key: string, start: number, end: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Does nothing if `key` is absent. */
  remove(key: string): Promise<void>;
};
