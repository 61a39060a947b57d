import { radii, spacing } from "@sayline/core/design";
import { EDITOR_MESSAGES, type EditorSegment, useTextParts } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { type ReactElement, useState } from "react";
import { StyleSheet, Text, TextInput } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "./EditorContext";
import { useTranscriptTextStyle } from "./useTranscriptTextStyle";

export function SegmentText({ segment }: { segment: EditorSegment }): ReactElement {
  const palette = usePalette();
  const textStyle = useTranscriptTextStyle();
  const parts = useTextParts(useEditorContext().editor, segment);
  const partStyles = {
    plain: null,
    match: { color: palette.onHighlight, backgroundColor: palette.highlight },
    activeMatch: { color: palette.surface, backgroundColor: palette.text },
  };
  if (segment.text.trim() === "") {
    return <AppText variant="detail">{EDITOR_MESSAGES.emptySegment}</AppText>;
  }
  return (
    <AppText style={textStyle}>
      {parts.map(({ text, kind }, index) => (
        <Text key={index} style={partStyles[kind]}>
          {text}
        </Text>
      ))}
    </AppText>
  );
}

type FieldProps = { segment: EditorSegment; borderColor: string };

export function SegmentField({ segment, borderColor }: FieldProps): ReactElement {
  const { editor, editSegment, setCursorIndex } = useEditorContext();
  const palette = usePalette();
  const textStyle = useTranscriptTextStyle();
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <TextInput
      aria-label={`Text at ${formatTime(segment.startMs)}`}
      value={segment.text}
      placeholder={EDITOR_MESSAGES.emptySegment}
      placeholderTextColor={palette.secondaryText}
      autoFocus
      multiline
      scrollEnabled={false}
      disableFullscreenUI
      maxFontSizeMultiplier={2}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={[
        styles.field,
        textStyle,
        {
          minHeight: contentHeight,
          color: palette.text,
          backgroundColor: palette.surface,
          outlineColor: borderColor,
        },
      ]}
      onChangeText={(text) => editor.setText(segment.id, text)}
      onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.start)}
      onContentSizeChange={({ nativeEvent }) =>
        setContentHeight(Math.floor(nativeEvent.contentSize.height))
      }
      onSubmitEditing={() => editSegment(null)}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps each word where it was before the field opened.
  field: {
    marginTop: spacing.xs,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control - spacing.xs,
    outlineWidth: 2,
    outlineStyle: "solid",
    textAlignVertical: "top",
  },
});
