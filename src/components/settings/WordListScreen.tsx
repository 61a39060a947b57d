import { spacing } from "@sayline/core/design";
import { useWordList, WORD_LIST_TEXTS } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { TextField } from "@/components/ui/TextField";
import { TextLink } from "@/components/ui/TextLink";
import { usePalette } from "@/hooks/usePalette";
import type { ScreenProps } from "@/navigation/routes";

import { SaveWarning } from "./SaveWarning";

export function WordListScreen({ route }: ScreenProps<"WordList">): ReactElement {
  const palette = usePalette();
  const texts = WORD_LIST_TEXTS[route.params.list];
  const { words, input, error, setInput, addInput, removeWord } = useWordList(route.params.list);
  return (
    <Screen>
      <ScreenHeader title={texts.title} />
      <ScrollContent>
        <AppText color={palette.secondaryText}>{texts.description}</AppText>
        <TextField
          label={texts.fieldLabel}
          value={input}
          error={error}
          onChangeText={setInput}
          onSubmitEditing={addInput}
          submitBehavior="submit"
          autoCapitalize="words"
          autoCorrect={false}
          accessory={<TextLink label="Add" style={styles.add} onPress={addInput} />}
        />
        <SaveWarning />
        <Card>
          {words.length === 0 && (
            <AppText variant="detail" style={styles.empty}>
              {texts.emptyMessage}
            </AppText>
          )}
          {[...words].reverse().map((word) => (
            <Row
              key={word}
              title={word}
              style={styles.word}
              accessory={
                <IconButton
                  icon="times"
                  label={`Remove ${word}`}
                  size={16}
                  color={palette.secondaryText}
                  onPress={() => removeWord(word)}
                />
              }
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  add: { paddingHorizontal: spacing.lg },
  empty: { padding: spacing.xxl, textAlign: "center" },
  word: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
});
