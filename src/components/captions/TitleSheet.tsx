import { StackActions, useNavigation } from "@react-navigation/native";
import { LIVE_TEXT, MAX_TITLE_LENGTH, useLiveActions, useLiveState } from "@sayline/core/live";
import { type ReactElement, useState } from "react";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { useToast } from "@/components/ui/Toast";

/** Follows Stop. Closing it saves, so only a confirmed Discard loses the session. */
export function TitleSheet(): ReactElement {
  const navigation = useNavigation();
  const showToast = useToast();
  const { save, discard } = useLiveActions();
  const defaultTitle = useLiveState((state) => state.defaultTitle);
  const isSaving = useLiveState((state) => state.phase === "saving");
  const notice = useLiveState((state) => state.notice);
  const [title, setTitle] = useState(defaultTitle);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { titlePrompt, discardPrompt } = LIVE_TEXT;

  async function saveSession(): Promise<void> {
    if (isSaving) return;
    const result = await save(title);
    if (result?.isSynced) {
      navigation.dispatch(
        StackActions.replace("Transcript", { transcriptId: result.transcriptId }),
      );
    } else if (result) {
      showToast({ message: LIVE_TEXT.savedOnDevice, icon: "mobile-alt" });
    }
  }

  if (isDiscarding) {
    return (
      <ConfirmSheet
        isVisible
        isDestructive
        title={discardPrompt.title}
        message={discardPrompt.detail}
        confirmLabel={discardPrompt.confirm}
        cancelLabel={discardPrompt.cancel}
        isBusy={isSaving}
        onConfirm={discard}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }

  return (
    <Sheet isVisible title={titlePrompt.title} onClose={saveSession}>
      {notice && <Banner tone={notice.tone} title={notice.title} message={notice.detail} />}
      <TextField
        label={titlePrompt.label}
        value={title}
        placeholder={defaultTitle}
        onChangeText={setTitle}
        onSubmitEditing={saveSession}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        selectTextOnFocus
      />
      <Button label={titlePrompt.save} isBusy={isSaving} onPress={saveSession} />
      <Button
        label={titlePrompt.discard}
        variant="dangerText"
        disabled={isSaving}
        onPress={() => setIsDiscarding(true)}
      />
    </Sheet>
  );
}
