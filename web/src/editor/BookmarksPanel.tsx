import { useEditorState } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";

import { Panel } from "./Panel";
import styles from "./Panel.module.css";
import { useSegmentCommands } from "./useSegmentCommands";
import { useWorkspace } from "./workspace";

export function BookmarksPanel() {
  const { editor } = useWorkspace();
  const { openSegment } = useSegmentCommands();
  const segments = useEditorState(editor, (state) => state.document.segments);
  const bookmarks = segments.filter(({ isBookmarked }) => isBookmarked);
  if (bookmarks.length === 0) return null;

  return (
    <Panel title="Bookmarks">
      {bookmarks.map(({ id, startMs, text }) => (
        <button key={id} type="button" className={styles.bookmark} onClick={() => openSegment(id)}>
          {formatTime(startMs)} <span>{text}</span>
        </button>
      ))}
    </Panel>
  );
}
