import { spacing } from "@sayline/core/design";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./AppText";

type Props = { title: string; accessory?: ReactNode; children: ReactNode };

/** Content under an uppercase header. */
export function Section({ title, accessory, children }: Props): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText variant="sectionHeader" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
});
