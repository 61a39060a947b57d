import { canSpeak, countCharacters, MAX_REPLY_LENGTH } from "@sayline/core/conversation";
import { radii, spacing } from "@sayline/core/design";
import { type ReactElement, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { CHROME_MAX_FONT_SCALE } from "@/components/captions/layout";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { usePalette } from "@/hooks/usePalette";

import { useReplyDraft } from "./useReplyDraft";

/** The compact layout shows the character count only from here on. */
const COUNT_WARNING_LENGTH = 450;

type Props = {
  /** Puts everything on one line, to leave the captions room above the keyboard. */
  isCompact: boolean;
  latestReplyText: string | undefined;
  onSpeak: (text: string) => void;
  onShowLarge: (text: string) => void;
  onOpenVoice: () => void;
};

export function ReplyComposer(props: Props): ReactElement {
  const { isCompact, latestReplyText, onSpeak, onShowLarge, onOpenVoice } = props;
  const palette = usePalette();
  const [draft, setDraft] = useReplyDraft();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(draft.trim());
  // `maxLength` would silently cut pasted text, so the user is asked to shorten it instead.
  const isTooLong = characterCount > MAX_REPLY_LENGTH;
  const restingBorderColor = isFocused ? palette.conversation.accent : palette.surface;
  const borderColor = isTooLong ? palette.danger : restingBorderColor;
  const largeText = draft.trim() || latestReplyText;
  const surfaceStyle = {
    backgroundColor: palette.surface,
    boxShadow: `0 1px 3px ${palette.shadow}`,
  };

  function speakDraft(): void {
    if (!canSpeak(draft)) return;
    onSpeak(draft);
    setDraft("");
  }

  const speakProps = {
    label: "Speak",
    icon: "volume-up",
    disabled: !canSpeak(draft),
    onPress: speakDraft,
  };

  return (
    <View style={[styles.composer, isCompact && styles.compactComposer]}>
      <View style={[styles.box, isCompact && styles.fill, surfaceStyle, { borderColor }]}>
        <TextInput
          aria-label="Your reply"
          placeholder="Type your reply"
          placeholderTextColor={palette.secondaryText}
          maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={speakDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          multiline
          submitBehavior="submit"
          returnKeyType="send"
          disableFullscreenUI
          style={[styles.input, isCompact && styles.compactInput, { color: palette.text }]}
        />
        {(!isCompact || characterCount >= COUNT_WARNING_LENGTH) && (
          <AppText
            variant="detail"
            color={isTooLong ? palette.danger : undefined}
            maxFontSizeMultiplier={CHROME_MAX_FONT_SCALE}
            style={styles.count}
          >
            {`${isTooLong ? "Too long to speak · " : ""}${characterCount} / ${MAX_REPLY_LENGTH}`}
          </AppText>
        )}
      </View>
      <View style={styles.actions}>
        {!isCompact && (
          <IconButton
            icon="sliders-h"
            label="Voice"
            onPress={onOpenVoice}
            style={[styles.square, surfaceStyle]}
          />
        )}
        <IconButton
          icon="expand"
          label="Show in large type"
          disabled={!largeText}
          onPress={() => largeText && onShowLarge(largeText)}
          style={[styles.square, surfaceStyle]}
        />
        {isCompact ? (
          <IconButton
            {...speakProps}
            color={palette.conversation.onStrong}
            style={[styles.square, { backgroundColor: palette.conversation.strong }]}
          />
        ) : (
          <Button {...speakProps} section="conversation" style={styles.speak} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  compactComposer: { flexDirection: "row", alignItems: "flex-end" },
  fill: { flex: 1 },
  box: {
    flexGrow: 1,
    justifyContent: "space-between",
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  input: {
    flexGrow: 1,
    minHeight: 49,
    maxHeight: 132,
    paddingHorizontal: 14,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    outlineWidth: 0,
    outlineStyle: "solid",
    fontSize: 19,
    textAlignVertical: "top",
  },
  compactInput: { maxHeight: 76 },
  count: { paddingHorizontal: 14, paddingBottom: 6, textAlign: "right" },
  actions: { flexDirection: "row", gap: spacing.sm },
  square: { minWidth: 52, minHeight: 52 },
  speak: { flex: 1, paddingHorizontal: spacing.sm },
});
