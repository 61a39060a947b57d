import type { ReactElement } from "react";

import { Sheet, type SheetProps } from "@/components/ui/Sheet";

import { CaptionStyleControls } from "./CaptionStyleControls";
import { PreviewHeader } from "./PreviewHeader";

export function CaptionStyleSheet(props: Pick<SheetProps, "isVisible" | "onClose">): ReactElement {
  return (
    <Sheet title="Caption style" hasRows header={<PreviewHeader />} {...props}>
      <CaptionStyleControls />
    </Sheet>
  );
}
