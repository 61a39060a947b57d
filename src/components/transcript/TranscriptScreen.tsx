import { hasErrorCode, describeError } from "@sayline/core/api";
import { type TranscriptEditor, useEditorState, useTranscriptEditor } from "@sayline/core/editor";
import { useLocalUpload } from "@sayline/core/uploads";
import type { ReactElement, ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorView } from "@/components/ui/ErrorView";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StateView } from "@/components/ui/StateView";
import { JobView } from "@/components/upload/JobView";
import type { ScreenProps } from "@/navigation/routes";

import { EditorView } from "./EditorView";

export function TranscriptScreen({ route, navigation }: ScreenProps<"Transcript">): ReactElement {
  const { transcriptId, startMs } = route.params;
  const { editor, error, isOffline, refetch } = useTranscriptEditor(transcriptId);
  const upload = useLocalUpload(transcriptId);

  const jobView = (
    <PlainScreen>
      <JobView transcriptId={transcriptId} onDeleted={navigation.goBack} />
    </PlainScreen>
  );
  if (upload) return jobView;
  if (editor) {
    return (
      <CaptionedContent editor={editor} fallback={jobView}>
        <EditorView key={transcriptId} editor={editor} isOffline={isOffline} startMs={startMs} />
      </CaptionedContent>
    );
  }
  if (hasErrorCode(error, "not_found")) {
    return (
      <PlainScreen>
        <StateView icon="trash-alt" title="Transcript not found" message={describeError(error)}>
          <Button label="Go back" variant="outline" onPress={navigation.goBack} />
        </StateView>
      </PlainScreen>
    );
  }
  return (
    <PlainScreen>
      {error ? (
        <ErrorView title="Can't open this transcript" error={error} onRetry={refetch} />
      ) : (
        <LoadingView label="Opening transcript…" />
      )}
    </PlainScreen>
  );
}

function PlainScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Transcript" />
      {children}
    </Screen>
  );
}

type CaptionedContentProps = { editor: TranscriptEditor; fallback: ReactNode; children: ReactNode };

/** Renders `fallback` while the transcript is a file that has no captions yet. */
function CaptionedContent({ editor, fallback, children }: CaptionedContentProps): ReactNode {
  const status = useEditorState(editor, (state) => state.transcript.status);
  return status === "ready" || status === "recording" ? children : fallback;
}
