import { useEffect, useRef, type ReactNode } from "react";
import { useLocation } from "react-router";

import { joinClassNames } from "../ui/classNames";
import styles from "./Main.module.css";

const MAIN_ID = "main";

/** The main landmark. It takes focus after navigation, so the new page is read from its top. */
export function Main({ className, children }: { className?: string; children: ReactNode }) {
  const { pathname, key } = useLocation();
  const mainRef = useRef<HTMLElement>(null);
  // On the first page load, focus stays at the start of the document.
  const focusedPathname = useRef(key === "default" ? pathname : null);

  useEffect(() => {
    if (focusedPathname.current === pathname) return;
    focusedPathname.current = pathname;
    mainRef.current?.focus({ preventScroll: true });
  }, [pathname]);

  return (
    <main
      ref={mainRef}
      id={MAIN_ID}
      tabIndex={-1}
      className={joinClassNames(styles.main, className)}
    >
      {children}
    </main>
  );
}

/** For actions that remove the focused element. */
export function focusMain() {
  document.getElementById(MAIN_ID)?.focus({ preventScroll: true });
}

export function SkipLink() {
  return (
    <a
      href={`#${MAIN_ID}`}
      className={styles.skipLink}
      onClick={(event) => {
        // A fragment navigation would add a history entry that the router does not know.
        event.preventDefault();
        focusMain();
      }}
    >
      Skip to content
    </a>
  );
}
