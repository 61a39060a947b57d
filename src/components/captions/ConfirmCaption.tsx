import { type CaptionTextRow, LIVE_TEXT, useLiveActions } from "@sayline/core/live";
import { type ReactElement, useState } from "react";

import { useServices } from "@/services/ServicesContext";

import { BarButton } from "./BarButton";
import { FullScreenText } from "./FullScreenText";

type Props = { row: CaptionTextRow; onClose: () => void };

/** Shows one caption for its speaker to check, and lets the user copy or bookmark it. */
export function ConfirmCaption({ row, onClose }: Props): ReactElement {
  const { copyText } = useServices().live;
  const { setBookmarked } = useLiveActions();
  const [isCopied, setIsCopied] = useState(false);

  async function copyCaption(): Promise<void> {
    await copyText(row.text);
    setIsCopied(true);
  }

  return (
    <FullScreenText heading={LIVE_TEXT.confirmCaption} text={row.text} onClose={onClose}>
      <BarButton
        icon={isCopied ? "check" : "copy"}
        label={isCopied ? "Copied" : "Copy"}
        onPress={copyCaption}
      />
      <BarButton
        icon="bookmark"
        isOutline={!row.isBookmarked}
        label={row.isBookmarked ? "Marked" : "Bookmark"}
        onPress={() => setBookmarked(row.id, !row.isBookmarked)}
      />
    </FullScreenText>
  );
}
