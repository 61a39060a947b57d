import { describeVocabularyOffer, useEditorState, useFindReplace } from "@sayline/core/editor";
import { useEffect, type KeyboardEvent, type RefObject } from "react";
import { FaChevronDown, FaChevronUp, FaTimes } from "react-icons/fa";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";
import styles from "./FindBar.module.css";
import { useWorkspace } from "./workspace";

interface FindBarProps {
  inputRef: RefObject<HTMLInputElement | null>;
  onClose: () => void;
}

const isEnter = (event: KeyboardEvent) => event.key === "Enter" && !event.nativeEvent.isComposing;

export function FindBar({ inputRef, onClose }: FindBarProps) {
  const { editor, listRef } = useWorkspace();
  const find = useFindReplace(editor);
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const { activeMatch, vocabularyOffer } = find;
  const hasNoMatch = activeMatch === null;

  useEffect(() => {
    // Typing in a segment also changes the matches, and must not scroll that segment away.
    const isTyping = document.activeElement instanceof HTMLTextAreaElement;
    if (activeMatch && !isTyping) listRef.current?.revealSegment(activeMatch.segmentId);
  }, [activeMatch, listRef]);

  function closeAtMatch() {
    onClose();
    if (activeMatch)
      listRef.current?.focusSegment(activeMatch.segmentId, activeMatch.start, activeMatch.end);
  }

  function answerOffer(answer: () => void) {
    answer();
    inputRef.current?.focus();
  }

  return (
    <div
      role="search"
      className={styles.bar}
      onKeyDown={(event) => event.key === "Escape" && closeAtMatch()}
    >
      <div className={styles.line}>
        <TextField
          ref={inputRef}
          label="Find"
          placeholder="Find"
          isLabelHidden
          type="text"
          autoComplete="off"
          value={find.query}
          onChange={(event) => find.setQuery(event.target.value)}
          onKeyDown={(event) =>
            isEnter(event) && (event.shiftKey ? find.findPrevious() : find.findNext())
          }
        />
        <div className={styles.controls}>
          <span role="status" className={styles.summary}>
            {find.summary}
          </span>
          <IconButton
            icon={FaChevronUp}
            label="Previous match"
            aria-disabled={hasNoMatch}
            onClick={find.findPrevious}
          />
          <IconButton
            icon={FaChevronDown}
            label="Next match"
            aria-disabled={hasNoMatch}
            onClick={find.findNext}
          />
          <IconButton icon={FaTimes} label="Close find" onClick={closeAtMatch} />
        </div>
      </div>
      {isEditable && (
        <div className={styles.line}>
          <TextField
            label="Replace with"
            placeholder="Replace with"
            isLabelHidden
            type="text"
            autoComplete="off"
            value={find.replacement}
            onChange={(event) => find.setReplacement(event.target.value)}
            onKeyDown={(event) => isEnter(event) && find.replaceActive()}
          />
          <div className={styles.controls}>
            <Button
              variant="outline"
              size="small"
              aria-disabled={hasNoMatch}
              onClick={find.replaceActive}
            >
              Replace
            </Button>
            <Button
              variant="outline"
              size="small"
              aria-disabled={hasNoMatch}
              onClick={find.replaceAll}
            >
              Replace all
            </Button>
          </div>
        </div>
      )}
      <label className={styles.wholeWord}>
        <input
          type="checkbox"
          checked={find.isWholeWord}
          onChange={(event) => find.setIsWholeWord(event.target.checked)}
        />
        Whole words only
      </label>
      {vocabularyOffer && (
        <Banner
          tone="info"
          message={describeVocabularyOffer(vocabularyOffer.word)}
          action={
            <>
              <Button
                variant="text"
                size="small"
                onClick={() => answerOffer(vocabularyOffer.dismiss)}
              >
                Not now
              </Button>
              <Button
                variant="outline"
                size="small"
                onClick={() => answerOffer(vocabularyOffer.accept)}
              >
                Add word
              </Button>
            </>
          }
        />
      )}
    </div>
  );
}
