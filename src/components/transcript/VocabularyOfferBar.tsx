import { MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import { describeVocabularyOffer, type VocabularyOffer } from "@sayline/core/editor";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useToast } from "@/components/ui/Toast";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

export function VocabularyOfferBar({ offer }: { offer: VocabularyOffer }): ReactElement {
  const { soft, accent } = usePalette().live;
  const showToast = useToast();
  const question = describeVocabularyOffer(offer.word);
  useAnnouncement(question);
  return (
    <View style={[styles.bar, { backgroundColor: soft }]}>
      <AppText variant="detail" color={accent} maxFontSizeMultiplier={1.3} style={styles.question}>
        {question}
      </AppText>
      <Button
        label="Add"
        style={styles.addButton}
        onPress={() => {
          offer.accept();
          showToast({ message: `“${offer.word}” is in your vocabulary` });
        }}
      />
      <IconButton icon="times" label="Not now" color={accent} size={17} onPress={offer.dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  question: { flex: 1, paddingRight: spacing.sm },
  addButton: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
});
