import { LIVE_TEXT, MAX_TITLE_LENGTH, useLiveActions, useLiveState } from "@sayline/core/live";
import { useState } from "react";
import { useNavigate } from "react-router";

import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Dialog, DialogActions } from "../../ui/Dialog";
import { TextField } from "../../ui/TextField";
import { NoticeBanner } from "../stage/NoticeBanner";

const { titlePrompt, discardPrompt } = LIVE_TEXT;

/** Closing the dialog saves, so that Escape never loses a transcript. */
export function TitleDialog() {
  const { save, discard } = useLiveActions();
  const navigate = useNavigate();
  const isSaving = useLiveState((state) => state.phase === "saving");
  const [title, setTitle] = useState(useLiveState((state) => state.defaultTitle));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function saveTranscript() {
    const result = await save(title);
    // The live page lists the sessions that are still waiting for the server.
    if (result) await navigate(result.isSynced ? `/library/${result.transcriptId}` : "/captions");
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmDialog
        title={discardPrompt.title}
        message={discardPrompt.detail}
        confirmLabel={discardPrompt.confirm}
        cancelLabel={discardPrompt.cancel}
        isDestructive
        onConfirm={discard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Dialog title={titlePrompt.title} onClose={saveTranscript}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          void saveTranscript();
        }}
      >
        <NoticeBanner />
        <TextField
          label={titlePrompt.label}
          value={title}
          maxLength={MAX_TITLE_LENGTH}
          readOnly={isSaving}
          onFocus={(event) => event.target.select()}
          onChange={(event) => setTitle(event.target.value)}
        />
        <DialogActions>
          <Button variant="text" disabled={isSaving} onClick={() => setIsConfirmingDiscard(true)}>
            {titlePrompt.discard}
          </Button>
          <Button type="submit" isBusy={isSaving}>
            {titlePrompt.save}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
