export type MediaSource = {
  kind: "audio" | "video";
  uri: string;
  headers: Record<string, string>;
};

export type PlayerStatus = {
  positionMs: number;
  durationMs: number;
  isPlaying: boolean;
  isLoading: boolean;
  hasFailed: boolean;
};

/** A device's player for one source. It is first used after it has reported `isLoading: false`. */
export type MediaPlayer = {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): Promise<void> | void;
  setSpeed(speed: number): void;
  release(): void;
};

export type ReportStatus = (update: Partial<PlayerStatus>) => void;

export type CreatePlayer<Player extends MediaPlayer = MediaPlayer> = (
  source: MediaSource,
  reportStatus: ReportStatus,
) => Player;
