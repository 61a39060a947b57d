import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { useAccount, useDeviceData } from "../account";
import { hasErrorCode } from "../api";
import { type LoadedTranscript, storeSavedTranscript, useTranscript } from "../library";
import { listDraftIds, readDraft, removeDraft } from "./drafts";
import { createTranscriptEditor, type TranscriptEditor } from "./editor";

const POLL_INTERVAL_MS = 3000;

export type TranscriptEditorHandle = {
  /** Null while the transcript loads, or if it could not be loaded. */
  editor: TranscriptEditor | null;
  error: Error | null;
  /** The server is unreachable, so the editor holds the copy on the device. */
  isOffline: boolean;
  refetch: () => void;
};

/** File jobs are not polled here, because `UploadsProvider` refreshes their transcripts. */
function getRefetchInterval({ transcript, isOffline }: LoadedTranscript): number | false {
  const { status, mediaType, hasPlaybackCopy } = transcript;
  const isAwaitingCopy = status === "ready" && mediaType !== null && !hasPlaybackCopy;
  return isOffline || isAwaitingCopy || status === "recording" ? POLL_INTERVAL_MS : false;
}

export function useTranscriptEditor(transcriptId: string): TranscriptEditorHandle {
  const account = useAccount();
  const { data, error, refetch } = useTranscript(transcriptId, { getRefetchInterval });
  const draftQuery = useQuery({
    queryKey: ["drafts", transcriptId],
    queryFn: () => readDraft(account.storage, transcriptId),
  });
  const transcript = data?.transcript;
  const isDeleted = hasErrorCode(error, "not_found");

  const [latestEditor, setLatestEditor] = useState<TranscriptEditor | null>(null);
  const isCurrent = latestEditor?.store.getState().transcript.id === transcriptId;
  const editor = isCurrent ? latestEditor : null;
  // The cached query result is from an earlier visit, so wait for this visit's read of the draft.
  if (!editor && transcript && draftQuery.isFetchedAfterMount) {
    setLatestEditor(
      createTranscriptEditor(transcript, draftQuery.data ?? null, {
        ...account,
        onServerUpdate: (updated) => void storeSavedTranscript(account, updated),
      }),
    );
  }

  useEffect(() => {
    if (transcript) editor?.receiveTranscript(transcript);
  }, [editor, transcript]);
  useEffect(() => () => void editor?.flushDraft(), [editor]);
  useEffect(() => {
    if (isDeleted) void removeDraft(account.storage, transcriptId);
  }, [account.storage, isDeleted, transcriptId]);

  return {
    editor: isDeleted ? null : editor,
    error,
    isOffline: data?.isOffline ?? false,
    refetch: () => void refetch(),
  };
}

/** Makes sign-out warn about drafts. They are in the account's storage, which sign-out destroys. */
export function useDraftDeviceData(): void {
  const { storage } = useAccount();
  useDeviceData(
    useMemo(
      () => ({
        hasUnsentData: async () => (await listDraftIds(storage)).length > 0,
        clear: () => undefined,
      }),
      [storage],
    ),
  );
}
