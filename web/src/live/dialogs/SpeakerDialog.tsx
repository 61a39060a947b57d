import { type CaptionTextRow, MAX_SPEAKER_LABEL_LENGTH, useLiveActions } from "@sayline/core/live";
import { useState } from "react";

import { Button } from "../../ui/Button";
import { Dialog, DialogActions } from "../../ui/Dialog";
import { TextField } from "../../ui/TextField";

export function SpeakerDialog({ row, onClose }: { row: CaptionTextRow; onClose: () => void }) {
  const { nameSpeaker } = useLiveActions();
  const [name, setName] = useState(row.speakerLabel);
  return (
    <Dialog title="Name this speaker" onClose={onClose}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          nameSpeaker(row.speakerKey, name);
          onClose();
        }}
      >
        <TextField
          label="Name"
          hint="The name appears on everything this speaker says."
          value={name}
          maxLength={MAX_SPEAKER_LABEL_LENGTH}
          autoComplete="off"
          onFocus={(event) => event.target.select()}
          onChange={(event) => setName(event.target.value)}
        />
        <DialogActions>
          <Button variant="text" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit" disabled={name.trim() === ""}>
            Save name
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
