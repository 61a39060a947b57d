import { createStore } from "zustand/vanilla";

import type { EditorSegment } from "../editor";
import type { CreatePlayer, MediaPlayer, MediaSource, PlayerStatus } from "./player";
import { findSegmentIndex, isAtSegmentStart } from "./timeline";

export const PLAYBACK_SPEEDS = [0.5, 0.75, 1, 1.25, 1.5, 2] as const;
export const SKIP_MS = 10_000;

/** Play restarts from the beginning when the position is this close to the end. */
const END_TOLERANCE_MS = 100;

export type PlaybackState<Player extends MediaPlayer = MediaPlayer> = PlayerStatus & {
  source: MediaSource | null;
  player: Player | null;
  speed: number;
  currentSegmentId: string | null;
};

export function createPlayback<Player extends MediaPlayer>(
  createPlayer: CreatePlayer<Player>,
  getSegments: () => EditorSegment[],
) {
  const store = createStore<PlaybackState<Player>>(() => ({
    source: null,
    player: null,
    positionMs: 0,
    durationMs: 0,
    isPlaying: false,
    isLoading: false,
    hasFailed: false,
    speed: 1,
    currentSegmentId: null,
  }));
  let sources: MediaSource[] = [];
  let openCount = 0;
  let pendingSeekCount = 0;
  /** Null until the player has loaded. Requests made before then wait in the store. */
  let loadedPlayer: Player | null = null;

  function setPosition(positionMs: number, preferredId = store.getState().currentSegmentId): void {
    // A typed line starts at the same time as the segment after it; the chosen one stays current.
    const segments = getSegments();
    const preferred = segments.find(({ id }) => id === preferredId);
    const current =
      preferred && isAtSegmentStart(preferred, positionMs)
        ? preferred
        : segments[findSegmentIndex(segments, positionMs)];
    store.setState({ positionMs, currentSegmentId: current?.id ?? null });
  }

  async function seekPlayer(positionMs: number): Promise<void> {
    pendingSeekCount += 1;
    try {
      await loadedPlayer?.seekTo(positionMs);
    } finally {
      pendingSeekCount -= 1;
    }
  }

  function applyWaitingRequests(): void {
    const { player, positionMs, speed, isPlaying } = store.getState();
    loadedPlayer = player;
    if (speed !== 1) player?.setSpeed(speed);
    if (positionMs > 0) void seekPlayer(positionMs);
    if (isPlaying) player?.play();
  }

  function handleStatus(sourceIndex: number, update: Partial<PlayerStatus>): void {
    const { hasFailed, positionMs, durationMs, isLoading, isPlaying } = update;
    if (hasFailed) return openSource(sourceIndex + 1);
    if (durationMs && Number.isFinite(durationMs)) store.setState({ durationMs });
    if (isLoading !== undefined) store.setState({ isLoading });
    if (!loadedPlayer) {
      if (isLoading === false) applyWaitingRequests();
      return;
    }
    if (isPlaying !== undefined) store.setState({ isPlaying });
    if (positionMs !== undefined && pendingSeekCount === 0) setPosition(positionMs);
  }

  function releasePlayer(): void {
    openCount += 1;
    loadedPlayer = null;
    const { player } = store.getState();
    store.setState({ source: null, player: null });
    player?.release();
  }

  function openSource(sourceIndex: number): void {
    releasePlayer();
    const source = sources[sourceIndex];
    if (!source) {
      store.setState({ isPlaying: false, isLoading: false, hasFailed: sourceIndex > 0 });
      return;
    }
    const openNumber = openCount;
    const player = createPlayer(source, (update) => {
      if (openNumber === openCount) handleStatus(sourceIndex, update);
    });
    store.setState({ source, player, isLoading: true, hasFailed: false });
  }

  function seekTo(targetMs: number, segmentId: string | null = null): void {
    if (sources.length === 0) return;
    const positionMs = Math.max(0, Math.min(targetMs, store.getState().durationMs));
    setPosition(positionMs, segmentId);
    void seekPlayer(positionMs);
  }

  function pause(): void {
    store.setState({ isPlaying: false });
    loadedPlayer?.pause();
  }

  function setSpeed(speed: number): void {
    store.setState({ speed });
    loadedPlayer?.setSpeed(speed);
  }

  return {
    store,
    getSegments,
    /** Opens the first of `mediaSources`, and the next whenever one fails. */
    load(mediaSources: MediaSource[], durationMs: number): void {
      sources = mediaSources;
      store.setState({ durationMs });
      openSource(0);
    },
    releasePlayer,
    retry: () => openSource(0),
    /** Finds the current segment again after segments were merged or split. */
    refreshCurrentSegment(): void {
      const { currentSegmentId, positionMs } = store.getState();
      if (currentSegmentId !== null) setPosition(positionMs);
    },
    pause,
    togglePlay(): void {
      const { isPlaying, positionMs, durationMs, player } = store.getState();
      if (isPlaying || !player) return pause();
      if (positionMs >= durationMs - END_TOLERANCE_MS) seekTo(0);
      store.setState({ isPlaying: true });
      loadedPlayer?.play();
    },
    seekTo: (positionMs: number) => seekTo(positionMs),
    skipBy: (offsetMs: number) => seekTo(store.getState().positionMs + offsetMs),
    seekToSegment(segmentId: string): void {
      const segment = getSegments().find(({ id }) => id === segmentId);
      if (segment) seekTo(segment.startMs, segment.id);
    },
    seekToAdjacentSegment(indexOffset: 1 | -1): void {
      const segments = getSegments();
      const index = segments.findIndex(({ id }) => id === store.getState().currentSegmentId);
      const segment = segments[index + indexOffset];
      if (segment) seekTo(segment.startMs, segment.id);
    },
    setSpeed,
    cycleSpeed(): void {
      const { speed } = store.getState();
      setSpeed(PLAYBACK_SPEEDS.find((candidate) => candidate > speed) ?? PLAYBACK_SPEEDS[0]);
    },
  };
}

export type Playback<Player extends MediaPlayer = MediaPlayer> = ReturnType<
  typeof createPlayback<Player>
>;
