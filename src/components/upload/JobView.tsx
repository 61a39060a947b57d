import { radii, spacing } from "@sayline/core/design";
import { describeDeletion } from "@sayline/core/library";
import { type JobStatus, useJobStatus } from "@sayline/core/uploads";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LoadingView } from "@/components/ui/LoadingView";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { JobSteps } from "./JobSteps";

const STAGE_ICONS: Record<JobStatus["stage"], IconName> = {
  uploading: "cloud-upload-alt",
  queued: "hourglass-half",
  processing: "closed-captioning",
  ready: "check-circle",
  failed: "exclamation-triangle",
};

type Props = {
  transcriptId: string;
  onDeleted: () => void;
  onOpen?: () => void;
  /** Further actions, below those of the job. */
  children?: ReactNode;
};

/** A file's way from upload to ready or failed, with the next step at each stage. */
export function JobView({ transcriptId, onDeleted, onOpen, children }: Props): ReactElement {
  const palette = usePalette();
  const job = useJobStatus(transcriptId);
  const [isConfirming, setIsConfirming] = useState(false);
  // The percentage is left out, so that only a change of stage is announced.
  useAnnouncement(job?.label.replace(/ \d+%$/, ""));
  if (!job) return <LoadingView label="Checking the file…" />;

  const { stage, title, label, message, progress } = job;
  const { soft, accent } =
    stage === "failed" ? { soft: palette.dangerSoft, accent: palette.danger } : palette.file;
  const deleteLabel = stage === "uploading" ? "Cancel upload" : "Delete";

  return (
    <ScrollContent>
      <View style={[styles.tile, { backgroundColor: soft }]}>
        <Icon name={STAGE_ICONS[stage]} color={accent} size={40} />
        <View style={styles.labels}>
          <AppText variant="label" color={accent}>
            {title}
          </AppText>
          <AppText variant="heroTitle" role="heading" style={styles.stage}>
            {label}
          </AppText>
        </View>
        {progress !== null && <ProgressBar fraction={progress} label={title} color={accent} />}
        <AppText>{message}</AppText>
      </View>
      {stage !== "failed" && <JobSteps stage={stage} />}
      {job.actionError && !isConfirming && <Banner tone="danger" message={job.actionError} />}
      <View style={styles.actions}>
        {stage === "ready" && onOpen && (
          <Button label="Open transcript" section="file" onPress={onOpen} />
        )}
        {job.canRetry && (
          <Button label="Retry" section="file" isBusy={job.isRetrying} onPress={job.retry} />
        )}
        {children}
        {stage !== "ready" && (
          <Button label={deleteLabel} variant="dangerText" onPress={() => setIsConfirming(true)} />
        )}
      </View>
      <ConfirmSheet
        isVisible={isConfirming}
        title={stage === "uploading" ? "Cancel this upload?" : describeDeletion([title]).title}
        message="Sayline removes its copy of the file. Your original stays where it is."
        confirmLabel={deleteLabel}
        cancelLabel="Keep it"
        isDestructive
        error={job.actionError}
        onConfirm={async () => {
          if (await job.cancel()) onDeleted();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.lg, padding: spacing.screen, borderRadius: radii.card },
  labels: { gap: spacing.xs },
  stage: { fontVariant: ["tabular-nums"] },
  actions: { gap: spacing.xs, marginTop: spacing.xs },
});
