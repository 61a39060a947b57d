import { describeDeletion } from "@sayline/core/library";
import { JOB_STEPS, useJobStatus, type JobStatus } from "@sayline/core/uploads";
import { useState } from "react";
import { FaCheck } from "react-icons/fa";

import { SourceIcon } from "../library/SourceIcon";
import { Banner } from "../ui/Banner";
import { Button, ButtonLink } from "../ui/Button";
import { ConfirmDialog } from "../ui/ConfirmDialog";
import { ProgressBar } from "../ui/ProgressBar";
import { Card } from "../ui/Section";
import styles from "./JobCard.module.css";

interface JobCardProps {
  transcriptId: string;
  onDeleted: () => void;
}

/** Follows one file from its upload to ready or failed. */
export function JobCard({ transcriptId, onDeleted }: JobCardProps) {
  const job = useJobStatus(transcriptId);
  const [isConfirming, setIsConfirming] = useState(false);
  if (!job) return null;

  const cancelJob = async () => {
    setIsConfirming(false);
    if (await job.cancel()) onDeleted();
  };

  return (
    <Card>
      <article className={styles.job} data-section="file" aria-label={job.title}>
        <div className={styles.header}>
          <SourceIcon source="file" />
          <div className={styles.heading}>
            <h2>{job.title}</h2>
            <p data-stage={job.stage}>{job.label}</p>
          </div>
          {job.canRetry && (
            <Button isBusy={job.isRetrying} onClick={job.retry}>
              Retry
            </Button>
          )}
          {job.stage === "ready" ? (
            <ButtonLink to={`/library/${transcriptId}`}>Open transcript</ButtonLink>
          ) : (
            <Button variant="text" onClick={() => setIsConfirming(true)}>
              {job.stage === "failed" ? "Delete" : "Cancel"}
            </Button>
          )}
        </div>
        {job.stage === "failed" ? (
          <Banner tone="danger" message={job.message} />
        ) : (
          <JobProgress job={job} />
        )}
        {job.actionError && <Banner tone="danger" message={job.actionError} />}
      </article>
      {isConfirming && (
        <ConfirmDialog
          {...describeDeletion([job.title])}
          confirmLabel="Delete"
          cancelLabel="Keep it"
          isDestructive
          onConfirm={cancelJob}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

function JobProgress({ job }: { job: JobStatus }) {
  const currentIndex = JOB_STEPS.findIndex(({ stage }) => stage === job.stage);
  return (
    <>
      <ol className={styles.steps}>
        {JOB_STEPS.map(({ stage, label }, index) => {
          const isCurrent = index === currentIndex;
          const isDone = index < currentIndex || job.stage === "ready";
          const fraction = isDone ? 1 : isCurrent ? (job.progress ?? 0) : 0;
          return (
            <li key={stage} aria-current={isCurrent ? "step" : undefined}>
              <ProgressBar label={label} fraction={fraction} />
              <span>
                {isDone && <FaCheck aria-hidden />}
                {label}
              </span>
            </li>
          );
        })}
      </ol>
      <p className={styles.message}>{job.message}</p>
    </>
  );
}
