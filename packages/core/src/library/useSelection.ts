import { useState } from "react";

export type Selection = {
  /** The selected IDs that are still listed, in list order. */
  selectedIds: string[];
  isAllSelected: boolean;
  toggleItem: (id: string) => void;
  toggleAll: () => void;
  clearSelection: () => void;
};

export function useSelection(items: readonly { id: string }[]): Selection {
  const [chosenIds, setChosenIds] = useState<readonly string[]>([]);
  const listedIds = items.map((item) => item.id);
  const selectedIds = listedIds.filter((id) => chosenIds.includes(id));
  const isAllSelected = selectedIds.length > 0 && selectedIds.length === listedIds.length;
  return {
    selectedIds,
    isAllSelected,
    toggleItem: (id) =>
      setChosenIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    toggleAll: () => setChosenIds(isAllSelected ? [] : listedIds),
    clearSelection: () => setChosenIds([]),
  };
}
