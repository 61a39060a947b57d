import type { Schemas } from "@sayline/core/api";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { usePalette } from "@/hooks/usePalette";

export function SearchMatchText({ match }: { match: Schemas["SearchMatch"] }): ReactElement {
  const { text, highlight, onHighlight } = usePalette();
  return (
    <AppText variant="detail" color={text}>
      {match.before}
      <AppText variant="label" color={onHighlight} style={{ backgroundColor: highlight }}>
        {match.text}
      </AppText>
      {match.after}
    </AppText>
  );
}
