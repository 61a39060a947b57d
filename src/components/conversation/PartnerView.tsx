import { radii, spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FittedText } from "@/components/captions/FittedText";
import { LatestCaptions } from "@/components/captions/LatestCaptions";
import { RotatingView } from "@/components/captions/RotatingView";
import { AppText } from "@/components/ui/AppText";

type Props = {
  replyText: string | undefined;
  /** Leaves most of the height to the user's own captions. */
  isCompact: boolean;
};

/** The rotated half: the other person's own captions, and the user's reply in large type. */
export function PartnerView({ replyText, isCompact }: Props): ReactElement {
  const { colors, lineHeight } = useCaptionStyle();
  const { conversation } = colors.palette;

  return (
    <View
      aria-hidden
      style={[
        styles.container,
        isCompact && styles.compactContainer,
        { borderColor: colors.divider },
      ]}
    >
      <RotatingView isRotated style={styles.content}>
        {!(isCompact && replyText) && (
          <LatestCaptions
            style={replyText ? [styles.captions, { height: lineHeight * 2 }] : styles.fill}
          />
        )}
        {replyText ? (
          <FittedText
            text={replyText}
            style={[styles.reply, { backgroundColor: conversation.soft }]}
          />
        ) : (
          <AppText variant="label" color={conversation.accent} style={styles.hint}>
            Speak normally. My replies will appear here.
          </AppText>
        )}
      </RotatingView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1.7, overflow: "hidden", borderBottomWidth: 1 },
  compactContainer: { flex: 0.7 },
  content: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
  fill: { flex: 1 },
  captions: { maxHeight: "40%" },
  reply: { flex: 1, marginHorizontal: spacing.sm, borderRadius: radii.card },
  hint: { paddingHorizontal: spacing.xl },
});
