import { radii, type SectionName, spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { SOURCE_ICONS } from "@/data/sourceIcons";
import { usePalette } from "@/hooks/usePalette";

type Props = { section: SectionName; kicker: string; title: string; onPress: () => void };

export function ActionTile({ section, kicker, title, onPress }: Props): ReactElement {
  const { soft, accent } = usePalette()[section];
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={kicker}
      style={[styles.tile, { backgroundColor: soft }]}
      onPress={onPress}
    >
      <Icon name={SOURCE_ICONS[section]} color={accent} size={30} />
      <View style={styles.labels}>
        <AppText variant="sectionHeader" color={accent}>
          {kicker}
        </AppText>
        <AppText variant="cardTitle">{title}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The tiles share a row while their text fits, and stack on a narrow screen or with large text.
  tile: { flexGrow: 1, minWidth: "47%", gap: spacing.xl, padding: 18, borderRadius: radii.card },
  labels: { gap: 2 },
});
