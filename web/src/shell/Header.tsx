import { useLiveState } from "@sayline/core/live";
import { NavLink } from "react-router";

import { Brand } from "./Brand";
import styles from "./Header.module.css";

export function Header() {
  const isCaptioning = useLiveState((state) => state.phase === "running");
  return (
    <header className={styles.header}>
      <Brand />
      <nav className={styles.navigation} aria-label="Main">
        <NavLink to="/captions" className={styles.link}>
          Live captions
          {isCaptioning && <span className={styles.liveBadge}>On</span>}
        </NavLink>
        <NavLink to="/library" className={styles.link}>
          Library
        </NavLink>
        <NavLink to="/upload" className={styles.link}>
          Upload file
        </NavLink>
        <NavLink to="/settings" className={styles.link}>
          Settings
        </NavLink>
      </nav>
    </header>
  );
}
