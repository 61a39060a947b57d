import { spacing } from "@sayline/core/design";
import {
  type LibrarySort,
  type TranscriptListItem,
  useSelection,
  useTranscriptList,
} from "@sayline/core/library";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { Screen, TAB_SCREEN_EDGES } from "@/components/ui/Screen";
import { TextLink } from "@/components/ui/TextLink";
import { useAndroidBack } from "@/hooks/useAndroidBack";
import { usePalette } from "@/hooks/usePalette";

import { DeleteTranscriptsSheet } from "./DeleteTranscriptsSheet";
import { EmptyLibrary } from "./EmptyLibrary";
import { LibraryList } from "./LibraryList";
import { LibraryToolbar } from "./LibraryToolbar";
import { OfflineBanner } from "./OfflineBanner";
import { SelectionBar } from "./SelectionBar";
import { StorageBar } from "./StorageBar";

export function LibraryScreen(): ReactElement {
  const palette = usePalette();
  const [query, setQuery] = useState("");
  const [sort, setSort] = useState<LibrarySort>("date");
  const [isSelecting, setIsSelecting] = useState(false);
  const [itemsToDelete, setItemsToDelete] = useState<TranscriptListItem[] | null>(null);
  const list = useTranscriptList(query, sort);
  const selection = useSelection(list.items);
  const hasItems = list.items.length > 0;

  function startSelection(item: TranscriptListItem): void {
    setIsSelecting(true);
    selection.toggleItem(item.id);
  }

  function endSelection(): void {
    setIsSelecting(false);
    setItemsToDelete(null);
    selection.clearSelection();
  }

  useAndroidBack(isSelecting, endSelection);

  return (
    <Screen edges={TAB_SCREEN_EDGES} backgroundColor={palette.surface}>
      <View style={styles.header}>
        <View style={styles.titleBar}>
          <AppText variant="screenTitle" role="heading">
            Library
          </AppText>
          {isSelecting && <TextLink label="Done" onPress={endSelection} />}
          {!isSelecting && hasItems && (
            <TextLink label="Select" onPress={() => setIsSelecting(true)} />
          )}
        </View>
        <LibraryToolbar query={query} sort={sort} onChangeQuery={setQuery} onChangeSort={setSort} />
        {list.isOffline && <OfflineBanner onRetry={list.refresh} />}
      </View>
      <Divider />
      {hasItems ? (
        <LibraryList
          // A new search or order starts at the top.
          key={`${sort}/${list.query}`}
          list={list}
          selection={isSelecting ? selection : null}
          onStartSelection={startSelection}
          onDelete={(item) => setItemsToDelete([item])}
        />
      ) : (
        <EmptyLibrary list={list} />
      )}
      {isSelecting ? (
        <SelectionBar
          selection={selection}
          onDelete={() =>
            setItemsToDelete(list.items.filter(({ id }) => selection.selectedIds.includes(id)))
          }
        />
      ) : (
        <StorageBar />
      )}
      {itemsToDelete && (
        <DeleteTranscriptsSheet
          transcripts={itemsToDelete}
          onDeleted={endSelection}
          onClose={() => setItemsToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: 7,
    paddingBottom: spacing.md,
  },
  titleBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: 48,
  },
});
