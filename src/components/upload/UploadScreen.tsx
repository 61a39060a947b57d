import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import type { ScreenProps } from "@/navigation/routes";

import { JobView } from "./JobView";
import { UploadForm } from "./UploadForm";

export function UploadScreen({ navigation }: ScreenProps<"Upload">): ReactElement {
  const [transcriptId, setTranscriptId] = useState<string | null>(null);
  const showForm = () => setTranscriptId(null);
  return (
    <Screen>
      <ScreenHeader title="Upload file" />
      {transcriptId === null ? (
        <UploadForm onShowJob={setTranscriptId} />
      ) : (
        <JobView
          transcriptId={transcriptId}
          onDeleted={showForm}
          onOpen={() => navigation.replace("Transcript", { transcriptId })}
        >
          <Button label="Upload another file" variant="text" section="file" onPress={showForm} />
        </JobView>
      )}
    </Screen>
  );
}
