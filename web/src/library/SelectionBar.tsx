import type { Selection } from "@sayline/core/library";
import { FaDownload, FaTrashAlt } from "react-icons/fa";

import { Button } from "../ui/Button";
import styles from "./LibraryPage.module.css";

interface SelectionCheckboxProps {
  label: string;
  checked: boolean;
  onChange: () => void;
}

export function SelectionCheckbox({ label, checked, onChange }: SelectionCheckboxProps) {
  return (
    <label className={styles.checkbox}>
      <input type="checkbox" aria-label={label} checked={checked} onChange={onChange} />
    </label>
  );
}

interface SelectionBarProps {
  selection: Selection;
  canExport: boolean;
  onExport: () => void;
  onDelete: () => void;
}

export function SelectionBar({ selection, canExport, onExport, onDelete }: SelectionBarProps) {
  const selectedCount = selection.selectedIds.length;
  return (
    <div className={styles.selectionBar}>
      <SelectionCheckbox
        label="Select all"
        checked={selection.isAllSelected}
        onChange={selection.toggleAll}
      />
      <p role="status">{selectedCount > 0 ? `${selectedCount} selected` : "Select all"}</p>
      {selectedCount > 0 && (
        <div className={styles.selectionActions}>
          <Button
            variant="text"
            size="small"
            icon={FaDownload}
            disabled={!canExport}
            onClick={onExport}
          >
            Export
          </Button>
          <Button
            variant="text"
            size="small"
            icon={FaTrashAlt}
            className={styles.delete}
            onClick={onDelete}
          >
            Delete
          </Button>
        </div>
      )}
    </div>
  );
}
