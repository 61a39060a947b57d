import type { SectionName } from "@sayline/core/design";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { StateView } from "@/components/ui/StateView";
import { useServices } from "@/services/ServicesContext";

export function MicrophoneDenied({ section }: { section: SectionName }): ReactElement {
  const { microphonePermission } = useServices().live;
  return (
    <StateView
      icon="microphone-slash"
      section={section}
      title="The microphone is off"
      message="Sayline needs the microphone to turn speech into captions. You can allow it in your phone's settings."
    >
      <Button
        label="Open settings"
        variant="outline"
        section={section}
        onPress={() => microphonePermission.openSettings()}
      />
    </StateView>
  );
}
