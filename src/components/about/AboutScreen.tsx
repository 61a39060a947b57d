import { ABOUT_SECTIONS, ABOUT_SUMMARY } from "@sayline/core/about";
import Constants from "expo-constants";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="About Sayline" />
      <ScrollContent>
        <AppText>{ABOUT_SUMMARY}</AppText>
        {ABOUT_SECTIONS.map(({ title, entries }) => (
          <Section key={title} title={title}>
            <Card>
              {entries.map((entry) => (
                <Row key={entry.title} {...entry} />
              ))}
            </Card>
          </Section>
        ))}
        <AppText variant="detail">Version {Constants.expoConfig?.version}</AppText>
      </ScrollContent>
    </Screen>
  );
}
