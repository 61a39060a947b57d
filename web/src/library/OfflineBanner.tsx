import { LIBRARY_TEXTS, type TranscriptList } from "@sayline/core/library";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

export function OfflineBanner({ list }: { list: TranscriptList }) {
  if (!list.isOffline) return null;
  return (
    <Banner
      tone="warning"
      title={LIBRARY_TEXTS.offlineTitle}
      message={LIBRARY_TEXTS.offlineMessage}
      action={
        <Button variant="outline" size="small" onClick={() => list.refresh()}>
          Try again
        </Button>
      }
    />
  );
}
