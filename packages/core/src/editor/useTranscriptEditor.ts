import { useQuery } from "@tanstack/react-query";
import { useEffect, useId, useMemo, useState } from "react";

import { useAccount, useDeviceData } from "../account";
import { hasErrorCode } from "../api";
import { type LoadedTranscript, storeSavedTranscript, useTranscript } from "../library";
import { listDraftIds, openDraft, removeAllDrafts } from "./drafts";
import { createTranscriptEditor, type TranscriptEditor } from "./editor";

const POLL_INTERVAL_MS = 3000;

export type TranscriptEditorHandle = {
  /** Null while the transcript loads, or if it could not be loaded. */
  editor: TranscriptEditor | null;
  error: Error | null;
  /** The server is unreachable, so the editor holds the copy on the device. */
  isOffline: boolean;
  /** A closed tab left a second draft, which the next visit shows. */
  hasMoreDrafts: boolean;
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
  // One read for each visit: a refetch could take over a closed tab's draft and never show it.
  const visitId = useId();
  const draftQuery = useQuery({
    queryKey: ["drafts", transcriptId, visitId],
    queryFn: () => openDraft(account, transcriptId),
    staleTime: "static",
    gcTime: 0,
  });
  const transcript = data?.transcript;
  const isDeleted = hasErrorCode(error, "not_found");

  const [latestEditor, setLatestEditor] = useState<TranscriptEditor | null>(null);
  const isCurrent = latestEditor?.store.getState().transcript.id === transcriptId;
  const editor = isCurrent ? latestEditor : null;
  if (!editor && transcript && draftQuery.isFetched) {
    setLatestEditor(
      createTranscriptEditor(transcript, draftQuery.data?.draft ?? null, {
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
    if (isDeleted) void removeAllDrafts(account.storage, transcriptId);
  }, [account.storage, isDeleted, transcriptId]);

  return {
    editor: isDeleted ? null : editor,
    error,
    isOffline: data?.isOffline ?? false,
    hasMoreDrafts: draftQuery.data?.hasMoreDrafts ?? false,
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
