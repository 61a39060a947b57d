import { useId, type ReactNode } from "react";

import { joinClassNames } from "./classNames";
import styles from "./Field.module.css";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isLabelHidden?: boolean;
  className?: string;
}

interface ControlProps {
  id: string;
  className: string | undefined;
  "aria-invalid": boolean;
  "aria-describedby": string | undefined;
}

/** Links a label and a hint or error to the control that `children` renders. */
export function Field({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  children,
}: FieldProps & { children: (controlProps: ControlProps) => ReactNode }) {
  const controlId = useId();
  const messageId = useId();
  return (
    <div className={joinClassNames(styles.field, className)}>
      <label htmlFor={controlId} className={isLabelHidden ? "visually-hidden" : styles.label}>
        {label}
      </label>
      {children({
        id: controlId,
        className: styles.control,
        "aria-invalid": Boolean(error),
        "aria-describedby": error || hint ? messageId : undefined,
      })}
      {error && (
        <p id={messageId} className={styles.error} role="alert">
          {error}
        </p>
      )}
      {!error && hint && (
        <p id={messageId} className={styles.hint}>
          {hint}
        </p>
      )}
    </div>
  );
}
