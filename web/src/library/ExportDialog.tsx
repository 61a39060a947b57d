import { useAccount } from "@sayline/core/account";
import type { TranscriptEditor } from "@sayline/core/editor";
import { EXPORT_FORMATS, useExport } from "@sayline/core/exports";
import { formatBytes, formatCount } from "@sayline/core/format";
import type { TranscriptSummary } from "@sayline/core/library";
import { getMediaUrl, hasMedia } from "@sayline/core/playback";
import { FaDownload } from "react-icons/fa";

import { downloadFile } from "../media/download";
import { Banner } from "../ui/Banner";
import { Dialog } from "../ui/Dialog";
import { Spinner } from "../ui/Spinner";
import styles from "./ExportDialog.module.css";

interface ExportDialogProps {
  transcripts: readonly Omit<TranscriptSummary, "match">[];
  editor?: TranscriptEditor;
  onClose: () => void;
}

export function ExportDialog({ transcripts, editor, onClose }: ExportDialogProps) {
  const { api } = useAccount();
  const readyIds = transcripts.filter(({ status }) => status === "ready").map(({ id }) => id);
  const skippedCount = transcripts.length - readyIds.length;
  const single = transcripts.length === 1 ? transcripts[0] : undefined;
  const { exportAs, pendingFormat, notice, error } = useExport({
    transcriptIds: readyIds,
    saveFile: downloadFile,
    editor,
  });

  return (
    <Dialog
      title={single ? "Export" : `Export ${formatCount(readyIds.length, "transcript")}`}
      onClose={onClose}
    >
      {readyIds.length > 1 && <p>You get one zip file, with a file for each transcript.</p>}
      {skippedCount > 0 && (
        <Banner
          tone="info"
          message={`This leaves out ${formatCount(skippedCount, "transcript")} with no finished captions.`}
        />
      )}
      {notice && <Banner tone="info" message={notice} />}
      {error && <Banner tone="danger" message={error} />}
      <div className={styles.options}>
        {EXPORT_FORMATS.map(({ format, label, description }) => (
          <button
            key={format}
            type="button"
            className={styles.option}
            onClick={async () => {
              if (!pendingFormat && (await exportAs(format))) onClose();
            }}
          >
            <b>{label}</b>
            <small>{description}</small>
            {pendingFormat === format ? <Spinner /> : <FaDownload aria-hidden />}
          </button>
        ))}
        {single && hasMedia(single) && (
          <a
            className={styles.option}
            href={getMediaUrl(api.baseUrl, single.id, "original")}
            download={single.title}
          >
            <b>Recording</b>
            <small>The original sound or video, {formatBytes(single.sizeBytes)}</small>
            <FaDownload aria-hidden />
          </a>
        )}
      </div>
    </Dialog>
  );
}
