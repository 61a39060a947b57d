import { radii, type SectionName, spacing } from "@sayline/core/design";
import { LIVE_TEXT } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon, type IconName } from "@/components/ui/Icon";

import { CaptionText } from "./CaptionText";

export type Tip = { icon: IconName; text: string };

type Props = { section: SectionName; detail: string; tips: Tip[] };

/** Stands where the captions will appear. Its title is in their style, as a preview of it. */
export function IdleMessage({ section, detail, tips }: Props): ReactElement {
  const { palette, partialText } = useCaptionStyle().colors;
  const { soft, accent } = palette[section];
  return (
    <ScrollView style={styles.fill} contentContainerStyle={styles.content}>
      <CaptionText role="heading">{LIVE_TEXT.idle.title}</CaptionText>
      <AppText color={partialText} style={styles.detail}>
        {detail}
      </AppText>
      {tips.map(({ icon, text }) => (
        <View key={text} style={styles.tip}>
          <View style={[styles.tipIcon, { backgroundColor: soft }]}>
            <Icon name={icon} color={accent} />
          </View>
          <AppText color={palette.text} style={styles.tipText}>
            {text}
          </AppText>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  detail: { marginTop: spacing.xs, marginBottom: spacing.md },
  tip: { flexDirection: "row", alignItems: "center", gap: spacing.lg, marginTop: spacing.lg },
  tipIcon: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
  },
  tipText: { flex: 1, fontSize: 15, lineHeight: 21 },
});
