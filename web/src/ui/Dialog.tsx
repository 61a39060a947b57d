import { useId, useLayoutEffect, useRef, type CSSProperties, type ReactNode } from "react";
import { FaTimes } from "react-icons/fa";

import { joinClassNames } from "./classNames";
import styles from "./Dialog.module.css";
import { IconButton } from "./IconButton";

interface DialogProps {
  title: string;
  onClose: () => void;
  className?: string;
  style?: CSSProperties;
  children: ReactNode;
}

/** A modal that is open while mounted. It focuses the first control of `children`. */
export function Dialog({ title, onClose, className, style, children }: DialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const titleId = useId();

  // close() must run before the element leaves the DOM for focus to return to the opener.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  return (
    <dialog
      ref={dialogRef}
      className={joinClassNames(styles.dialog, className)}
      style={style}
      aria-labelledby={titleId}
      onCancel={(event) => {
        event.preventDefault();
        onClose();
      }}
    >
      <h2 id={titleId} className={styles.title}>
        {title}
      </h2>
      <div className={styles.body}>{children}</div>
      <IconButton icon={FaTimes} label="Close" className={styles.close} onClick={onClose} />
    </dialog>
  );
}

export function DialogActions({ children }: { children: ReactNode }) {
  return <div className={styles.actions}>{children}</div>;
}
