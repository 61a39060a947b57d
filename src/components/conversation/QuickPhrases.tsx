import { MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import { usePreferences } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

type Props = { onSpeak: (text: string) => void; onEdit: () => void };

export function QuickPhrases({ onSpeak, onEdit }: Props): ReactElement {
  const { conversation } = usePalette();
  const { quickPhrases } = usePreferences().preferences;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.phrases}
    >
      <IconButton
        icon="pen"
        size={14}
        label="Edit quick phrases"
        color={conversation.accent}
        onPress={onEdit}
        style={[styles.editButton, { borderColor: conversation.soft }]}
      />
      {quickPhrases.length === 0 && <AppText variant="detail">No quick phrases yet</AppText>}
      {quickPhrases.map((phrase, index) => (
        <Touchable
          key={index}
          accessibilityHint="Speaks this phrase"
          onPress={() => onSpeak(phrase)}
          style={[styles.chip, { backgroundColor: conversation.soft }]}
        >
          <AppText
            variant="label"
            color={conversation.accent}
            numberOfLines={1}
            style={styles.label}
          >
            {phrase}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  editButton: { borderWidth: 2, borderRadius: radii.pill },
  phrases: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 300,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { fontSize: 15 },
});
