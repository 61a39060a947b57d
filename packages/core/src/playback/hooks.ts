import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useAccount } from "../account";
import { getData } from "../api";
import { type TranscriptEditor, useEditorState } from "../editor";
import type { Transcript } from "../library";
import { createPlayback, type Playback, type PlaybackState } from "./playback";
import type { CreatePlayer, MediaPlayer } from "./player";
import { listMediaSources } from "./sources";
import { resamplePeaks } from "./timeline";

/** A caption stays over the video this long after its speech ends, so that it can be read. */
const CAPTION_HOLD_MS = 1500;

/** Plays the editor's media while the caller is mounted. `createPlayer` must be stable. */
export function usePlayback<Player extends MediaPlayer>(
  editor: TranscriptEditor,
  createPlayer: CreatePlayer<Player>,
): Playback<Player> {
  const { api } = useAccount();
  const transcript = useEditorState(editor, (state) => state.transcript);
  const { id, status, mediaType, hasPlaybackCopy, durationMs } = transcript;
  const playback = useMemo(
    () => createPlayback(createPlayer, () => editor.store.getState().document.segments),
    [createPlayer, editor],
  );

  useEffect(() => {
    playback.load(listMediaSources(api, { id, status, mediaType, hasPlaybackCopy }), durationMs);
    return playback.releasePlayer;
  }, [playback, api, id, status, mediaType, hasPlaybackCopy, durationMs]);

  useEffect(
    () =>
      editor.store.subscribe((state, previous) => {
        if (state.rows !== previous.rows) playback.refreshCurrentSegment();
      }),
    [editor, playback],
  );

  return playback;
}

export function usePlaybackState<Player extends MediaPlayer, Value>(
  playback: Playback<Player>,
  selector: (state: PlaybackState<Player>) => Value,
): Value {
  return useStore(playback.store, selector);
}

/** Returns the segment to show over a video, or null during a silence. */
export function useCaptionSegmentId<Player extends MediaPlayer>(
  playback: Playback<Player>,
): string | null {
  return usePlaybackState(playback, ({ currentSegmentId, positionMs }) => {
    const segment = playback.getSegments().find(({ id }) => id === currentSegmentId);
    return segment && positionMs <= segment.endMs + CAPTION_HOLD_MS ? segment.id : null;
  });
}

/** Returns `barCount` heights from 0 to 1. They are all 0 until the waveform has loaded. */
export function useWaveform({ id, hasPlaybackCopy }: Transcript, barCount: number): number[] {
  const { api } = useAccount();
  const { data } = useQuery({
    queryKey: ["waveforms", id],
    queryFn: () =>
      getData(api.http.GET("/transcripts/{id}/waveform", { params: { path: { id } } })),
    enabled: hasPlaybackCopy,
    // Peaks change only when late backfill rebuilds the copy, which toggles `enabled`.
    refetchOnWindowFocus: false,
  });
  return useMemo(() => resamplePeaks(data?.peaks ?? [], barCount), [data, barCount]);
}
