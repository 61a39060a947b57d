import { spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { CENTERED_COLUMN } from "@/components/ui/layout";
import { Screen, TAB_SCREEN_EDGES } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";

import { AccountSection } from "./AccountSection";
import { CaptioningSection } from "./CaptioningSection";
import { CaptionStyleControls } from "./CaptionStyleControls";
import { PreviewHeader } from "./PreviewHeader";
import { SaveWarning } from "./SaveWarning";
import { SpeechSection } from "./SpeechSection";

export function SettingsScreen(): ReactElement {
  return (
    <Screen edges={TAB_SCREEN_EDGES}>
      <AppText variant="screenTitle" role="heading" style={styles.title}>
        Settings
      </AppText>
      <PreviewHeader />
      <ScrollContent contentContainerStyle={styles.content}>
        <SaveWarning />
        <Section title="Caption style">
          <Card>
            <CaptionStyleControls />
          </Card>
        </Section>
        <SpeechSection />
        <CaptioningSection />
        <AccountSection />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: {
    ...CENTERED_COLUMN,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  content: { paddingTop: spacing.xs },
});
