import { spacing } from "@sayline/core/design";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FittedText } from "@/components/captions/FittedText";
import { LatestCaptions } from "@/components/captions/LatestCaptions";
import { RotatingView } from "@/components/captions/RotatingView";
import { AppText } from "@/components/ui/AppText";

/** The rotated half: the other person's own captions, and the user's reply in large type. */
export function PartnerView({ replyText }: { replyText: string | undefined }): ReactElement {
  const { colors, lineHeight } = useCaptionStyle();
  const { conversation } = colors.palette;

  return (
    <View aria-hidden style={[styles.container, { borderColor: colors.divider }]}>
      <RotatingView isRotated style={styles.content}>
        <LatestCaptions
          style={replyText ? [styles.captions, { height: lineHeight }] : styles.fill}
        />
        {replyText ? (
          <FittedText
            text={replyText}
            style={[styles.fill, { backgroundColor: conversation.soft }]}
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
  container: { flex: 1.4, overflow: "hidden", borderBottomWidth: 1 },
  content: { flex: 1, gap: spacing.sm, paddingTop: spacing.sm },
  fill: { flex: 1 },
  captions: { maxHeight: "30%" },
  hint: { paddingHorizontal: spacing.xl },
});
