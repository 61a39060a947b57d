import { spacing } from "@sayline/core/design";
import type { Selection } from "@sayline/core/library";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ExportSheet } from "@/components/transcript/ExportSheet";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { TextLink } from "@/components/ui/TextLink";

type Props = { selection: Selection; onDelete: () => void };

export function SelectionBar({ selection, onDelete }: Props): ReactElement {
  const { selectedIds, isAllSelected, toggleAll } = selection;
  const [isExporting, setIsExporting] = useState(false);
  const actionProps = { disabled: selectedIds.length === 0, style: styles.action };
  return (
    <>
      <Divider />
      <View style={styles.bar}>
        <View style={styles.row}>
          <AppText variant="rowTitle">{selectedIds.length} selected</AppText>
          <TextLink label={isAllSelected ? "Select none" : "Select all"} onPress={toggleAll} />
        </View>
        <View style={styles.row}>
          <Button
            label="Export"
            icon="share-square"
            variant="soft"
            onPress={() => setIsExporting(true)}
            {...actionProps}
          />
          <Button
            label="Delete"
            icon="trash-alt"
            variant="danger"
            onPress={onDelete}
            {...actionProps}
          />
        </View>
      </View>
      <ExportSheet
        isVisible={isExporting}
        transcriptIds={selectedIds}
        onClose={() => setIsExporting(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  action: { flexGrow: 1 },
});
