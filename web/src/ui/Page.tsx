import type { ReactNode } from "react";

import { joinClassNames } from "./classNames";
import styles from "./Page.module.css";
import { usePageTitle } from "./usePageTitle";

interface PageProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  isNarrow?: boolean;
  children: ReactNode;
}

/** A centred column under the page's heading, which is also the document title. */
export function Page({ title, subtitle, actions, isNarrow, children }: PageProps) {
  usePageTitle(title);
  return (
    <div className={joinClassNames(styles.page, isNarrow && styles.narrow)}>
      <div className={styles.header}>
        <div>
          <h1>{title}</h1>
          {subtitle && <p className={styles.subtitle}>{subtitle}</p>}
        </div>
        {actions}
      </div>
      {children}
    </div>
  );
}
