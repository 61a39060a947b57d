import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEditorState } from "@sayline/core/editor";
import { type ReactElement, useState } from "react";

import { type SheetRequest, useEditorContext } from "../EditorContext";
import { ExportSheet } from "../ExportSheet";
import { BookmarksSheet } from "./BookmarksSheet";
import { DeleteSheet } from "./DeleteSheet";
import { MenuSheet, TitleSheet } from "./MenuSheet";
import { ConflictSheet, LeaveSheet } from "./SaveSheets";
import { ReassignSheet, SpeakerSheet, SpeakersSheet } from "./SpeakerSheets";

/** Shows one sheet at a time. A conflict comes first, then the prompt before leaving. */
export function EditorSheets({ request }: { request: SheetRequest | null }): ReactElement | null {
  const { editor, openSheet } = useEditorContext();
  const navigation = useNavigation();
  const transcriptId = useEditorState(editor, (state) => state.transcript.id);
  const hasConflict = useEditorState(editor, (state) => state.saveStatus === "conflict");
  const hasUnsavedChanges = useEditorState(editor, (state) => state.unsavedChangeCount > 0);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // Deleting discards the edits and leaves before this component has rendered again.
    if (editor.store.getState().unsavedChangeCount === 0) navigation.dispatch(data.action);
    else setLeaveAction(data.action);
  });

  if (hasConflict) return <ConflictSheet onChoose={() => setLeaveAction(null)} />;
  if (leaveAction) {
    return (
      <LeaveSheet
        onClose={() => setLeaveAction(null)}
        onLeave={() => {
          setLeaveAction(null);
          navigation.dispatch(leaveAction);
        }}
      />
    );
  }

  const onClose = () => openSheet(null);
  switch (request?.kind) {
    case "menu":
      return <MenuSheet onClose={onClose} />;
    case "title":
      return <TitleSheet onClose={onClose} />;
    case "speakers":
      return <SpeakersSheet onClose={onClose} />;
    case "speaker":
      return <SpeakerSheet speakerKey={request.speakerKey} onClose={onClose} />;
    case "reassign":
      return <ReassignSheet segmentId={request.segmentId} onClose={onClose} />;
    case "bookmarks":
      return <BookmarksSheet onClose={onClose} />;
    case "export":
      return (
        <ExportSheet isVisible transcriptIds={[transcriptId]} editor={editor} onClose={onClose} />
      );
    case "delete":
      return <DeleteSheet onClose={onClose} />;
    default:
      return null;
  }
}
