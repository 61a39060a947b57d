import { fontSizes, MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import { useEditorState, useFindReplace } from "@sayline/core/editor";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "./EditorContext";
import { VocabularyOfferBar } from "./VocabularyOfferBar";

export function FindBar({ onClose }: { onClose: () => void }): ReactElement {
  const { editor, revealSegment } = useEditorContext();
  const palette = usePalette();
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const find = useFindReplace(editor);
  const [isReplacing, setIsReplacing] = useState(false);
  const hasNoMatch = find.matchCount === 0;
  const activeSegmentId = find.activeMatch?.segmentId ?? null;
  useAnnouncement(find.summary);
  useEffect(() => revealSegment(activeSegmentId), [activeSegmentId, revealSegment]);

  return (
    <View style={[styles.bar, { borderBottomColor: palette.divider }]}>
      <View style={styles.row}>
        <FindField
          placeholder="Find"
          value={find.query}
          autoFocus
          returnKeyType="search"
          onChangeText={find.setQuery}
        />
        <IconButton
          icon="chevron-up"
          label="Previous match"
          size={17}
          disabled={hasNoMatch}
          onPress={find.findPrevious}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          size={17}
          disabled={hasNoMatch}
          onPress={find.findNext}
        />
        <IconButton icon="times" label="Close find" onPress={onClose} />
      </View>
      <View style={styles.row}>
        <AppText variant="detail" maxFontSizeMultiplier={1.3} style={styles.summary}>
          {find.summary}
        </AppText>
        <FindAction
          label="Whole words"
          isChecked={find.isWholeWord}
          onPress={() => find.setIsWholeWord(!find.isWholeWord)}
        />
        {isEditable && (
          <FindAction
            label="Replace"
            isChecked={isReplacing}
            onPress={() => setIsReplacing(!isReplacing)}
          />
        )}
      </View>
      {isReplacing && (
        <View style={[styles.row, styles.replaceRow]}>
          <FindField
            placeholder="Replace with"
            value={find.replacement}
            autoFocus
            returnKeyType="done"
            onChangeText={find.setReplacement}
          />
          <FindAction label="Replace" disabled={hasNoMatch} onPress={find.replaceActive} />
          <FindAction
            label="All"
            aria-label="Replace all"
            disabled={hasNoMatch}
            onPress={find.replaceAll}
          />
        </View>
      )}
      {find.vocabularyOffer && <VocabularyOfferBar offer={find.vocabularyOffer} />}
    </View>
  );
}

function FindField(props: TextInputProps): ReactElement {
  const { canvas, text, secondaryText, live } = usePalette();
  return (
    <TextInput
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      disableFullscreenUI
      maxFontSizeMultiplier={1.5}
      placeholderTextColor={secondaryText}
      style={[styles.field, { backgroundColor: canvas, color: text, outlineColor: live.accent }]}
      {...props}
    />
  );
}

type FindActionProps = Omit<TouchableProps, "children"> & { label: string; isChecked?: boolean };

/** A text button, or a checkbox if it has `isChecked`. */
function FindAction({ label, isChecked, ...props }: FindActionProps): ReactElement {
  const { accent } = usePalette().live;
  const isCheckbox = isChecked !== undefined;
  return (
    <Touchable
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isChecked}
      style={styles.action}
      {...props}
    >
      {isCheckbox && (
        <Icon name={isChecked ? "check-square" : "square"} isOutline={!isChecked} color={accent} />
      )}
      <AppText variant="label" color={accent} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm, borderBottomWidth: 1 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  replaceRow: { paddingBottom: spacing.sm },
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    fontSize: fontSizes.body,
  },
  summary: { flex: 1, paddingLeft: spacing.sm },
  action: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 10,
  },
});
