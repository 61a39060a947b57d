import { useAccount } from "@sayline/core/account";
import { useEffect, useState } from "react";

const STORAGE_KEY = "reply-draft.v1";

/** The text box's content. It is stored, so leaving the screen or the app does not lose it. */
export function useReplyDraft(): [draft: string, setDraft: (draft: string) => void] {
  const { storage } = useAccount();
  const [draft, setDraft] = useState<string | null>(null);

  // Storage failures are ignored: the text box works without a stored copy.
  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      (storedDraft) => setDraft((typedDraft) => typedDraft ?? storedDraft),
      () => undefined,
    );
  }, [storage]);

  function changeDraft(nextDraft: string): void {
    setDraft(nextDraft);
    storage.setItem(STORAGE_KEY, nextDraft).catch(() => undefined);
  }

  return [draft ?? "", changeDraft];
}
