import { usePreferencesSaveWarning } from "@sayline/core/preferences";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/Banner";

export function SaveWarning(): ReactElement | null {
  const warning = usePreferencesSaveWarning();
  return warning ? <Banner tone="warning" message={warning} /> : null;
}
