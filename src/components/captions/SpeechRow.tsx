import { getSpeakerColor, spacing } from "@sayline/core/design";
import type { CaptionTextRow } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";

import { CaptionText } from "./CaptionText";

export type SpeechRowActions = {
  onConfirm: (row: CaptionTextRow) => void;
  onNameSpeaker: (row: CaptionTextRow) => void;
};

const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Check, copy or bookmark" }];

type Props = { row: CaptionTextRow; actions?: SpeechRowActions };

export function SpeechRow({ row, actions }: Props): ReactElement {
  const { colors } = useCaptionStyle();
  const speakerColor = getSpeakerColor(colors.palette, row.speakerIndex);

  return (
    <>
      {row.isTurnStart && (
        <Touchable
          testID="speaker-label"
          accessibilityHint="Gives this speaker a name"
          onPress={() => actions?.onNameSpeaker(row)}
          style={styles.speaker}
        >
          <AppText variant="sectionHeader" color={speakerColor} style={styles.speakerLabel}>
            {row.speakerLabel}
          </AppText>
          {actions && <Icon name="pen" size={10} color={speakerColor} />}
        </Touchable>
      )}
      <Pressable
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => actions?.onConfirm(row)}
        onLongPress={() => actions?.onConfirm(row)}
        style={({ pressed }) => [!row.isTurnStart && styles.paragraph, pressed && styles.pressed]}
      >
        <View>
          <CaptionText testID="final-caption" spans={row.spans} />
          {row.isBookmarked && (
            <View role="img" aria-label="Bookmarked" style={styles.bookmark}>
              <Icon name="bookmark" size={14} color={speakerColor} />
            </View>
          )}
        </View>
      </Pressable>
    </>
  );
}

const styles = StyleSheet.create({
  speaker: {
    flexDirection: "row",
    alignItems: "baseline",
    alignSelf: "flex-start",
    gap: spacing.sm,
    minHeight: 44,
    maxWidth: "100%",
    paddingTop: spacing.xl,
    paddingRight: spacing.lg,
  },
  speakerLabel: { flexShrink: 1 },
  paragraph: { paddingTop: spacing.lg },
  pressed: { opacity: 0.65 },
  bookmark: { position: "absolute", top: spacing.sm, left: -17 },
});
