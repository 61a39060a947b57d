import { describeError } from "@sayline/core/api";
import { describeDeletion, useDeleteTranscripts } from "@sayline/core/library";

import { ConfirmDialog } from "../ui/ConfirmDialog";

interface DeleteTranscriptsDialogProps {
  transcripts: readonly { id: string; title: string }[];
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteTranscriptsDialog({
  transcripts,
  onDeleted,
  onCancel,
}: DeleteTranscriptsDialogProps) {
  const deletion = useDeleteTranscripts();
  const transcriptIds = transcripts.map(({ id }) => id);
  return (
    <ConfirmDialog
      {...describeDeletion(transcripts.map(({ title }) => title))}
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() => deletion.mutate(transcriptIds, { onSuccess: onDeleted })}
      onCancel={onCancel}
    />
  );
}
