import { EDITOR_MESSAGES, useEditorState } from "@sayline/core/editor";
import { useEffect } from "react";
import { useBlocker } from "react-router";

import { Button } from "../ui/Button";
import { Dialog, DialogActions } from "../ui/Dialog";
import { useWorkspace } from "./workspace";

/** Asks before unsaved edits are left behind, or replace another device's. */
export function SavePrompts() {
  const { editor } = useWorkspace();
  const hasChanges = useEditorState(editor, (state) => state.unsavedChangeCount > 0);
  const saveStatus = useEditorState(editor, (state) => state.saveStatus);
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) =>
      hasChanges && currentLocation.pathname !== nextLocation.pathname,
  );

  useEffect(() => {
    if (!hasChanges) return;
    const confirmUnload = (event: BeforeUnloadEvent) => {
      void editor.flushDraft();
      event.preventDefault();
    };
    window.addEventListener("beforeunload", confirmUnload);
    return () => window.removeEventListener("beforeunload", confirmUnload);
  }, [editor, hasChanges]);

  if (saveStatus === "conflict") {
    return (
      <Dialog
        key="conflict"
        title={EDITOR_MESSAGES.conflict.title}
        onClose={editor.dismissConflict}
      >
        <p>{EDITOR_MESSAGES.conflict.message}</p>
        <DialogActions>
          <Button variant="text" onClick={editor.dismissConflict}>
            Not now
          </Button>
          <Button variant="outline" onClick={editor.reload}>
            Reload
          </Button>
          <Button onClick={editor.keepMine}>Keep mine</Button>
        </DialogActions>
      </Dialog>
    );
  }

  if (blocker.state !== "blocked") return null;

  const discardAndLeave = () => {
    editor.discardChanges();
    blocker.proceed();
  };
  const saveAndLeave = async () => {
    if (await editor.save()) blocker.proceed();
    else blocker.reset();
  };
  const isSaving = saveStatus === "saving";

  return (
    <Dialog
      key="leave"
      title={EDITOR_MESSAGES.leave.title}
      onClose={isSaving ? () => undefined : blocker.reset}
    >
      <p>{EDITOR_MESSAGES.leave.message}</p>
      <DialogActions>
        <Button variant="text" disabled={isSaving} onClick={blocker.reset}>
          Keep editing
        </Button>
        <Button variant="outline" disabled={isSaving} onClick={discardAndLeave}>
          Discard
        </Button>
        <Button isBusy={isSaving} onClick={saveAndLeave}>
          Save
        </Button>
      </DialogActions>
    </Dialog>
  );
}
