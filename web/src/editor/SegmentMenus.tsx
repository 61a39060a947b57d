import { TYPED_SPEAKER_KEY, useEditorState, type SegmentView } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { FaBookmark, FaCompressAlt, FaCut, FaEllipsisH, FaUser, FaUserPlus } from "react-icons/fa";

import { IconButton } from "../ui/IconButton";
import { Menu, type MenuItem } from "../ui/Menu";
import styles from "./SegmentRow.module.css";
import { formatShortcut, SHORTCUTS } from "./shortcuts";
import { getSpeakerCssColor } from "./speakerColor";
import { useSegmentCommands } from "./useSegmentCommands";
import { useWorkspace } from "./workspace";

export function SpeakerMenu({ view, isEditable }: { view: SegmentView; isEditable: boolean }) {
  const { editor } = useWorkspace();
  const speakers = useEditorState(editor, (state) => state.document.speakers);
  const { segment, speakerLabel, speakerIndex } = view;
  const labelProps = {
    className: styles.speaker,
    style: { color: getSpeakerCssColor(speakerIndex) },
  };
  if (!isEditable || segment.origin === "typed") return <span {...labelProps}>{speakerLabel}</span>;

  const items: MenuItem[] = speakers
    .filter(({ key }) => key !== segment.speakerKey && key !== TYPED_SPEAKER_KEY)
    .map(({ key, label }) => ({
      label,
      icon: FaUser,
      onSelect: () => editor.reassignSegment(segment.id, key),
    }));
  items.push({
    label: "New speaker",
    icon: FaUserPlus,
    onSelect: () => editor.reassignToNewSpeaker(segment.id),
  });

  return (
    <Menu
      label="Change speaker"
      align="start"
      items={items}
      renderTrigger={(triggerProps) => (
        <button type="button" title="Change speaker" {...labelProps} {...triggerProps}>
          {speakerLabel}
        </button>
      )}
    />
  );
}

export function SegmentMenu({ view, onSplit }: { view: SegmentView; onSplit: () => void }) {
  const { editor } = useWorkspace();
  const { mergeWithNext } = useSegmentCommands();
  const { segment, canMergeWithNext } = view;
  const label = `Actions for the line at ${formatTime(segment.startMs)}`;

  const items = [
    segment.origin === "speech" && {
      label: SHORTCUTS.split.label,
      detail: formatShortcut("split"),
      icon: FaCut,
      onSelect: onSplit,
    },
    canMergeWithNext && {
      label: SHORTCUTS.merge.label,
      detail: formatShortcut("merge"),
      icon: FaCompressAlt,
      onSelect: () => mergeWithNext(segment.id),
    },
    {
      label: segment.isBookmarked ? "Remove bookmark" : SHORTCUTS.bookmark.label,
      detail: formatShortcut("bookmark"),
      icon: FaBookmark,
      onSelect: () => editor.toggleBookmark(segment.id),
    },
  ].filter((item) => item !== false);

  return (
    <Menu
      label={label}
      items={items}
      renderTrigger={(triggerProps) => (
        <IconButton
          icon={FaEllipsisH}
          label={label}
          className={styles.menuButton}
          {...triggerProps}
        />
      )}
    />
  );
}
