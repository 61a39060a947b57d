import { describeError, hasErrorCode } from "@sayline/core/api";
import { useEditorState, useTranscriptEditor } from "@sayline/core/editor";
import { useLocalUpload } from "@sayline/core/uploads";
import { FaSearch } from "react-icons/fa";
import { useNavigate, useParams } from "react-router";

import { ButtonLink } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { LoadingState } from "../ui/LoadingState";
import { Page } from "../ui/Page";
import { Card } from "../ui/Section";
import { JobCard } from "../upload/JobCard";
import { Editor, type EditorProps } from "./Editor";

export function TranscriptPage() {
  const { transcriptId = "" } = useParams();
  // The server may not know an upload from this device yet.
  if (useLocalUpload(transcriptId)) return <JobPage transcriptId={transcriptId} />;
  return <TranscriptLoader key={transcriptId} transcriptId={transcriptId} />;
}

function TranscriptLoader({ transcriptId }: { transcriptId: string }) {
  const { editor, error, isOffline, hasMoreDrafts, refetch } = useTranscriptEditor(transcriptId);
  if (editor)
    return <LoadedTranscript editor={editor} isOffline={isOffline} hasMoreDrafts={hasMoreDrafts} />;

  // A malformed ID in the address fails validation.
  const isMissing = hasErrorCode(error, "not_found") || hasErrorCode(error, "validation_error");
  return (
    <Page title="Transcript">
      <Card>
        {isMissing ? (
          <EmptyState
            icon={FaSearch}
            title="This transcript is not in your library"
            message="It may have been deleted, or it belongs to another account."
          >
            <ButtonLink to="/library">Open library</ButtonLink>
          </EmptyState>
        ) : error ? (
          <ErrorState
            title="This transcript could not be opened"
            message={describeError(error)}
            onRetry={refetch}
          />
        ) : (
          <LoadingState label="Loading transcript" rowCount={7} />
        )}
      </Card>
    </Page>
  );
}

function LoadedTranscript(props: EditorProps) {
  const { id, status } = useEditorState(props.editor, (state) => state.transcript);
  return status === "ready" || status === "recording" ? (
    <Editor {...props} />
  ) : (
    <JobPage transcriptId={id} />
  );
}

function JobPage({ transcriptId }: { transcriptId: string }) {
  const navigate = useNavigate();
  return (
    <Page title="File captions" isNarrow>
      <JobCard
        transcriptId={transcriptId}
        onDeleted={() => navigate("/library", { replace: true })}
      />
    </Page>
  );
}
