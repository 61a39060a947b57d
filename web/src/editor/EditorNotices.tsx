import { EDITOR_MESSAGES, useEditorState } from "@sayline/core/editor";

import { Banner } from "../ui/Banner";
import { useWorkspace } from "./workspace";

type Props = { isOffline: boolean; hasMoreDrafts: boolean };

export function EditorNotices({ isOffline, hasMoreDrafts }: Props) {
  const { editor } = useWorkspace();
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const saveError = useEditorState(editor, (state) => state.saveError);
  const hasDraftWriteFailed = useEditorState(editor, (state) => state.hasDraftWriteFailed);

  return (
    <>
      {!isEditable && <Banner tone="info" {...EDITOR_MESSAGES.recording} />}
      {isOffline && <Banner tone="warning" {...EDITOR_MESSAGES.offline} />}
      {hasMoreDrafts && <Banner tone="info" {...EDITOR_MESSAGES.moreDrafts} />}
      {hasDraftWriteFailed && <Banner tone="danger" {...EDITOR_MESSAGES.draftWriteFailed} />}
      {saveError && (
        <Banner tone="danger" title="Your changes are not saved yet" message={saveError} />
      )}
    </>
  );
}
