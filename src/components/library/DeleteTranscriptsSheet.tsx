import { describeError } from "@sayline/core/api";
import {
  describeDeletion,
  type TranscriptListItem,
  useDeleteTranscripts,
} from "@sayline/core/library";
import type { ReactElement } from "react";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";

type Props = {
  transcripts: Pick<TranscriptListItem, "id" | "title">[];
  onDeleted: () => void;
  onClose: () => void;
};

export function DeleteTranscriptsSheet({ transcripts, onDeleted, onClose }: Props): ReactElement {
  const deletion = useDeleteTranscripts();
  return (
    <ConfirmSheet
      isVisible
      isDestructive
      {...describeDeletion(transcripts.map(({ title }) => title))}
      confirmLabel="Delete"
      isBusy={deletion.isPending}
      error={deletion.error && describeError(deletion.error)}
      onConfirm={() =>
        deletion.mutate(
          transcripts.map(({ id }) => id),
          { onSuccess: onDeleted },
        )
      }
      onClose={onClose}
    />
  );
}
