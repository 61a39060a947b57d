import { getSpeakerColor, palettes, spacing } from "@sayline/core/design";
import { useSegment } from "@sayline/core/editor";
import { getCaptionPage, useCaptionSegmentId, usePlaybackState } from "@sayline/core/playback";
import { useCaptionStyle } from "@sayline/core/preferences";
import { type ReactElement, useState } from "react";
import { StyleSheet, Text, useWindowDimensions, View } from "react-native";

import { useEditorContext } from "../EditorContext";
import { useTranscriptTextStyle } from "../useTranscriptTextStyle";

const MAX_HEIGHT_FRACTION = 0.3;
const CAPTION_LINE_COUNT = 2;
/** A generous mean glyph width, so that a page of text fits its lines in every caption font. */
const GLYPH_WIDTH_EM = 0.62;

/** The picture, with the current words over it in the user's caption colours. */
export function VideoPane({ isFilling }: { isFilling: boolean }): ReactElement {
  const { playback } = useEditorContext();
  const player = usePlaybackState(playback, (state) => state.player);
  const segmentId = useCaptionSegmentId(playback);
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width);
  const height = Math.min((width * 9) / 16, windowSize.height * MAX_HEIGHT_FRACTION);
  return (
    <View
      style={[styles.pane, isFilling ? styles.filling : { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {player?.renderVideo?.()}
      {segmentId && <VideoCaption segmentId={segmentId} width={width} />}
    </View>
  );
}

function VideoCaption({ segmentId, width }: { segmentId: string; width: number }) {
  const { editor, playback } = useEditorContext();
  const { colors } = useCaptionStyle();
  const textStyle = useTranscriptTextStyle();
  const view = useSegment(editor, segmentId);
  const lineLength = (width - 2 * spacing.screen) / (textStyle.fontSize * GLYPH_WIDTH_EM);
  const text = usePlaybackState(playback, ({ positionMs }) =>
    view ? getCaptionPage(view.segment, positionMs, lineLength * CAPTION_LINE_COUNT) : "",
  );
  if (!view) return null;
  // The list below holds the same words at the system's text size, and for the screen reader.
  return (
    <View
      aria-hidden
      testID="video-caption"
      style={[styles.caption, { backgroundColor: colors.background }]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.speaker, { color: getSpeakerColor(colors.palette, view.speakerIndex) }]}
      >
        {view.speakerLabel}
      </Text>
      <Text allowFontScaling={false} style={[textStyle, { color: colors.text }]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { justifyContent: "flex-end", overflow: "hidden", backgroundColor: palettes.dark.canvas },
  filling: { flex: 1 },
  caption: {
    alignSelf: "flex-start",
    margin: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
  },
  speaker: { fontSize: 12, fontWeight: "700" },
});
