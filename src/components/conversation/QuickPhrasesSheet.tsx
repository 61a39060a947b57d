import { countCharacters, MAX_REPLY_LENGTH } from "@sayline/core/conversation";
import { spacing } from "@sayline/core/design";
import { usePreferences } from "@sayline/core/preferences";
import { cleanText } from "@sayline/core/transcripts";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { usePalette } from "@/hooks/usePalette";

const MAX_PHRASE_COUNT = 50;

function validatePhrase(phrase: string, otherPhrases: string[]): string | null {
  if (countCharacters(phrase) > MAX_REPLY_LENGTH)
    return `Use at most ${MAX_REPLY_LENGTH} characters.`;
  if (otherPhrases.includes(phrase)) return "That phrase is already in the list.";
  if (otherPhrases.length >= MAX_PHRASE_COUNT) {
    return `The list holds up to ${MAX_PHRASE_COUNT} phrases. Remove one first.`;
  }
  return null;
}

type Props = { isVisible: boolean; onClose: () => void };

/** Adds, changes, reorders and removes phrases. Text in the field stays when the sheet closes. */
export function QuickPhrasesSheet({ isVisible, onClose }: Props): ReactElement {
  const palette = usePalette();
  const { preferences, updatePreferences } = usePreferences();
  const { quickPhrases } = preferences;
  const [text, setText] = useState("");
  const [editedPhrase, setEditedPhrase] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  const omitPhrase = (omitted: string | null) =>
    quickPhrases.filter((phrase) => phrase !== omitted);
  const setPhrases = (phrases: string[]): void => updatePreferences({ quickPhrases: phrases });
  const isEditing = editedPhrase !== null && quickPhrases.includes(editedPhrase);
  const hasUnsavedText = text.trim() !== "" && text !== editedPhrase;

  function loadField(phrase: string | null): void {
    setEditedPhrase(phrase);
    setText(phrase ?? "");
    setError(null);
  }

  function savePhrase(): void {
    const newPhrase = cleanText(text);
    if (!newPhrase) return;
    const validationError = validatePhrase(newPhrase, omitPhrase(editedPhrase));
    if (validationError) return setError(validationError);
    setPhrases(
      isEditing
        ? quickPhrases.map((phrase) => (phrase === editedPhrase ? newPhrase : phrase))
        : [newPhrase, ...quickPhrases],
    );
    loadField(null);
  }

  const field = (
    <View style={styles.field}>
      <TextField
        label={isEditing ? "Change phrase" : "New phrase"}
        hint="Quick phrases play at once, even offline. Tap one to change it."
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={savePhrase}
        returnKeyType="done"
        accessory={
          <IconButton
            icon={isEditing ? "check" : "plus"}
            label={isEditing ? "Save phrase" : "Add phrase"}
            color={palette.conversation.accent}
            disabled={!text.trim()}
            onPress={savePhrase}
          />
        }
      />
    </View>
  );

  return (
    <Sheet isVisible={isVisible} title="Quick phrases" hasRows onClose={onClose}>
      {field}
      {quickPhrases.length === 0 && (
        <AppText color={palette.secondaryText} style={styles.field}>
          Add what you say most often.
        </AppText>
      )}
      {quickPhrases.map((phrase, index) => (
        <View key={index} style={[styles.row, { borderColor: palette.divider }]}>
          <Row
            title={phrase}
            titleStyle={styles.phrase}
            style={styles.phraseRow}
            onPress={() =>
              hasUnsavedText ? setError("Save or clear this phrase first.") : loadField(phrase)
            }
          />
          <IconButton
            icon="arrow-up"
            size={16}
            label={`Move “${phrase}” to the front`}
            color={palette.secondaryText}
            disabled={index === 0}
            onPress={() => setPhrases([phrase, ...omitPhrase(phrase)])}
          />
          <IconButton
            icon="trash-alt"
            size={16}
            label={`Remove “${phrase}”`}
            color={palette.danger}
            onPress={() => setPhrases(omitPhrase(phrase))}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs, borderTopWidth: 1 },
  phraseRow: { flex: 1, paddingRight: 0 },
  phrase: { fontWeight: "400" },
});
