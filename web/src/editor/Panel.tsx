import type { ReactNode } from "react";
import { FaChevronDown } from "react-icons/fa";

import { Card } from "../ui/Section";
import styles from "./Panel.module.css";

/** A collapsible card of the editor's sidebar. */
export function Panel({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <details open className={styles.panel} aria-label={title}>
        <summary className="kicker">
          {title}
          <FaChevronDown aria-hidden />
        </summary>
        {children}
      </details>
    </Card>
  );
}
