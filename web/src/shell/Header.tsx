import { useLiveState } from "@sayline/core/live";
import { NavLink, useMatch } from "react-router";

import { Brand } from "./Brand";
import styles from "./Header.module.css";

export function Header() {
  return (
    <header className={styles.header}>
      <Brand />
      <nav className={styles.navigation} aria-label="Main">
        <NavLink to="/captions" className={styles.link}>
          Live captions
          <LiveBadge />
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

/** Shows on the other pages that captions are running, or what is holding them up. */
function LiveBadge() {
  const isRunning = useLiveState((state) => state.phase === "running");
  const tone = useLiveState((state) => state.status.tone);
  const label = useLiveState((state) => state.status.label);
  const isLivePage = useMatch("/captions") !== null;
  if (!isRunning || isLivePage) return null;
  return (
    <span className={styles.liveBadge} data-tone={tone}>
      {tone === "normal" ? "On" : label}
    </span>
  );
}
