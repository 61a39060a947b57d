import { EDITOR_MESSAGES, useEditorState } from "@sayline/core/editor";
import { useRef, useState } from "react";
import { flushSync } from "react-dom";
import { FaCommentSlash, FaRedo, FaSearch, FaUndo } from "react-icons/fa";

import { EmptyState } from "../ui/EmptyState";
import { IconButton } from "../ui/IconButton";
import { Card } from "../ui/Section";
import styles from "./Editor.module.css";
import { FindBar } from "./FindBar";
import { SegmentList } from "./SegmentList";
import { describeShortcut } from "./shortcuts";
import { useSegmentCommands } from "./useSegmentCommands";
import { useShortcuts } from "./useShortcuts";
import { useWorkspace } from "./workspace";

export function SegmentsPanel() {
  const { editor } = useWorkspace();
  const commands = useSegmentCommands();
  const canUndo = useEditorState(editor, (state) => state.canUndo);
  const canRedo = useEditorState(editor, (state) => state.canRedo);
  const hasNoSpeech = useEditorState(
    editor,
    (state) => state.isEditable && state.rows.length === 0,
  );
  const [isFindOpen, setIsFindOpen] = useState(false);
  const findButtonRef = useRef<HTMLButtonElement>(null);
  const findInputRef = useRef<HTMLInputElement>(null);

  function openFind() {
    flushSync(() => setIsFindOpen(true));
    findInputRef.current?.focus();
    findInputRef.current?.select();
  }

  function closeFind() {
    setIsFindOpen(false);
    findButtonRef.current?.focus();
  }

  const applyToTarget = (command: (segmentId: string) => void) => () => {
    const segmentId = commands.getTargetId();
    if (segmentId) command(segmentId);
  };
  const undo = () => commands.restoreSnapshot("undo");
  const redo = () => commands.restoreSnapshot("redo");

  useShortcuts({
    previousSegment: () => commands.moveToAdjacentSegment(-1),
    nextSegment: () => commands.moveToAdjacentSegment(1),
    merge: applyToTarget(commands.mergeWithNext),
    bookmark: applyToTarget(editor.toggleBookmark),
    find: openFind,
    undo,
    redo,
  });

  return (
    <Card className={styles.segments}>
      <div className={styles.toolbar}>
        <h2 className="kicker">Captions</h2>
        <IconButton
          icon={FaUndo}
          label="Undo"
          title={describeShortcut("undo")}
          aria-disabled={!canUndo}
          onClick={undo}
        />
        <IconButton
          icon={FaRedo}
          label="Redo"
          title={describeShortcut("redo")}
          aria-disabled={!canRedo}
          onClick={redo}
        />
        <IconButton
          ref={findButtonRef}
          icon={FaSearch}
          label="Find and replace"
          title={describeShortcut("find")}
          aria-pressed={isFindOpen}
          onClick={isFindOpen ? closeFind : openFind}
        />
      </div>
      {isFindOpen && <FindBar inputRef={findInputRef} onClose={closeFind} />}
      {hasNoSpeech ? (
        <EmptyState icon={FaCommentSlash} {...EDITOR_MESSAGES.noSpeech} />
      ) : (
        <SegmentList />
      )}
    </Card>
  );
}
