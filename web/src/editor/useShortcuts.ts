import { useEffect, useEffectEvent } from "react";

import { findShortcut, type ShortcutName } from "./shortcuts";

/** Runs the handler of each shortcut that is pressed anywhere on the page outside a dialog. */
export function useShortcuts(handlers: Partial<Record<ShortcutName, () => void>>) {
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const name = findShortcut(event);
    const handler = name && handlers[name];
    if (!handler || document.querySelector("dialog[open]")) return;
    // The find bar's fields keep their own undo history.
    const isFieldHistory =
      (name === "undo" || name === "redo") &&
      event.target instanceof HTMLInputElement &&
      event.target.type === "text";
    if (isFieldHistory) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => handleKeyDown(event);
    window.addEventListener("keydown", listener);
    return () => window.removeEventListener("keydown", listener);
  }, []);
}
