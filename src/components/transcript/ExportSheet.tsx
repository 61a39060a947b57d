import { spacing } from "@sayline/core/design";
import type { TranscriptEditor } from "@sayline/core/editor";
import { EXPORT_FORMATS, type ExportFormat, useExport } from "@sayline/core/exports";
import { formatCount } from "@sayline/core/format";
import type { ReactElement } from "react";
import { ActivityIndicator, Platform, StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import type { IconName } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/services/ServicesContext";

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  txt: "file-alt",
  srt: "closed-captioning",
  vtt: "globe",
};

type Props = {
  isVisible: boolean;
  onClose: () => void;
  transcriptIds: readonly string[];
  /** The transcript's open editor, whose edits are saved before the export. */
  editor?: TranscriptEditor;
};

/** Exports one transcript, or several as a zip archive, through the system's share sheet. */
export function ExportSheet({ isVisible, ...props }: Props): ReactElement | null {
  return isVisible ? <VisibleExportSheet {...props} /> : null;
}

function VisibleExportSheet({ onClose, transcriptIds, editor }: Omit<Props, "isVisible">) {
  const palette = usePalette();
  const saveFile = useServices().media.shareSheet.shareFile;
  const { exportAs, pendingFormat, notice, error } = useExport({ transcriptIds, saveFile, editor });
  const isArchive = transcriptIds.length > 1;
  const title = isArchive ? `Export ${formatCount(transcriptIds.length, "transcript")}` : "Export";

  return (
    <Sheet isVisible title={title} hasRows onClose={onClose}>
      {isArchive && (
        <AppText variant="detail" style={styles.note}>
          They come together in one zip file.
        </AppText>
      )}
      {error && <Banner tone="danger" message={error} style={styles.note} />}
      {notice && !error && <Banner tone="info" message={notice} style={styles.note} />}
      {EXPORT_FORMATS.map(({ format, label, description }) => (
        <Row
          key={format}
          icon={FORMAT_ICONS[format]}
          title={label}
          description={description}
          disabled={pendingFormat !== null}
          aria-busy={pendingFormat === format}
          accessory={pendingFormat === format && <ActivityIndicator color={palette.text} />}
          onPress={async () => {
            const isExported = await exportAs(format);
            // iOS can report a result while its share sheet is still presented. Closing then would
            // dismiss only the share sheet, and leave an empty modal that blocks every touch.
            if (isExported && Platform.OS !== "ios") onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
