import { fontSizes, MIN_TOUCH_TARGET, radii, spacing } from "@sayline/core/design";
import { LIBRARY_TEXTS, type LibrarySort, MAX_SEARCH_LENGTH } from "@sayline/core/library";
import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { usePalette } from "@/hooks/usePalette";

type Props = {
  query: string;
  sort: LibrarySort;
  onChangeQuery: (query: string) => void;
  onChangeSort: (sort: LibrarySort) => void;
};

const SORT_BUTTONS = {
  date: { label: "Date", icon: "sort-amount-down", nextSort: "title" },
  title: { label: "Title", icon: "sort-alpha-down", nextSort: "date" },
} as const;

export function LibraryToolbar({ query, sort, onChangeQuery, onChangeSort }: Props): ReactElement {
  const palette = usePalette();
  const { label, icon, nextSort } = SORT_BUTTONS[sort];
  return (
    <View style={styles.toolbar}>
      <View style={[styles.search, { backgroundColor: palette.canvas }]}>
        <Icon name="search" color={palette.secondaryText} size={15} />
        <TextInput
          role="searchbox"
          aria-label={LIBRARY_TEXTS.searchLabel}
          placeholder={LIBRARY_TEXTS.searchLabel}
          placeholderTextColor={palette.secondaryText}
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_SEARCH_LENGTH}
          maxFontSizeMultiplier={2}
          autoCapitalize="none"
          autoCorrect={false}
          disableFullscreenUI
          enterKeyHint="search"
          style={[styles.input, { color: palette.text }]}
        />
        {query !== "" && (
          <IconButton
            icon="times-circle"
            label="Clear search"
            size={16}
            color={palette.secondaryText}
            onPress={() => onChangeQuery("")}
          />
        )}
      </View>
      <Button
        label={label}
        icon={icon}
        variant="soft"
        aria-label={`Sorted by ${sort}. Sort by ${nextSort}`}
        style={styles.sort}
        onPress={() => onChangeSort(nextSort)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", gap: spacing.sm },
  search: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
    borderRadius: radii.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 10,
    fontSize: fontSizes.body,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  sort: { minHeight: MIN_TOUCH_TARGET, gap: 6, paddingHorizontal: spacing.md },
});
