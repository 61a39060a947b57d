import { radii, spacing } from "@sayline/core/design";
import type { CaptionTextRow } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

import { CaptionText } from "./CaptionText";

/** The user already knows what they typed, so it takes less room than what they must read. */
const TEXT_SCALE = 0.8;

export function TypedRow({ row }: { row: CaptionTextRow }): ReactElement {
  const { fontSize, lineHeight, colors } = useCaptionStyle();
  const { conversation, text } = colors.palette;
  return (
    <View accessible style={[styles.bubble, { backgroundColor: conversation.soft }]}>
      <AppText variant="sectionHeader" color={conversation.accent}>
        {row.speakerLabel}
      </AppText>
      <CaptionText
        testID="typed-line"
        style={{
          color: text,
          fontSize: fontSize * TEXT_SCALE,
          lineHeight: lineHeight * TEXT_SCALE,
        }}
      >
        {row.text}
      </CaptionText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "88%",
    gap: 2,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
});
