import { useId, useLayoutEffect, useRef } from "react";
import { FaTimes } from "react-icons/fa";

import { CaptionStyleControls } from "../../settings/CaptionStyleControls";
import { IconButton } from "../../ui/IconButton";
import styles from "./TextPanel.module.css";

/** The display settings, beside the captions so that none is missed meanwhile. */
export function TextPanel({ onClose }: { onClose: () => void }) {
  const titleId = useId();
  const panelRef = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const opener = document.activeElement as HTMLElement | null;
    panelRef.current?.focus();
    return () => opener?.focus();
  }, []);

  return (
    <section
      ref={panelRef}
      aria-labelledby={titleId}
      tabIndex={-1}
      className={styles.panel}
      onKeyDown={(event) => event.key === "Escape" && onClose()}
    >
      <div className={styles.header}>
        <h2 id={titleId}>Caption style</h2>
        <IconButton icon={FaTimes} label="Close caption style" onClick={onClose} />
      </div>
      <CaptionStyleControls />
    </section>
  );
}
