import { addWord, WORD_LIST_TEXTS } from "@sayline/core/preferences";
import { useRef, useState, type FormEvent } from "react";
import { FaTimes } from "react-icons/fa";

import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";
import styles from "./WordListEditor.module.css";

interface WordListEditorProps {
  kind: keyof typeof WORD_LIST_TEXTS;
  words: string[];
  onChange: (words: string[]) => void;
}

export function WordListEditor({ kind, words, onChange }: WordListEditorProps) {
  const texts = WORD_LIST_TEXTS[kind];
  const inputRef = useRef<HTMLInputElement>(null);
  const [input, setInput] = useState("");
  const [error, setError] = useState<string>();

  function submitWord(event: FormEvent) {
    event.preventDefault();
    const result = addWord(words, input);
    setError(result.error);
    if (!result.words) return;
    onChange(result.words);
    setInput("");
  }

  function removeWord(word: string) {
    onChange(words.filter((other) => other !== word));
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
          error={error}
          onChange={(event) => {
            setInput(event.target.value);
            setError(undefined);
          }}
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
                onClick={() => removeWord(word)}
              />
            </li>
          ))}
        </ul>
      )}
    </div>
  );
}
