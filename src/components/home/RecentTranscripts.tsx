import { useNavigation } from "@react-navigation/native";
import { describeError } from "@sayline/core/api";
import { spacing } from "@sayline/core/design";
import { LIBRARY_TEXTS, useTranscriptList } from "@sayline/core/library";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { OfflineBanner } from "@/components/library/OfflineBanner";
import { TranscriptRow } from "@/components/library/TranscriptRow";
import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Card } from "@/components/ui/Card";
import { LoadingView } from "@/components/ui/LoadingView";
import { Section } from "@/components/ui/Section";
import { TextLink } from "@/components/ui/TextLink";

const RECENT_COUNT = 4;

export function RecentTranscripts(): ReactElement {
  const navigation = useNavigation();
  const { items, isLoading, isOffline, error, refresh } = useTranscriptList();
  const isEmpty = items.length === 0 && !isLoading && !isOffline && !error;

  const seeAllLink = items.length > 0 && (
    <TextLink
      label="See all"
      style={styles.link}
      onPress={() => navigation.navigate("Tabs", { screen: "Library" })}
    />
  );

  return (
    <Section title="Recent" accessory={seeAllLink}>
      {isOffline && <OfflineBanner onRetry={refresh} />}
      {error && (
        <Banner
          tone="danger"
          message={describeError(error)}
          action={{ label: "Try again", onPress: refresh }}
        />
      )}
      <Card>
        {isLoading && <LoadingView label="Loading transcripts" />}
        {isEmpty && (
          <View style={styles.empty}>
            <AppText variant="rowTitle">{LIBRARY_TEXTS.emptyTitle}</AppText>
            <AppText variant="detail" style={styles.emptyMessage}>
              {LIBRARY_TEXTS.emptyMessage}
            </AppText>
          </View>
        )}
        {items.slice(0, RECENT_COUNT).map((item) => (
          <TranscriptRow
            key={item.id}
            item={item}
            onPress={() => navigation.navigate("Transcript", { transcriptId: item.id })}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.md },
  empty: { alignItems: "center", gap: spacing.xs, padding: spacing.xxl },
  emptyMessage: { textAlign: "center" },
});
