import {
  describeTranscript,
  describeUnsavedChanges,
  titleSchema,
  useEditorState,
} from "@sayline/core/editor";
import { useState } from "react";
import { FaDownload, FaPen } from "react-icons/fa";

import { ExportDialog } from "../library/ExportDialog";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { usePageTitle } from "../ui/usePageTitle";
import styles from "./Editor.module.css";
import { RenameDialog } from "./RenameDialog";
import { describeShortcut } from "./shortcuts";
import { useShortcuts } from "./useShortcuts";
import { useWorkspace } from "./workspace";

export function EditorHeader() {
  const { editor } = useWorkspace();
  const transcript = useEditorState(editor, (state) => state.transcript);
  const title = useEditorState(editor, (state) => state.document.title);
  const speakerCount = useEditorState(editor, (state) => state.document.speakers.length);
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const changeCount = useEditorState(editor, (state) => state.unsavedChangeCount);
  const isSaving = useEditorState(editor, (state) => state.saveStatus === "saving");
  const [openDialog, setOpenDialog] = useState<"rename" | "export" | null>(null);
  const closeDialog = () => setOpenDialog(null);
  usePageTitle(title);
  useShortcuts({ save: editor.save });

  return (
    <div className={styles.header}>
      <div className={styles.heading}>
        <div className={styles.title}>
          <h1>{title}</h1>
          {isEditable && (
            <IconButton
              icon={FaPen}
              label="Rename transcript"
              onClick={() => setOpenDialog("rename")}
            />
          )}
        </div>
        <p className={styles.detail}>{describeTranscript({ ...transcript, speakerCount })}</p>
      </div>
      {isEditable && (
        <div className={styles.actions}>
          <p role="status" className={styles.detail}>
            {describeUnsavedChanges(changeCount)}
          </p>
          <Button variant="secondary" icon={FaDownload} onClick={() => setOpenDialog("export")}>
            Export
          </Button>
          <Button
            className={styles.save}
            title={describeShortcut("save")}
            aria-disabled={changeCount === 0 || isSaving}
            isBusy={isSaving}
            onClick={() => editor.save()}
          >
            Save
          </Button>
        </div>
      )}
      {openDialog === "rename" && (
        <RenameDialog
          title="Rename transcript"
          label="Title"
          initialValue={title}
          schema={titleSchema}
          onRename={editor.setTitle}
          onClose={closeDialog}
        />
      )}
      {openDialog === "export" && (
        <ExportDialog transcripts={[transcript]} editor={editor} onClose={closeDialog} />
      )}
    </div>
  );
}
