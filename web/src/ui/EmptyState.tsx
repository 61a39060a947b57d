import type { ReactNode } from "react";
import type { IconType } from "react-icons";

import { joinClassNames } from "./classNames";
import styles from "./State.module.css";

interface EmptyStateProps {
  icon: IconType;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons or links for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, isError, children }: EmptyStateProps) {
  return (
    <div className={styles.state} role={isError ? "alert" : undefined}>
      <span className={joinClassNames(styles.icon, isError && styles.errorIcon)}>
        <Icon aria-hidden />
      </span>
      <h2 className={styles.title}>{title}</h2>
      <p className={styles.message}>{message}</p>
      {children && <div className={styles.actions}>{children}</div>}
    </div>
  );
}
