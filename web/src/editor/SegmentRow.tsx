import {
  EDITOR_MESSAGES,
  useEditorState,
  useSegment,
  useTextParts,
  type EditorSegment,
} from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { useCaptionStyle } from "@sayline/core/preferences";
import { memo, useRef, type KeyboardEvent, type MouseEvent } from "react";
import { FaBookmark } from "react-icons/fa";

import { CAPTION_FONT_FAMILIES } from "../settings/captionCss";
import { SegmentMenu, SpeakerMenu } from "./SegmentMenus";
import styles from "./SegmentRow.module.css";
import { findShortcut } from "./shortcuts";
import { useSegmentCommands } from "./useSegmentCommands";
import { useWorkspace } from "./workspace";

interface SegmentRowProps {
  segmentId: string;
  isCurrent: boolean;
}

export const SegmentRow = memo(function SegmentRow({ segmentId, isCurrent }: SegmentRowProps) {
  const { editor, playback, listRef } = useWorkspace();
  const commands = useSegmentCommands();
  const view = useSegment(editor, segmentId);
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const { font } = useCaptionStyle();
  const fieldRef = useRef<HTMLTextAreaElement>(null);
  const wasFocusedBeforeClick = useRef(false);
  if (!view) return null;

  const { segment, speakerLabel } = view;
  const time = formatTime(segment.startMs);
  const splitAtCursor = () =>
    commands.splitSegment(segmentId, fieldRef.current?.selectionStart ?? 0);

  function seekToStart() {
    playback.seekToSegment(segmentId);
    listRef.current?.followPlayback();
  }

  function handleClick(event: MouseEvent) {
    // A click that only moves the cursor within the text being edited must not rewind.
    const isControl = (event.target as Element).closest("button, [popover]") !== null;
    if (!isControl && !wasFocusedBeforeClick.current) seekToStart();
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== "Enter" || event.nativeEvent.isComposing) return;
    event.preventDefault();
    if (isEditable && findShortcut(event.nativeEvent) === "split") splitAtCursor();
  }

  return (
    <div
      className={styles.row}
      data-segment-id={segmentId}
      aria-current={isCurrent || undefined}
      onMouseDown={() =>
        (wasFocusedBeforeClick.current = document.activeElement === fieldRef.current)
      }
      onClick={handleClick}
    >
      <div className={styles.heading}>
        <SpeakerMenu view={view} isEditable={isEditable} />
        <button
          type="button"
          className={styles.time}
          aria-label={`Go to ${time}`}
          onClick={seekToStart}
        >
          {time}
        </button>
        {segment.origin === "typed" && <span>Typed</span>}
        {segment.isBookmarked && <FaBookmark role="img" aria-label="Bookmarked" />}
      </div>
      <div className={styles.text} style={{ fontFamily: CAPTION_FONT_FAMILIES[font] }}>
        <textarea
          ref={fieldRef}
          rows={1}
          aria-label={`${speakerLabel} at ${time}`}
          placeholder={EDITOR_MESSAGES.emptySegment}
          readOnly={!isEditable}
          // Some browsers send spell-checked text to an online service.
          spellCheck={false}
          value={segment.text}
          onChange={(event) => editor.setText(segmentId, event.target.value)}
          onBlur={editor.endTextEdit}
          onKeyDown={handleKeyDown}
        />
        <TextMirror segment={segment} />
      </div>
      {isEditable && <SegmentMenu view={view} onSplit={splitAtCursor} />}
    </div>
  );
});

/** An invisible copy of the text over the field. It sets the height and draws the find matches. */
function TextMirror({ segment }: { segment: EditorSegment }) {
  const parts = useTextParts(useWorkspace().editor, segment);
  return (
    <div className={styles.mirror} aria-hidden>
      {parts.map(({ text, kind }, index) =>
        kind === "plain" ? (
          text
        ) : (
          <mark key={index} className={kind === "activeMatch" ? styles.activeMatch : undefined}>
            {text}
          </mark>
        ),
      )}{" "}
    </div>
  );
}
