import { spacing } from "@sayline/core/design";
import { EDITOR_MESSAGES, useEditorState } from "@sayline/core/editor";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "../EditorContext";

export function ConflictSheet({ onChoose }: { onChoose: () => void }): ReactElement {
  const { editor } = useEditorContext();
  const { title, message } = EDITOR_MESSAGES.conflict;
  const choose = (resolveConflict: () => unknown) => () => {
    onChoose();
    resolveConflict();
  };
  return (
    <Sheet isVisible title={title} onClose={choose(editor.dismissConflict)}>
      <AppText color={usePalette().secondaryText}>{message}</AppText>
      <View style={styles.actions}>
        <Button label="Keep mine" onPress={choose(editor.keepMine)} />
        <Button label="Reload" variant="outline" onPress={choose(editor.reload)} />
      </View>
    </Sheet>
  );
}

type LeaveSheetProps = { onLeave: () => void; onClose: () => void };

export function LeaveSheet({ onLeave, onClose }: LeaveSheetProps): ReactElement {
  const { editor } = useEditorContext();
  const isSaving = useEditorState(editor, (state) => state.saveStatus === "saving");
  const saveError = useEditorState(editor, (state) => state.saveError);
  const hasDraftWriteFailed = useEditorState(editor, (state) => state.hasDraftWriteFailed);
  const { title, message } = EDITOR_MESSAGES.leave;
  return (
    <Sheet isVisible title={title} onClose={onClose}>
      <AppText color={usePalette().secondaryText}>{message}</AppText>
      {saveError && <Banner tone="danger" message={saveError} />}
      <View style={styles.actions}>
        <Button
          label="Save and leave"
          isBusy={isSaving}
          onPress={async () => {
            if (await editor.save()) onLeave();
          }}
        />
        {!hasDraftWriteFailed && (
          <Button label="Keep as a draft" variant="outline" disabled={isSaving} onPress={onLeave} />
        )}
        <Button
          label="Discard changes"
          variant="dangerText"
          disabled={isSaving}
          onPress={() => {
            editor.discardChanges();
            onLeave();
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm, marginTop: spacing.sm },
});
