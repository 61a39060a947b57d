import { type SectionName, spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = {
  icon: IconName;
  title: string;
  message: string;
  section?: SectionName;
  /** The next step: buttons or a progress bar. */
  children?: ReactNode;
};

/** Fills a screen that has no content to show: empty, failed or waiting for a permission. */
export function StateView({
  icon,
  title,
  message,
  section = "live",
  children,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <View style={[styles.badge, { backgroundColor: palette[section].soft }]}>
        <Icon name={icon} color={palette[section].accent} size={42} />
      </View>
      <AppText variant="cardTitle" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color={palette.secondaryText} style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xl },
  badge: {
    width: 108,
    height: 108,
    borderRadius: 54,
    alignItems: "center",
    justifyContent: "center",
  },
  title: { marginTop: spacing.screen, fontSize: 24, textAlign: "center" },
  message: { marginTop: spacing.sm, maxWidth: 340, textAlign: "center" },
  actions: { marginTop: spacing.xl, minWidth: 200, maxWidth: "100%", gap: spacing.sm },
});
