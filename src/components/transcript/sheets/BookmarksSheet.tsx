import { useEditorState } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import type { ReactElement } from "react";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "../EditorContext";

export function BookmarksSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { editor, playback, revealSegment } = useEditorContext();
  const palette = usePalette();
  const segments = useEditorState(editor, (state) => state.document.segments);
  const bookmarks = segments.filter((segment) => segment.isBookmarked);
  return (
    <Sheet isVisible title="Bookmarks" hasRows={bookmarks.length > 0} onClose={onClose}>
      {bookmarks.length === 0 && (
        <AppText color={palette.secondaryText}>
          No bookmarks yet. Tap the pen beside a line, then Bookmark. During live captions, press
          and hold a caption.
        </AppText>
      )}
      {bookmarks.map(({ id, startMs, text }) => (
        <Row
          key={id}
          icon="bookmark"
          title={formatTime(startMs)}
          description={text}
          onPress={() => {
            onClose();
            playback.seekToSegment(id);
            revealSegment(id);
          }}
        />
      ))}
    </Sheet>
  );
}
