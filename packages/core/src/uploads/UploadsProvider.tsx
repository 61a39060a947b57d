import { useQuery } from "@tanstack/react-query";
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
} from "react";

import { useAccount, useDeviceData } from "../account";
import { refreshLibrary } from "../library";
import type { FileSource } from "./files";
import { JobTracker } from "./JobTracker";
import { createJobResult, type JobResult } from "./status";
import { UploadManager } from "./UploadManager";

const POLL_INTERVAL_MS = 3000;

const PENDING_QUERY_KEY = ["transcripts", "pending"];

type Uploads = {
  manager: UploadManager;
  watchJob: (transcriptId: string) => void;
  /** The last poll got no answer, so the state of a job may be out of date. */
  hasPollFailed: boolean;
};

const UploadsContext = createContext<Uploads | null>(null);

type Props = {
  fileSource: FileSource;
  /** Called once when a file becomes ready or fails, whichever screen is open. */
  onJobFinished: (result: JobResult) => void;
  children: ReactNode;
};

/** Keeps uploads going, and polls the server while any file is on its way to being ready. */
export function UploadsProvider({ fileSource, onJobFinished, children }: Props): ReactNode {
  const account = useAccount();
  const { api, queryClient } = account;
  const tracker = useMemo(() => new JobTracker(api), [api]);
  const manager = useMemo(() => new UploadManager(account, fileSource), [account, fileSource]);
  const watchJob = useCallback(
    (transcriptId: string) => {
      tracker.watchJob(transcriptId);
      void queryClient.invalidateQueries({ queryKey: PENDING_QUERY_KEY });
    },
    [tracker, queryClient],
  );
  const reportResult = useEffectEvent(onJobFinished);
  useDeviceData(manager);

  const { data: pendingTranscripts, isError: hasPollFailed } = useQuery({
    queryKey: PENDING_QUERY_KEY,
    queryFn: ({ signal }) => tracker.pollJobs(signal),
    refetchInterval: ({ state }) =>
      tracker.hasPendingJobs() || state.status === "error" ? POLL_INTERVAL_MS : false,
  });

  useEffect(() => {
    pendingTranscripts?.forEach(({ id }) => void refreshLibrary(queryClient, id));
  }, [pendingTranscripts, queryClient]);

  useEffect(
    () =>
      tracker.subscribe((id, transcript) => {
        void refreshLibrary(queryClient, id);
        if (!transcript) return;
        const status = transcript.status === "ready" ? "ready" : "failed";
        reportResult(createJobResult(id, transcript.title, status));
      }),
    [tracker, queryClient],
  );

  useEffect(() => {
    void manager.start({
      onAccepted: watchJob,
      onEnded: (transcriptId) => refreshLibrary(queryClient, transcriptId),
      onFailed: ({ transcriptId, fileName }) =>
        reportResult(createJobResult(transcriptId, fileName, "failed")),
    });
    return () => manager.stop();
  }, [manager, watchJob, queryClient]);

  const uploads = useMemo(
    () => ({ manager, watchJob, hasPollFailed }),
    [manager, watchJob, hasPollFailed],
  );
  return <UploadsContext value={uploads}>{children}</UploadsContext>;
}

export function useUploads(): Uploads {
  const uploads = use(UploadsContext);
  if (!uploads) throw new Error("useUploads requires an UploadsProvider ancestor.");
  return uploads;
}
