import type { SectionName } from "@sayline/core/design";
import { LIVE_TEXT } from "@sayline/core/live";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { StateView } from "@/components/ui/StateView";
import { useServices } from "@/services/ServicesContext";

export function MicrophoneDenied({ section }: { section: SectionName }): ReactElement {
  const { microphonePermission } = useServices().live;
  const { title, detail, conversationDetail, action } = LIVE_TEXT.microphoneDenied;
  return (
    <StateView
      icon="microphone-slash"
      section={section}
      title={title}
      message={section === "conversation" ? conversationDetail : detail}
    >
      <Button
        label={action}
        variant="outline"
        section={section}
        onPress={() => microphonePermission.openSettings()}
      />
    </StateView>
  );
}
