import { spacing } from "@sayline/core/design";
import { getContrastWarning, useDisplaySettings } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { CENTERED_COLUMN } from "@/components/ui/layout";

import { CaptionPreview } from "./CaptionPreview";

/** The caption preview and its contrast warning, which stay in view above the controls. */
export function PreviewHeader(): ReactElement {
  const [display] = useDisplaySettings();
  const warning = getContrastWarning(display);
  return (
    <View style={styles.header}>
      <CaptionPreview />
      {warning && <Banner tone="warning" message={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CENTERED_COLUMN,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
});
