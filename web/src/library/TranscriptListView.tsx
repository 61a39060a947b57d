import { describeError } from "@sayline/core/api";
import { describeNoMatch, LIBRARY_TEXTS, type TranscriptList } from "@sayline/core/library";
import type { ReactNode } from "react";
import { FaClosedCaptioning, FaPlug, FaSearch } from "react-icons/fa";

import { ButtonLink } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { ErrorState } from "../ui/ErrorState";
import { LoadingState } from "../ui/LoadingState";

/** Shows `children`, the rows of `list`, or the reason that there are none. */
export function TranscriptListView({
  list,
  children,
}: {
  list: TranscriptList;
  children: ReactNode;
}) {
  if (list.items.length > 0) return <ul aria-label="Transcripts">{children}</ul>;
  if (list.error) {
    return (
      <ErrorState
        title="Your transcripts could not be loaded"
        message={describeError(list.error)}
        onRetry={list.refresh}
      />
    );
  }
  if (list.isLoading) return <LoadingState label="Loading transcripts" />;
  if (list.query) {
    return (
      <EmptyState
        icon={FaSearch}
        title={LIBRARY_TEXTS.noMatchTitle}
        message={describeNoMatch(list)}
      />
    );
  }
  if (list.isOffline) {
    return (
      <EmptyState
        icon={FaPlug}
        title="Nothing to read offline"
        message="Your transcripts will appear when the connection is back."
      />
    );
  }
  return (
    <EmptyState
      icon={FaClosedCaptioning}
      title={LIBRARY_TEXTS.emptyTitle}
      message={LIBRARY_TEXTS.emptyMessage}
    >
      <ButtonLink to="/captions">Start live captions</ButtonLink>
      <ButtonLink to="/upload" variant="outline">
        Upload a file
      </ButtonLink>
    </EmptyState>
  );
}
