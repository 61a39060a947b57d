import { useId, type ReactNode } from "react";

import { joinClassNames } from "./classNames";
import styles from "./Section.module.css";

export function Card({ className, children }: { className?: string; children: ReactNode }) {
  return <div className={joinClassNames(styles.card, className)}>{children}</div>;
}

/** A padded row of a `Card`, with a divider above it unless it is the first. */
export function CardRow({ className, children }: { className?: string; children: ReactNode }) {
  return <div className={joinClassNames(styles.row, className)}>{children}</div>;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A `Card` under an uppercase heading. */
export function Section({ title, action, children }: SectionProps) {
  const titleId = useId();
  return (
    <section aria-labelledby={titleId}>
      <div className={styles.header}>
        <h2 id={titleId} className="kicker">
          {title}
        </h2>
        {action}
      </div>
      <Card>{children}</Card>
    </section>
  );
}
