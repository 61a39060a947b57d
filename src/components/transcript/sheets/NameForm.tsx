import { spacing } from "@sayline/core/design";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { z } from "zod";

import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";

type Props = {
  label: string;
  hint?: string;
  initialName: string;
  schema: z.ZodType<string>;
  onRename: (name: string) => void;
};

export function NameForm({ label, hint, initialName, schema, onRename }: Props): ReactElement {
  const [name, setName] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const result = schema.safeParse(name);

  function submitName(): void {
    setHasSubmitted(true);
    if (result.success) onRename(result.data);
  }

  return (
    <View style={styles.form}>
      <TextField
        label={label}
        hint={hint}
        value={name}
        error={hasSubmitted ? result.error?.issues[0]?.message : null}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <Button label="Rename" onPress={submitName} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
