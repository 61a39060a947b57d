import { describeError } from "@sayline/core/api";
import { formatDate, formatTime } from "@sayline/core/format";
import { describeStatus, SOURCE_LABELS, type TranscriptListItem } from "@sayline/core/library";
import { useLocalUpload, useRetryJob } from "@sayline/core/uploads";
import type { ReactNode } from "react";
import { Link } from "react-router";

import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { useToast } from "../ui/Toast";
import { SourceIcon } from "./SourceIcon";
import styles from "./TranscriptRow.module.css";

interface TranscriptRowProps {
  transcript: TranscriptListItem;
  checkbox?: ReactNode;
  menu?: ReactNode;
}

export function TranscriptRow({ transcript, checkbox, menu }: TranscriptRowProps) {
  const { id, title, source, status, createdAt, durationMs, match } = transcript;
  const upload = useLocalUpload(id);
  const { label, progressFraction } = describeStatus(
    transcript,
    upload && upload.bytesSent / upload.sizeBytes,
  );
  const captionMatch = match?.startMs === null ? null : match;
  const isTitleMatch = match !== null && match.before + match.text + match.after === title;
  const search = captionMatch ? `?t=${captionMatch.startMs}` : "";

  return (
    <li className={styles.row} data-section={source}>
      {checkbox}
      <SourceIcon source={source} />
      <div className={styles.summary}>
        <Link to={`/library/${id}${search}`} className={styles.title}>
          {isTitleMatch ? <MatchText match={match} /> : title}
        </Link>
        <p className={styles.detail}>
          {SOURCE_LABELS[source]} · {formatDate(createdAt)}
          {durationMs > 0 && (
            <span className={styles.inlineDuration}> · {formatTime(durationMs)}</span>
          )}
          {" · "}
          <span data-status={status}>{label}</span>
        </p>
        {progressFraction !== null && <ProgressBar label={label} fraction={progressFraction} />}
        {status === "failed" && <p className={styles.cause}>{transcript.errorMessage}</p>}
        {captionMatch && (
          <p className={styles.match}>
            <MatchText match={captionMatch} />
          </p>
        )}
      </div>
      {status === "failed" && transcript.remainingRetryCount > 0 && <RetryButton id={id} />}
      {durationMs > 0 && <span className={styles.duration}>{formatTime(durationMs)}</span>}
      {menu}
    </li>
  );
}

function MatchText({ match }: { match: NonNullable<TranscriptListItem["match"]> }) {
  return (
    <>
      {match.before}
      <mark>{match.text}</mark>
      {match.after}
    </>
  );
}

function RetryButton({ id }: { id: string }) {
  const showToast = useToast();
  const retryJob = useRetryJob();
  const onError = (error: Error) => showToast({ message: describeError(error), isError: true });
  return (
    <Button
      variant="outline"
      size="small"
      isBusy={retryJob.isPending}
      onClick={() => retryJob.mutate(id, { onError })}
    >
      Retry
    </Button>
  );
}
