import { useQuery } from "@tanstack/react-query";
import { useCallback, useState, useSyncExternalStore } from "react";

import { useAccount } from "../account";
import { describeError } from "../api";
import { EDITOR_MESSAGES, listDraftIds, type TranscriptEditor } from "../editor";
import { downloadExport, type ExportFormat, type SaveFile } from "./download";

const MAX_EXPORT_COUNT = 200;

export type ExportOptions = {
  transcriptIds: readonly string[];
  saveFile: SaveFile;
  /** The open editor of the transcript. Its edits are saved first, so the export holds them. */
  editor?: TranscriptEditor;
};

function useUnsavedNotice({ transcriptIds, editor }: ExportOptions): string | null {
  const { storage } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => editor?.store.subscribe(listener) ?? (() => undefined),
    [editor],
  );
  const hasOpenEdits = useSyncExternalStore(subscribe, () =>
    Boolean(editor?.store.getState().unsavedChangeCount),
  );
  const { data: draftIds = [] } = useQuery({
    queryKey: ["drafts", transcriptIds],
    queryFn: () => listDraftIds(storage),
    enabled: !editor,
  });

  if (editor)
    return hasOpenEdits ? "Your changes are saved first, so the file includes them." : null;
  const draftCount = transcriptIds.filter((id) => draftIds.includes(id)).length;
  if (draftCount === 0) return null;
  const subject = draftCount === 1 ? "One transcript has" : `${draftCount} transcripts have`;
  return `${subject} unsaved edits on this device. The export leaves them out until you save them.`;
}

export function useExport(options: ExportOptions) {
  const { transcriptIds, saveFile, editor } = options;
  const { api } = useAccount();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [error, setError] = useState<string | null>(null);
  const notice = useUnsavedNotice(options);

  /** Resolves to true if the file was handed to `saveFile`. Never rejects. */
  async function exportAs(format: ExportFormat): Promise<boolean> {
    if (transcriptIds.length > MAX_EXPORT_COUNT) {
      setError(`Select up to ${MAX_EXPORT_COUNT} transcripts for one export.`);
      return false;
    }
    setPendingFormat(format);
    setError(null);
    try {
      if (editor && !(await editor.save())) {
        const cause = editor.store.getState().saveError ?? `${EDITOR_MESSAGES.conflict.title}.`;
        setError(`Your changes could not be saved, so nothing was exported. ${cause}`);
        return false;
      }
      await saveFile(await downloadExport(api, transcriptIds, format));
      return true;
    } catch (cause) {
      setError(describeError(cause));
      return false;
    } finally {
      setPendingFormat(null);
    }
  }

  return { exportAs, pendingFormat, notice, error };
}
