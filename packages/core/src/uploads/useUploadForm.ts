import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { useCurrentUser } from "../account";
import { usePreferences } from "../preferences";
import type { PickedFile } from "./files";
import { findRefusal } from "./limits";
import { useUploads } from "./UploadsProvider";

const RETAIN_FAILURE_MESSAGE =
  "Sayline could not copy this file. Check that this device has free space, then choose it again.";

export function useUploadForm() {
  const { manager } = useUploads();
  const { data: user, refetch: refetchUser } = useCurrentUser();
  const { preferences } = usePreferences();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [language, setLanguage] = useState(preferences.voice.language);
  const [speakerCount, setSpeakerCount] = useState<number | null>(null);
  const submission = useMutation({
    mutationFn: (pickedFile: PickedFile) =>
      manager.addUpload(pickedFile, { language, expectedSpeakerCount: speakerCount }),
  });

  useEffect(() => () => file?.discard(), [file]);

  const refusal = file && findRefusal(file, user);
  const canSubmit = file !== null && refusal === null && !submission.isPending;

  return {
    file,
    selectFile(pickedFile: PickedFile): void {
      submission.reset();
      setFile(pickedFile);
      void refetchUser();
    },
    refusal,
    language,
    setLanguage,
    speakerCount,
    setSpeakerCount,
    canSubmit,
    isSubmitting: submission.isPending,
    error: submission.isError ? RETAIN_FAILURE_MESSAGE : null,
    /** Starts the upload and empties the form. Resolves to the transcript's ID, or null. */
    async submit(): Promise<string | null> {
      if (!canSubmit) return null;
      const transcriptId = await submission.mutateAsync(file).catch(() => null);
      if (transcriptId) setFile(null);
      return transcriptId;
    },
  };
}
