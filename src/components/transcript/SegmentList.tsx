import { radii, spacing } from "@sayline/core/design";
import { EDITOR_MESSAGES, type EditorRow, useEditorState } from "@sayline/core/editor";
import { usePlaybackState } from "@sayline/core/playback";
import { FlashList, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import {
  type ReactElement,
  type Ref,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { StateView } from "@/components/ui/StateView";

import { useEditorContext } from "./EditorContext";
import { GapMarker } from "./GapMarker";
import { SegmentRow } from "./SegmentRow";

export type SegmentListHandle = { revealSegment: (segmentId: string | null) => void };

type Props = {
  ref: Ref<SegmentListHandle>;
  editingId: string | null;
  /** False while the user types, when the list must not move with playback. */
  canFollow: boolean;
  isOffline: boolean;
  startMs?: number;
};

const getRowKey = (row: EditorRow): string => row.id;
const getRowType = (row: EditorRow): string => row.kind;

export function SegmentList({
  ref,
  editingId,
  canFollow,
  isOffline,
  startMs,
}: Props): ReactElement {
  const { editor, playback } = useEditorContext();
  const rows = useEditorState(editor, (state) => state.rows);
  const isRecording = useEditorState(editor, (state) => state.transcript.status === "recording");
  const source = useEditorState(editor, (state) => state.transcript.source);
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<EditorRow>>(null);
  const tappedIdRef = useRef<string | null>(null);
  const [hasScrolledAway, setHasScrolledAway] = useState(false);

  const revealSegment = useCallback(
    (segmentId: string | null, viewPosition = 0.25) => {
      const index = editor.store.getState().rows.findIndex(({ id }) => id === segmentId);
      if (index < 0) return;
      void listRef.current?.scrollToIndex({ index, viewPosition, animated: !isMotionReduced });
    },
    [editor, isMotionReduced],
  );
  useImperativeHandle(ref, () => ({ revealSegment }), [revealSegment]);

  useEffect(() => {
    if (!canFollow) return;
    return playback.store.subscribe(({ currentSegmentId, isPlaying: isMoving }, previous) => {
      if (currentSegmentId === previous.currentSegmentId) return;
      const isTapped = currentSegmentId === tappedIdRef.current;
      tappedIdRef.current = null;
      if (!isTapped && !(hasScrolledAway && isMoving)) revealSegment(currentSegmentId);
    });
  }, [playback, canFollow, hasScrolledAway, revealSegment]);

  useEffect(() => revealSegment(editingId, 0), [editingId, revealSegment]);

  const seekToSegment = useCallback(
    (segmentId: string) => {
      tappedIdRef.current = segmentId;
      setHasScrolledAway(false);
      playback.seekToSegment(segmentId);
    },
    [playback],
  );

  const renderRow = useCallback<ListRenderItem<EditorRow>>(
    ({ item }) =>
      item.kind === "gap" ? (
        <GapMarker gap={item} />
      ) : (
        <SegmentRow segmentId={item.id} isEditing={item.id === editingId} onSeek={seekToSegment} />
      ),
    [editingId, seekToSegment],
  );

  function revealStartSegment(): void {
    if (startMs === undefined) return;
    const segment = playback.getSegments().find((candidate) => candidate.startMs >= startMs);
    if (!segment) return;
    seekToSegment(segment.id);
    revealSegment(segment.id);
  }

  if (rows.length === 0) {
    const message = isRecording ? EDITOR_MESSAGES.recording : EDITOR_MESSAGES.noSpeech;
    const icon = isRecording ? "microphone" : "comment-slash";
    return <StateView icon={icon} section={source} {...message} />;
  }

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <>
            {isOffline && (
              <Banner tone="warning" style={styles.banner} {...EDITOR_MESSAGES.offline} />
            )}
            {isRecording && (
              <Banner tone="info" style={styles.banner} {...EDITOR_MESSAGES.recording} />
            )}
          </>
        }
        onLoad={revealStartSegment}
        // The keyboard shrinks the list, which can hide the field that raised it.
        onLayout={() => revealSegment(editingId, 0)}
        onScrollBeginDrag={() => setHasScrolledAway(playback.store.getState().isPlaying)}
      />
      {hasScrolledAway && isPlaying && canFollow && (
        <Button
          label="Follow playback"
          icon="crosshairs"
          section={source}
          style={styles.followButton}
          onPress={() => {
            setHasScrolledAway(false);
            revealSegment(playback.store.getState().currentSegmentId);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { margin: spacing.md, marginBottom: spacing.xs },
  followButton: {
    position: "absolute",
    bottom: spacing.md,
    alignSelf: "center",
    borderRadius: radii.pill,
  },
});
