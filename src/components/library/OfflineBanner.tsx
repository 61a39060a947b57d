import { LIBRARY_TEXTS } from "@sayline/core/library";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";

export function OfflineBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Banner
      tone="warning"
      title={LIBRARY_TEXTS.offlineTitle}
      message={LIBRARY_TEXTS.offlineMessage}
      action={{ label: "Try again", onPress: onRetry }}
    />
  );
}
