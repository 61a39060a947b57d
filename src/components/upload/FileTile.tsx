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
  const { soft, accent } = usePalette().file;
  const needsFile = file === null || isRefused;
  return (
    <View style={[styles.tile, { backgroundColor: soft }]}>
      <Icon name={isRefused ? "file" : "file-audio"} color={accent} size={40} />
      <View style={styles.labels}>
        <AppText variant="sectionHeader" color={accent}>
          {file ? "Chosen file" : "Audio or video"}
        </AppText>
        <AppText variant="cardTitle" role="heading">
          {file?.name ?? "Caption a call, lecture or video"}
        </AppText>
        <AppText variant="detail">{file ? describeFile(file) : FILE_LIMITS_TEXT}</AppText>
      </View>
      <Button
        label={file ? "Choose another file" : "Choose a file"}
        variant={needsFile ? "filled" : "outline"}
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
});
