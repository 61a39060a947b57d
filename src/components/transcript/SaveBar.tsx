import { MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import { describeUnsavedChanges, EDITOR_MESSAGES, useEditorState } from "@sayline/core/editor";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "./EditorContext";

/** Undo, redo, the count of unsaved changes and Save. It appears with the first edit. */
export function SaveBar(): ReactElement | null {
  const { editor, revealSegment } = useEditorContext();
  const palette = usePalette();
  const { canUndo, canRedo, unsavedChangeCount, saveStatus, saveError, hasDraftWriteFailed } =
    useEditorState(editor, (state) => state);
  const [isStacked, setIsStacked] = useState(false);
  const isVisible = canUndo || canRedo || unsavedChangeCount > 0;
  const summary = describeUnsavedChanges(unsavedChangeCount);
  useAnnouncement(isVisible ? summary : null);
  if (!isVisible) return null;

  return (
    <View style={[styles.bar, { borderTopColor: palette.divider }]}>
      {saveError && unsavedChangeCount > 0 && (
        <Banner tone="danger" title="Not saved yet" message={saveError} style={styles.banner} />
      )}
      {hasDraftWriteFailed && (
        <Banner tone="warning" style={styles.banner} {...EDITOR_MESSAGES.draftWriteFailed} />
      )}
      {isStacked && (
        <AppText variant="detail" style={styles.stackedSummary}>
          {summary}
        </AppText>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="undo-alt"
          label="Undo"
          size={18}
          disabled={!canUndo}
          onPress={() => revealSegment(editor.undo())}
        />
        <IconButton
          icon="redo-alt"
          label="Redo"
          size={18}
          disabled={!canRedo}
          onPress={() => revealSegment(editor.redo())}
        />
        <View
          style={styles.summary}
          // Large text does not fit between the buttons, so it moves to a line of its own.
          onLayout={({ nativeEvent }) => {
            if (nativeEvent.layout.height > MIN_TOUCH_TARGET) setIsStacked(true);
          }}
        >
          {!isStacked && <AppText variant="detail">{summary}</AppText>}
        </View>
        <Button
          label="Save"
          isBusy={saveStatus === "saving"}
          disabled={unsavedChangeCount === 0}
          style={styles.saveButton}
          onPress={editor.save}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingVertical: 10, borderTopWidth: 1 },
  banner: { marginHorizontal: spacing.md },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xs,
    paddingRight: spacing.screen,
  },
  summary: { flex: 1, paddingHorizontal: spacing.xs },
  stackedSummary: { paddingHorizontal: spacing.screen },
  saveButton: { minWidth: 96, minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
});
