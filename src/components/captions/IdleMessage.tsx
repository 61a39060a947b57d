import { spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";

import { CaptionText } from "./CaptionText";

type Props = { title: string; detail: string };

/** Stands where the captions will appear, in their style, so it is also a preview of that style. */
export function IdleMessage({ title, detail }: Props): ReactElement {
  const { colors } = useCaptionStyle();
  return (
    <ScrollView style={styles.container} contentContainerStyle={styles.content}>
      <CaptionText role="heading">{title}</CaptionText>
      <AppText color={colors.partialText}>{detail}</AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "flex-end",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
});
