import {
  ACCOUNT_DELETION_WARNING,
  DELETE_CONFIRMATION,
  useDeleteAccount,
} from "@sayline/core/account";
import { describeError } from "@sayline/core/api";
import { type ReactElement, useState } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { TextField } from "@/components/ui/TextField";

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const deletion = useDeleteAccount();
  const [confirmation, setConfirmation] = useState("");
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      title="Delete all my data"
      message={ACCOUNT_DELETION_WARNING}
      confirmLabel="Delete everything"
      canConfirm={confirmation.trim() === DELETE_CONFIRMATION}
      isBusy={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    >
      <TextField
        label={`Type ${DELETE_CONFIRMATION} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
}
