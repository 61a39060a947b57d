import { ALLOWED_EXTENSIONS, FILE_LIMITS_TEXT } from "@sayline/core/uploads";
import { useRef } from "react";
import { FaCloudUploadAlt } from "react-icons/fa";

import { Button } from "../ui/Button";
import { joinClassNames } from "../ui/classNames";
import styles from "./UploadPage.module.css";
import { useFileDrop } from "./useFileDrop";

interface DropZoneProps {
  hasFile: boolean;
  isCompact: boolean;
  onFiles: (files: File[]) => void;
}

export function DropZone({ hasFile, isCompact, onFiles }: DropZoneProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const isDragging = useFileDrop(onFiles);

  return (
    <div
      className={joinClassNames(
        styles.dropZone,
        isCompact && styles.compact,
        isDragging && styles.dragging,
      )}
    >
      {!isCompact && <FaCloudUploadAlt aria-hidden />}
      <b>{isDragging ? "Let go to add the file" : "Drop a recording here"}</b>
      <p>{FILE_LIMITS_TEXT}</p>
      <Button variant="secondary" onClick={() => inputRef.current?.click()}>
        {hasFile ? "Choose another file" : "Choose a file"}
      </Button>
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={ALLOWED_EXTENSIONS.map((extension) => `.${extension}`).join()}
        onChange={({ target }) => {
          onFiles([...(target.files ?? [])]);
          // Choosing the same file again must fire another change event.
          target.value = "";
        }}
      />
    </div>
  );
}
