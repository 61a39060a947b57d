import { useEditorState, type TranscriptEditor } from "@sayline/core/editor";
import { hasMedia, usePlayback } from "@sayline/core/playback";
import { useMemo, useRef } from "react";

import { createElementPlayer } from "../media/elementPlayer";
import { BookmarksPanel } from "./BookmarksPanel";
import styles from "./Editor.module.css";
import { EditorHeader } from "./EditorHeader";
import { EditorNotices } from "./EditorNotices";
import { Player } from "./Player";
import { SavePrompts } from "./SavePrompts";
import { SegmentsPanel } from "./SegmentsPanel";
import { ShortcutsPanel } from "./ShortcutsPanel";
import { SpeakersPanel } from "./SpeakersPanel";
import { useLinkedSegment } from "./useLinkedSegment";
import { WorkspaceContext, type SegmentListHandle } from "./workspace";

export type EditorProps = { editor: TranscriptEditor; isOffline: boolean; hasMoreDrafts: boolean };

export function Editor({ editor, isOffline, hasMoreDrafts }: EditorProps) {
  const transcript = useEditorState(editor, (state) => state.transcript);
  const playback = usePlayback(editor, createElementPlayer);
  const listRef = useRef<SegmentListHandle>(null);
  const workspace = useMemo(() => ({ editor, playback, listRef }), [editor, playback]);
  useLinkedSegment(workspace);

  return (
    <WorkspaceContext value={workspace}>
      <div className={styles.editor} data-section={transcript.source} data-fills-viewport>
        <EditorHeader />
        <EditorNotices isOffline={isOffline} hasMoreDrafts={hasMoreDrafts} />
        <div className={styles.columns}>
          <div className={styles.sidebar}>
            {hasMedia(transcript) && <Player />}
            <div className={styles.panels}>
              <SpeakersPanel />
              <BookmarksPanel />
              <ShortcutsPanel hasMedia={hasMedia(transcript)} />
            </div>
          </div>
          <SegmentsPanel />
        </div>
      </div>
      <SavePrompts />
    </WorkspaceContext>
  );
}
