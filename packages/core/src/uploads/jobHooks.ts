import { useMutation, type UseMutationResult, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useAccount } from "../account";
import { describeError } from "../api";
import { loadTranscript, refreshLibrary, transcriptKeys, useDeleteTranscripts } from "../library";
import { describeJob, describeUnavailableJob, describeUpload, type JobDescription } from "./status";
import type { LocalUpload } from "./UploadList";
import { useUploads } from "./UploadsProvider";

export type JobStatus = JobDescription & {
  retry: () => void;
  isRetrying: boolean;
  /** Stops the upload or job and deletes the transcript. Resolves to false if that failed. */
  cancel: () => Promise<boolean>;
  actionError: string | null;
};

/** Lists the uploads from this device that the server does not have in full. */
export function useLocalUploads(): LocalUpload[] {
  return useStore(
    useUploads().manager.list.store,
    useShallow(({ uploads }) => uploads.filter(({ isCancelled }) => !isCancelled)),
  );
}

export function useLocalUpload(transcriptId: string): LocalUpload | undefined {
  return useStore(useUploads().manager.list.store, ({ uploads }) =>
    uploads.find((upload) => upload.transcriptId === transcriptId),
  );
}

/** Queues a failed transcript, given by ID, again. */
export function useRetryJob(): UseMutationResult<void, Error, string> {
  const { api, queryClient } = useAccount();
  const { watchJob } = useUploads();
  return useMutation({
    async mutationFn(id) {
      await api.http.POST("/transcripts/{id}/retry", { params: { path: { id } } });
      watchJob(id);
    },
    onSettled: (_data, _error, id) => refreshLibrary(queryClient, id),
  });
}

/** Describes a file from its upload to ready or failed. Null until its state is known. */
export function useJobStatus(transcriptId: string): JobStatus | null {
  const account = useAccount();
  const { manager, hasPollFailed } = useUploads();
  const upload = useLocalUpload(transcriptId);
  const { data, error } = useQuery({
    queryKey: transcriptKeys.detail(transcriptId),
    queryFn: () => loadTranscript(account, transcriptId),
    enabled: upload?.isRegistered ?? true,
  });
  const retryJob = useRetryJob();
  const deletion = useDeleteTranscripts();

  function describeState(): JobDescription | null {
    if (upload) return describeUpload(upload);
    if (error) return describeUnavailableJob(data?.transcript.title ?? "This file", error);
    return data ? describeJob(data.transcript, hasPollFailed) : null;
  }

  const description = describeState();
  if (!description) return null;
  const actionError = retryJob.error ?? deletion.error;

  async function cancel(): Promise<boolean> {
    const cancellation = upload
      ? manager.cancelUpload(transcriptId)
      : deletion.mutateAsync([transcriptId]);
    return cancellation.then(() => true).catch(() => false);
  }

  return {
    ...description,
    retry: () => (upload ? manager.resumeUpload(transcriptId) : retryJob.mutate(transcriptId)),
    isRetrying: retryJob.isPending,
    cancel,
    actionError: actionError && describeError(actionError),
  };
}
