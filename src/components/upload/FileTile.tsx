import { radii, spacing } from "@sayline/core/design";
import { formatBytes, formatTime } from "@sayline/core/format";
import { FILE_LIMITS_TEXT, type PickedFile } from "@sayline/core/uploads";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { usePalette } from "@/hooks/usePalette";

type Props = { file: PickedFile | null; isRefused: boolean; isBusy: boolean; onChoose: () => void };

function describeFile({ sizeBytes, durationMs }: PickedFile): string {
  const size = formatBytes(sizeBytes);
  return durationMs === null ? size : `${size} · ${formatTime(durationMs)}`;
}

/** The chosen file's name, size and duration, or the invitation to choose one. */
export function FileTile({ file, isRefused, isBusy, onChoose }: Props): ReactElement {
  const palette = usePalette();
  const { soft, accent } = palette.file;
  return (
    <View style={[styles.tile, { backgroundColor: file ? palette.surface : soft }]}>
      {file ? (
        <View style={styles.file}>
          <View style={[styles.badge, { backgroundColor: soft }]}>
            <Icon name={isRefused ? "file" : "file-audio"} color={accent} size={22} />
          </View>
          <View style={styles.fileLabels}>
            <AppText variant="rowTitle" role="heading" numberOfLines={4}>
              {file.name}
            </AppText>
            <AppText variant="detail">{describeFile(file)}</AppText>
          </View>
        </View>
      ) : (
        <>
          <Icon name="file-audio" color={accent} size={40} />
          <View style={styles.labels}>
            <AppText variant="sectionHeader" color={accent}>
              Audio or video
            </AppText>
            <AppText variant="cardTitle" role="heading">
              Caption a call, lecture or video
            </AppText>
            <AppText variant="detail">{FILE_LIMITS_TEXT}</AppText>
          </View>
        </>
      )}
      <Button
        label={file ? "Choose another file" : "Choose a file"}
        variant={file && !isRefused ? "soft" : "filled"}
        section="file"
        isBusy={isBusy}
        onPress={onChoose}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.screen, padding: spacing.screen, borderRadius: radii.card },
  labels: { gap: spacing.xs },
  file: { flexDirection: "row", alignItems: "center", gap: 14 },
  fileLabels: { flex: 1, gap: 2 },
  badge: {
    width: 52,
    height: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
});
