import {
  ACCOUNT_DELETION_WARNING,
  DELETE_CONFIRMATION,
  useDeleteAccount,
} from "@sayline/core/account";
import { describeError } from "@sayline/core/api";
import { useState } from "react";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Dialog, DialogActions } from "../ui/Dialog";
import { TextField } from "../ui/TextField";

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const deleteAccount = useDeleteAccount();
  const [confirmation, setConfirmation] = useState("");

  return (
    <Dialog title="Delete all my data" onClose={onClose}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          deleteAccount.mutate();
        }}
      >
        <p>{ACCOUNT_DELETION_WARNING}</p>
        <TextField
          label={`Type ${DELETE_CONFIRMATION} to confirm`}
          autoComplete="off"
          value={confirmation}
          onChange={(event) => setConfirmation(event.target.value)}
        />
        {deleteAccount.error && (
          <Banner tone="danger" message={describeError(deleteAccount.error)} />
        )}
        <DialogActions>
          <Button variant="text" onClick={onClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            variant="danger"
            disabled={confirmation.trim() !== DELETE_CONFIRMATION}
            isBusy={deleteAccount.isPending}
          >
            Delete everything
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
