import { MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import { usePreferences } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";
import { usePalette } from "@/hooks/usePalette";

type Props = { onSpeak: (text: string) => void; onEdit: () => void };

export function QuickPhrases({ onSpeak, onEdit }: Props): ReactElement {
  const { conversation, secondaryText } = usePalette();
  const { quickPhrases } = usePreferences().preferences;

  return (
    <View style={styles.row}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.phrases}
      >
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
      <IconButton
        icon="pen"
        size={16}
        label="Edit quick phrases"
        color={secondaryText}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.sm },
  phrases: { alignItems: "center", gap: spacing.sm, paddingLeft: spacing.lg },
  chip: {
    justifyContent: "center",
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: 300,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  label: { fontSize: 15 },
});
