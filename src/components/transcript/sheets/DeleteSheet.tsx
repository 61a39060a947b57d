import { useNavigation } from "@react-navigation/native";
import { describeError } from "@sayline/core/api";
import { useEditorState } from "@sayline/core/editor";
import { describeDeletion, useDeleteTranscripts } from "@sayline/core/library";
import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";

import { useEditorContext } from "../EditorContext";

export function DeleteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { editor } = useEditorContext();
  const navigation = useNavigation();
  const deletion = useDeleteTranscripts();
  const transcriptId = useEditorState(editor, (state) => state.transcript.id);
  const title = useEditorState(editor, (state) => state.document.title);

  function leaveScreen(): void {
    onClose();
    editor.discardChanges();
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      isVisible
      {...describeDeletion([title])}
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate([transcriptId], { onSuccess: leaveScreen })}
      onClose={onClose}
    />
  );
}
