import type { titleSchema } from "@sayline/core/editor";
import { useState, type FormEvent } from "react";

import { Button } from "../ui/Button";
import { Dialog, DialogActions } from "../ui/Dialog";
import { TextField } from "../ui/TextField";

interface RenameDialogProps {
  title: string;
  label: string;
  hint?: string;
  initialValue: string;
  schema: typeof titleSchema;
  onRename: (value: string) => void;
  onClose: () => void;
}

export function RenameDialog({
  title,
  label,
  hint,
  initialValue,
  schema,
  onRename,
  onClose,
}: RenameDialogProps) {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string>();

  function submitValue(event: FormEvent) {
    event.preventDefault();
    const result = schema.safeParse(value);
    if (!result.success) return setError(result.error.issues[0]?.message);
    onRename(result.data);
    onClose();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form onSubmit={submitValue}>
        <TextField
          {...{ label, hint, error, value }}
          autoComplete="off"
          onFocus={(event) => event.target.select()}
          onChange={(event) => setValue(event.target.value)}
        />
        <DialogActions>
          <Button variant="text" onClick={onClose}>
            Cancel
          </Button>
          <Button type="submit">Rename</Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
