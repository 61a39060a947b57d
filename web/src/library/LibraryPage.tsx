import { describeError } from "@sayline/core/api";
import { formatCount } from "@sayline/core/format";
import { useSelection, useTranscriptList, type TranscriptSummary } from "@sayline/core/library";
import { useState } from "react";
import { flushSync } from "react-dom";
import { FaDownload, FaEllipsisH, FaTrashAlt } from "react-icons/fa";

import { focusMain } from "../shell/Main";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Menu, type MenuItem } from "../ui/Menu";
import { Page } from "../ui/Page";
import { Card, CardRow } from "../ui/Section";
import { useToast } from "../ui/Toast";
import { DeleteTranscriptsDialog } from "./DeleteTranscriptsDialog";
import { ExportDialog } from "./ExportDialog";
import { LibraryFilters, useLibraryFilters } from "./LibraryFilters";
import styles from "./LibraryPage.module.css";
import { OfflineBanner } from "./OfflineBanner";
import { SelectionBar, SelectionCheckbox } from "./SelectionBar";
import { StorageSummary } from "./StorageSummary";
import { TranscriptListView } from "./TranscriptListView";
import { TranscriptRow } from "./TranscriptRow";

export function LibraryPage() {
  const filters = useLibraryFilters();
  const list = useTranscriptList(filters.query, filters.sort);
  const selection = useSelection(list.items);
  const showToast = useToast();
  const [exportTargets, setExportTargets] = useState<TranscriptSummary[] | null>(null);
  const [deleteTargets, setDeleteTargets] = useState<TranscriptSummary[] | null>(null);
  const selectedItems = list.items.filter(({ id }) => selection.selectedIds.includes(id));

  function createMenuItems(transcript: TranscriptSummary): MenuItem[] {
    const exportItem = {
      label: "Export",
      icon: FaDownload,
      onSelect: () => setExportTargets([transcript]),
    };
    const deleteItem = {
      label: "Delete",
      icon: FaTrashAlt,
      isDestructive: true,
      onSelect: () => setDeleteTargets([transcript]),
    };
    return transcript.status === "ready" ? [exportItem, deleteItem] : [deleteItem];
  }

  function finishDeletion(deletedCount: number) {
    // The dialog must close first: the rest of the page cannot take focus while it is open.
    flushSync(() => setDeleteTargets(null));
    focusMain();
    showToast({ message: `${formatCount(deletedCount, "transcript")} deleted` });
  }

  return (
    <Page title="Library" actions={<StorageSummary />}>
      <LibraryFilters {...filters} />
      <OfflineBanner list={list} />
      <Card>
        {list.items.length > 0 && (
          <SelectionBar
            selection={selection}
            canExport={selectedItems.some(({ status }) => status === "ready")}
            onExport={() => setExportTargets(selectedItems)}
            onDelete={() => setDeleteTargets(selectedItems)}
          />
        )}
        <TranscriptListView list={list}>
          {list.items.map((transcript) => (
            <TranscriptRow
              key={transcript.id}
              transcript={transcript}
              checkbox={
                <SelectionCheckbox
                  label={`Select ${transcript.title}`}
                  checked={selection.selectedIds.includes(transcript.id)}
                  onChange={() => selection.toggleItem(transcript.id)}
                />
              }
              menu={
                <Menu
                  label={transcript.title}
                  items={createMenuItems(transcript)}
                  renderTrigger={(triggerProps) => (
                    <IconButton
                      icon={FaEllipsisH}
                      label={`Actions for ${transcript.title}`}
                      className={styles.menuButton}
                      {...triggerProps}
                    />
                  )}
                />
              }
            />
          ))}
        </TranscriptListView>
        {list.hasMore && (
          <CardRow className={styles.more}>
            <Button variant="text" isBusy={list.isLoadingMore} onClick={list.loadMore}>
              Show more
            </Button>
          </CardRow>
        )}
      </Card>
      {list.error && list.items.length > 0 && (
        <Banner tone="danger" message={describeError(list.error)} />
      )}
      <p role="status" className="visually-hidden">
        {list.query && !list.isLoading && `${formatCount(list.items.length, "result")} shown`}
      </p>
      {exportTargets && (
        <ExportDialog transcripts={exportTargets} onClose={() => setExportTargets(null)} />
      )}
      {deleteTargets && (
        <DeleteTranscriptsDialog
          transcripts={deleteTargets}
          onDeleted={() => finishDeletion(deleteTargets.length)}
          onCancel={() => setDeleteTargets(null)}
        />
      )}
    </Page>
  );
}
