import { type CaptionTextRow, LIVE_TEXT, useLiveActions } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import { useState } from "react";
import { FaBookmark, FaCheck, FaCopy, FaPen, FaRegBookmark } from "react-icons/fa";

import { CAPTION_FONT_FAMILIES } from "../../settings/captionCss";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { useStageColors } from "../stage/useStageColors";
import styles from "./CaptionDialog.module.css";

const COPY_LABELS = { idle: "Copy", copied: "Copied", failed: "Could not copy" };

interface CaptionDialogProps {
  row: CaptionTextRow;
  onNameSpeaker: () => void;
  onClose: () => void;
}

/** One caption across the whole screen, for the speaker to check. */
export function CaptionDialog({ row, onNameSpeaker, onClose }: CaptionDialogProps) {
  const { setBookmarked } = useLiveActions();
  const fontFamily = CAPTION_FONT_FAMILIES[useCaptionStyle().font];
  const [isBookmarked, setIsBookmarked] = useState(row.isBookmarked);
  const [copyState, setCopyState] = useState<keyof typeof COPY_LABELS>("idle");

  const copyText = () =>
    navigator.clipboard.writeText(row.text).then(
      () => setCopyState("copied"),
      () => setCopyState("failed"),
    );

  function toggleBookmark() {
    setBookmarked(row.id, !isBookmarked);
    setIsBookmarked(!isBookmarked);
  }

  return (
    <Dialog
      title={LIVE_TEXT.confirmCaption}
      className={styles.dialog}
      style={useStageColors()}
      onClose={onClose}
    >
      <blockquote className={styles.text} style={{ fontFamily }}>
        {row.text}
      </blockquote>
      <div className={styles.actions}>
        <Button
          variant="secondary"
          icon={copyState === "copied" ? FaCheck : FaCopy}
          aria-live="polite"
          onClick={copyText}
        >
          {COPY_LABELS[copyState]}
        </Button>
        <Button
          variant="secondary"
          icon={isBookmarked ? FaBookmark : FaRegBookmark}
          onClick={toggleBookmark}
        >
          {isBookmarked ? "Remove bookmark" : "Bookmark"}
        </Button>
        <Button variant="secondary" icon={FaPen} onClick={onNameSpeaker}>
          Name speaker
        </Button>
      </div>
    </Dialog>
  );
}
