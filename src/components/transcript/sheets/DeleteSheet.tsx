import { useNavigation } from "@react-navigation/native";
import { useEditorState } from "@sayline/core/editor";
import type { ReactElement } from "react";

import { DeleteTranscriptsSheet } from "@/components/library/DeleteTranscriptsSheet";

import { useEditorContext } from "../EditorContext";

export function DeleteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { editor } = useEditorContext();
  const navigation = useNavigation();
  const id = useEditorState(editor, (state) => state.transcript.id);
  const title = useEditorState(editor, (state) => state.document.title);
  return (
    <DeleteTranscriptsSheet
      transcripts={[{ id, title }]}
      onDeleted={() => {
        onClose();
        editor.discardChanges();
        navigation.goBack();
      }}
      onClose={onClose}
    />
  );
}
