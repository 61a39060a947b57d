import type { TextSpan } from "@sayline/core/attention";
import { getSpeakerColor, type Palette } from "@sayline/core/design";
import type { CaptionRow, CaptionTextRow } from "@sayline/core/live";
import { memo } from "react";
import { FaBookmark, FaPen } from "react-icons/fa";

import styles from "./CaptionRowView.module.css";

/** Both are absent in the floating window, where captions are only read. */
export interface RowActions {
  onOpenCaption?: (row: CaptionTextRow) => void;
  onNameSpeaker?: (row: CaptionTextRow) => void;
}

function renderSpans(spans: TextSpan[]) {
  return spans.map(({ text, isHighlighted }, index) =>
    isHighlighted ? <mark key={index}>{text}</mark> : text,
  );
}

export function GreyCaption({ spans }: { spans: TextSpan[] }) {
  return (
    <p data-partial className={styles.grey}>
      {renderSpans(spans)}
    </p>
  );
}

type RowProps<Row> = { row: Row; palette: Palette } & RowActions;

function TextRow({ row, palette, onOpenCaption, onNameSpeaker }: RowProps<CaptionTextRow>) {
  const text = (
    <>
      {renderSpans(row.spans)}
      {row.isBookmarked && (
        <FaBookmark role="img" aria-label="Bookmarked" className={styles.bookmark} />
      )}
    </>
  );
  return (
    <div className={styles.row}>
      {row.isTurnStart && (
        <p className={styles.speaker} style={{ color: getSpeakerColor(palette, row.speakerIndex) }}>
          {onNameSpeaker ? (
            <button
              type="button"
              tabIndex={-1}
              title="Name this speaker"
              onClick={() => onNameSpeaker(row)}
            >
              {row.speakerLabel}
              <FaPen aria-hidden />
            </button>
          ) : (
            row.speakerLabel
          )}
        </p>
      )}
      {onOpenCaption ? (
        <button
          type="button"
          data-caption
          tabIndex={-1}
          aria-haspopup="dialog"
          className={styles.caption}
          onClick={() => onOpenCaption(row)}
        >
          {text}
        </button>
      ) : (
        <p>{text}</p>
      )}
    </div>
  );
}

export const CaptionRowView = memo(function CaptionRowView({
  row,
  ...textRowProps
}: RowProps<CaptionRow>) {
  switch (row.kind) {
    case "speech":
    case "typed":
      return <TextRow row={row} {...textRowProps} />;
    case "provisional":
      return <GreyCaption spans={row.spans} />;
    case "gap":
    case "unclear":
      return <p className={styles.marker}>{row.label}</p>;
  }
});
