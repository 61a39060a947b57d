import { LIVE_TEXT, useAccuracyNotice, useSaveAudioConsent } from "@sayline/core/live";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Sheet } from "@/components/ui/Sheet";
import { usePalette } from "@/hooks/usePalette";

/** What the user reads before a session: the one-time accuracy notice and the consent reminder. */
export function StartSheets({ canStart }: { canStart: boolean }): ReactElement {
  const palette = usePalette();
  const notice = useAccuracyNotice();
  const saveAudio = useSaveAudioConsent();
  const { accuracyNotice, consent } = LIVE_TEXT;

  if (saveAudio.isReminderVisible) {
    return (
      <ConfirmSheet
        isVisible
        title={consent.title}
        message={consent.detail}
        confirmLabel={consent.confirm}
        cancelLabel={consent.decline}
        onConfirm={saveAudio.acknowledge}
        onClose={saveAudio.decline}
      />
    );
  }

  return (
    <Sheet
      isVisible={canStart && notice.isVisible}
      title={accuracyNotice.title}
      onClose={notice.dismiss}
    >
      <AppText color={palette.secondaryText}>{accuracyNotice.detail}</AppText>
      <Button label={accuracyNotice.confirm} onPress={notice.dismiss} />
    </Sheet>
  );
}
