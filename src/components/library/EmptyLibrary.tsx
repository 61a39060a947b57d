import { useNavigation } from "@react-navigation/native";
import { describeNoMatch, LIBRARY_TEXTS, type TranscriptList } from "@sayline/core/library";
import type { ReactElement } from "react";

import { Button } from "@/components/ui/Button";
import { ErrorView } from "@/components/ui/ErrorView";
import { LoadingView } from "@/components/ui/LoadingView";
import { StateView } from "@/components/ui/StateView";

/** Says why the library lists nothing. */
export function EmptyLibrary({ list }: { list: TranscriptList }): ReactElement {
  const navigation = useNavigation();

  if (list.isLoading) return <LoadingView label="Loading transcripts" />;
  if (list.error) {
    return (
      <ErrorView title="Your library did not load" error={list.error} onRetry={list.refresh} />
    );
  }
  if (list.isOffline) {
    const message = list.query
      ? describeNoMatch(list)
      : "Transcripts that you open stay readable without a connection.";
    return <StateView icon="plug" title="Nothing on this device" message={message} />;
  }
  if (list.query) {
    const message = describeNoMatch(list);
    return <StateView icon="search" title={LIBRARY_TEXTS.noMatchTitle} message={message} />;
  }
  return (
    <StateView
      icon="closed-captioning"
      title={LIBRARY_TEXTS.emptyTitle}
      message={LIBRARY_TEXTS.emptyMessage}
    >
      <Button
        label="Start captions"
        variant="outline"
        onPress={() => navigation.navigate("LiveCaptions")}
      />
    </StateView>
  );
}
