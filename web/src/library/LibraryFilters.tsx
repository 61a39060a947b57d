import { LIBRARY_TEXTS, MAX_SEARCH_LENGTH, type LibrarySort } from "@sayline/core/library";
import { useState } from "react";
import { FaSearch } from "react-icons/fa";
import { useSearchParams } from "react-router";

import { SelectField } from "../ui/SelectField";
import { TextField } from "../ui/TextField";
import styles from "./LibraryPage.module.css";

const SORT_OPTIONS: { value: LibrarySort; label: string }[] = [
  { value: "date", label: "Newest first" },
  { value: "title", label: "Title, A to Z" },
];

/** Keeps the search and the sort order in the URL, so that Back and reload restore them. */
export function useLibraryFilters() {
  const [searchParams, setSearchParams] = useSearchParams();
  const urlQuery = searchParams.get("q") ?? "";
  const sort: LibrarySort = searchParams.get("sort") === "title" ? "title" : "date";

  function setParameter(name: "q" | "sort", value: string) {
    const nextParams = new URLSearchParams(window.location.search);
    if (value) nextParams.set(name, value);
    else nextParams.delete(name);
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return {
    query: urlQuery,
    sort,
    setQuery: (query: string) => setParameter("q", query),
    setSort: (nextSort: LibrarySort) => setParameter("sort", nextSort),
  };
}

export function LibraryFilters({
  query,
  sort,
  setQuery,
  setSort,
}: ReturnType<typeof useLibraryFilters>) {
  // The router updates asynchronously, which would move the cursor of a field bound to the URL.
  const [typedQuery, setTypedQuery] = useState<string | null>(null);

  return (
    <div role="search" className={styles.filters}>
      <div className={styles.search}>
        <FaSearch aria-hidden />
        <TextField
          label={LIBRARY_TEXTS.searchLabel}
          placeholder={LIBRARY_TEXTS.searchLabel}
          isLabelHidden
          type="search"
          maxLength={MAX_SEARCH_LENGTH}
          value={typedQuery ?? query}
          onChange={(event) => {
            setTypedQuery(event.target.value);
            setQuery(event.target.value);
          }}
          onBlur={() => setTypedQuery(null)}
        />
      </div>
      <SelectField
        label="Sort by"
        isLabelHidden
        value={sort}
        options={SORT_OPTIONS}
        onChange={setSort}
      />
    </div>
  );
}
