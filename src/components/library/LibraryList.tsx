import { useNavigation } from "@react-navigation/native";
import { describeError } from "@sayline/core/api";
import { spacing } from "@sayline/core/design";
import type { Selection, TranscriptList, TranscriptListItem } from "@sayline/core/library";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Divider";
import { LoadingView } from "@/components/ui/LoadingView";

import { SwipeToDelete } from "./SwipeToDelete";
import { TranscriptRow } from "./TranscriptRow";

const DELETE_ACTIONS = [{ name: "delete", label: "Delete" }];

type Props = {
  list: TranscriptList;
  /** Null outside selection mode. */
  selection: Selection | null;
  onStartSelection: (item: TranscriptListItem) => void;
  onDelete: (item: TranscriptListItem) => void;
};

export function LibraryList({ list, selection, onStartSelection, onDelete }: Props): ReactElement {
  const navigation = useNavigation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function openTranscript({ id, match }: TranscriptListItem): void {
    navigation.navigate("Transcript", { transcriptId: id, startMs: match?.startMs ?? undefined });
  }

  function refreshList(): void {
    setIsRefreshing(true);
    void list.refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      data={list.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <SwipeToDelete isEnabled={!selection} onDelete={() => onDelete(item)}>
          <TranscriptRow
            item={item}
            isSelected={selection?.selectedIds.includes(item.id)}
            accessibilityActions={DELETE_ACTIONS}
            onAccessibilityAction={() => onDelete(item)}
            onPress={() => (selection ? selection.toggleItem(item.id) : openTranscript(item))}
            onLongPress={() => onStartSelection(item)}
          />
          <Divider />
        </SwipeToDelete>
      )}
      // A new transcript is inserted at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={list.loadMore}
      ListFooterComponent={<ListFooter list={list} />}
    />
  );
}

function ListFooter({ list }: Pick<Props, "list">): ReactElement | null {
  const { error, hasMore, isLoadingMore, loadMore, refresh } = list;
  if (isLoadingMore) return <LoadingView label="Loading more" />;
  if (error) {
    const action = { label: "Try again", onPress: hasMore ? loadMore : refresh };
    return (
      <Banner tone="danger" message={describeError(error)} action={action} style={styles.footer} />
    );
  }
  return hasMore ? (
    <Button label="Show more" variant="text" style={styles.footer} onPress={loadMore} />
  ) : null;
}

const styles = StyleSheet.create({
  footer: { margin: spacing.screen },
});
