import { describeError } from "@sayline/core/api";
import { spacing } from "@sayline/core/design";
import { useLanguages, usePreferences } from "@sayline/core/preferences";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { LoadingView } from "@/components/ui/LoadingView";
import { OptionRow } from "@/components/ui/OptionRow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";

export function LanguageRow(): ReactElement {
  const {
    preferences: { voice },
    updatePreferences,
  } = usePreferences();
  const { data: languages, isPending, error, refetch } = useLanguages();
  const [isOpen, setIsOpen] = useState(false);
  const selected = languages?.find(({ code }) => code === voice.language);

  function selectLanguage(language: string): void {
    updatePreferences({ voice: { ...voice, language } });
    setIsOpen(false);
  }

  return (
    <>
      <Row title="Language" value={selected?.label ?? ""} onPress={() => setIsOpen(true)} />
      <Sheet title="Language" hasRows isVisible={isOpen} onClose={() => setIsOpen(false)}>
        {isPending && <LoadingView label="Loading languages" />}
        {languages?.map(({ code, label }) => (
          <OptionRow
            key={code}
            title={label}
            isSelected={code === voice.language}
            onPress={() => selectLanguage(code)}
          />
        ))}
        {error ? (
          <Banner
            tone="danger"
            message={describeError(error)}
            action={{ label: "Try again", onPress: () => void refetch() }}
            style={styles.note}
          />
        ) : (
          <AppText variant="detail" style={styles.note}>
            These are the languages that your Sayline server can caption.
          </AppText>
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.screen, marginTop: spacing.sm },
});
