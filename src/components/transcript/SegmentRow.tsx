import { getSpeakerColor, MIN_TOUCH_TARGET, mixColors, spacing } from "@sayline/core/design";
import { useEditorState, useSegment } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { hasMedia, usePlaybackState } from "@sayline/core/playback";
import { memo, type ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "./EditorContext";
import { SegmentField, SegmentText } from "./SegmentText";

type Props = { segmentId: string; isEditing: boolean; onSeek: (segmentId: string) => void };

/** Subscribes to its own segment, so a keystroke or a playback step re-renders no other row. */
export const SegmentRow = memo(function SegmentRow(props: Props): ReactElement | null {
  const { segmentId, isEditing, onSeek } = props;
  const { editor, playback, editSegment } = useEditorContext();
  const palette = usePalette();
  const view = useSegment(editor, segmentId);
  const source = useEditorState(editor, (state) => state.transcript.source);
  const isPlayable = useEditorState(editor, (state) => hasMedia(state.transcript));
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const isCurrent = usePlaybackState(playback, (state) => state.currentSegmentId === segmentId);
  if (!view) return null;

  const { segment, speakerLabel, speakerIndex } = view;
  const { soft, accent } = palette[source];
  const time = formatTime(segment.startMs);
  const startEditing = isEditable ? () => editSegment(segmentId) : undefined;
  const bookmarkNote = segment.isBookmarked ? ", bookmarked" : "";
  const actions = [
    { name: "edit", label: "Edit" },
    { name: "bookmark", label: segment.isBookmarked ? "Remove bookmark" : "Bookmark" },
  ];

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === "edit") editSegment(segmentId);
    if (nativeEvent.actionName === "bookmark") editor.toggleBookmark(segmentId);
  }

  const heading = (
    <View style={styles.heading}>
      <AppText
        variant="label"
        color={getSpeakerColor(palette, speakerIndex)}
        numberOfLines={1}
        style={styles.speaker}
      >
        {speakerLabel}
      </AppText>
      <AppText variant="detail">{time}</AppText>
      {segment.isBookmarked && <Icon name="bookmark" color={accent} size={13} />}
    </View>
  );

  return (
    <View
      style={[
        styles.row,
        { borderBottomColor: palette.divider },
        isCurrent && { backgroundColor: mixColors(palette.surface, soft, 0.5) },
      ]}
    >
      {isCurrent && <View style={[styles.currentMarker, { backgroundColor: accent }]} />}
      {isEditing ? (
        <View style={styles.content}>
          {heading}
          <SegmentField key={segmentId} segment={segment} borderColor={accent} />
        </View>
      ) : (
        <>
          <Touchable
            testID="segment"
            aria-label={`${speakerLabel}, ${time}${bookmarkNote}: ${segment.text}`}
            aria-selected={isCurrent}
            accessibilityHint={isPlayable ? "Moves playback here" : undefined}
            accessibilityActions={isEditable ? actions : undefined}
            onAccessibilityAction={handleAction}
            style={styles.content}
            onPress={isPlayable ? () => onSeek(segmentId) : startEditing}
            onLongPress={startEditing}
          >
            {heading}
            <SegmentText segment={segment} />
          </Touchable>
          {isEditable && (
            // A screen reader offers Edit as an action of the row, which halves the stops.
            <IconButton
              icon="pen"
              label={`Edit line at ${time}`}
              accessibilityElementsHidden
              importantForAccessibility="no-hide-descendants"
              color={palette.outline}
              size={13}
              style={styles.editButton}
              onPress={startEditing}
            />
          )}
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1 },
  currentMarker: { position: "absolute", top: 0, bottom: 0, width: 4 },
  content: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: 14 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: MIN_TOUCH_TARGET - spacing.lg,
  },
  speaker: { flexShrink: 1, fontWeight: "700" },
  editButton: { position: "absolute", top: 0, right: spacing.xs },
});
