import { describeError } from "@sayline/core/api";
import { MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import type { TranscriptListItem } from "@sayline/core/library";
import { useRetryJob } from "@sayline/core/uploads";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { useToast } from "@/components/ui/Toast";

export function RetryButton({ item }: { item: TranscriptListItem }): ReactElement {
  const retryJob = useRetryJob();
  const showToast = useToast();
  const showError = (error: Error): void =>
    showToast({ icon: "exclamation-triangle", message: describeError(error) });
  return (
    <Button
      label="Retry"
      aria-label={`Retry ${item.title}`}
      variant="outline"
      isBusy={retryJob.isPending}
      style={styles.button}
      onPress={() => retryJob.mutate(item.id, { onError: showError })}
    />
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg, borderRadius: radii.pill },
});
