import { useWordList, WORD_LIST_TEXTS, type WordListName } from "@sayline/core/preferences";
import { useRef, type FormEvent } from "react";
import { FaTimes } from "react-icons/fa";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";
import styles from "./WordListEditor.module.css";

export function WordListEditor({ name }: { name: WordListName }) {
  const texts = WORD_LIST_TEXTS[name];
  const { words, input, error, setInput, addInput, removeWord } = useWordList(name);
  const inputRef = useRef<HTMLInputElement>(null);

  function submitWord(event: FormEvent) {
    event.preventDefault();
    addInput();
  }

  function removeAndRefocus(word: string) {
    removeWord(word);
    inputRef.current?.focus();
  }

  return (
    <div className={styles.editor}>
      <p className={styles.note}>{texts.description}</p>
      <form className={styles.form} onSubmit={submitWord}>
        <TextField
          ref={inputRef}
          label={texts.fieldLabel}
          placeholder={texts.fieldLabel}
          isLabelHidden
          autoComplete="off"
          value={input}
          error={error ?? undefined}
          onChange={(event) => setInput(event.target.value)}
        />
        <Button type="submit" variant="outline">
          Add
        </Button>
      </form>
      {words.length === 0 ? (
        <p className={styles.note}>{texts.emptyMessage}</p>
      ) : (
        <ul className={styles.words}>
          {words.map((word) => (
            <li key={word}>
              {word}
              <IconButton
                icon={FaTimes}
                label={`Remove ${word}`}
                onClick={() => removeAndRefocus(word)}
              />
            </li>
          ))}
        </ul>
      )}
    </div>
  );
}
