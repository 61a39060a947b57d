import { type CaptionTextRow, MAX_SPEAKER_LABEL_LENGTH, useLiveActions } from "@sayline/core/live";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";

type Props = { row: CaptionTextRow; onClose: () => void };

export function SpeakerNameSheet({ row, onClose }: Props): ReactElement {
  const { nameSpeaker } = useLiveActions();
  const [name, setName] = useState("");

  /** Closing also applies the name, so that nothing typed is lost. */
  function applyName(): void {
    if (name.trim()) nameSpeaker(row.speakerKey, name.trim());
    onClose();
  }

  return (
    <Sheet isVisible title={`Who is ${row.speakerLabel}?`} onClose={applyName}>
      <TextField
        label="Name"
        hint="Shown on everything this person says. Captions continue meanwhile."
        value={name}
        onChangeText={setName}
        onSubmitEditing={applyName}
        maxLength={MAX_SPEAKER_LABEL_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        disableFullscreenUI
        autoFocus
      />
      <Button label="Save name" disabled={!name.trim()} onPress={applyName} />
    </Sheet>
  );
}
