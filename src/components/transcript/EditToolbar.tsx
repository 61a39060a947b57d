import { radii, spacing } from "@sayline/core/design";
import { useSegment } from "@sayline/core/editor";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useToast } from "@/components/ui/Toast";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "./EditorContext";

/** The actions on the segment whose field is open. It sits directly above the keyboard. */
export function EditToolbar({ segmentId }: { segmentId: string }): ReactElement | null {
  const { editor, editSegment, getCursorIndex, openSheet } = useEditorContext();
  const palette = usePalette();
  const showToast = useToast();
  const view = useSegment(editor, segmentId);
  if (!view) return null;
  const { segment, canMergeWithNext } = view;
  const isTyped = segment.origin === "typed";

  function splitAtCursor(): void {
    const newSegmentId = editor.splitSegment(segmentId, getCursorIndex());
    if (newSegmentId) editSegment(newSegmentId);
    else showToast({ icon: "i-cursor", message: "Put the cursor between two words, then Split." });
  }

  return (
    <View role="toolbar" style={[styles.toolbar, { borderTopColor: palette.divider }]}>
      <Tool
        icon="user"
        label="Speaker"
        aria-label="Change speaker"
        disabled={isTyped}
        onPress={() => openSheet({ kind: "reassign", segmentId })}
      />
      <Tool
        icon="cut"
        label="Split"
        aria-label="Split at cursor"
        disabled={isTyped}
        onPress={splitAtCursor}
      />
      <Tool
        icon="compress-alt"
        label="Merge"
        aria-label="Merge with next"
        disabled={!canMergeWithNext}
        onPress={() => editor.mergeWithNext(segmentId)}
      />
      <Tool
        icon="bookmark"
        label="Bookmark"
        aria-label={segment.isBookmarked ? "Remove bookmark" : "Bookmark"}
        isOutline={!segment.isBookmarked}
        onPress={() => editor.toggleBookmark(segmentId)}
      />
      <Tool icon="check" label="Done" isPrimary onPress={() => editSegment(null)} />
    </View>
  );
}

type ToolProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  label: string;
  isOutline?: boolean;
  isPrimary?: boolean;
};

function Tool({ icon, label, isOutline, isPrimary, ...props }: ToolProps): ReactElement {
  const { text, live } = usePalette();
  const color = isPrimary ? live.onStrong : text;
  return (
    <Touchable style={[styles.tool, isPrimary && { backgroundColor: live.strong }]} {...props}>
      <Icon name={icon} color={color} size={17} isOutline={isOutline} />
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.15} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
  tool: {
    flexGrow: 1,
    minWidth: 52,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  label: { fontSize: 12 },
});
