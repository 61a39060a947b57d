import type { SectionName } from "@sayline/core/design";

import type { IconName } from "@/components/ui/Icon";

export const SOURCE_ICONS: Record<SectionName, IconName> = {
  live: "closed-captioning",
  conversation: "comments",
  file: "file-audio",
};
