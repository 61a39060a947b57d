import { useId, useRef, useState, type KeyboardEvent, type ReactNode } from "react";
import type { IconType } from "react-icons";

import { joinClassNames } from "./classNames";
import styles from "./Menu.module.css";

export interface MenuItem {
  label: string;
  icon?: IconType;
  /** Secondary text at the end of the row, such as a shortcut or a file extension. */
  detail?: string;
  isDestructive?: boolean;
  onSelect: () => void;
}

interface TriggerProps {
  popoverTarget: string;
  "aria-haspopup": "menu";
  "aria-expanded": boolean;
}

interface MenuProps {
  label: string;
  items: readonly MenuItem[];
  /** The edge of the trigger that the menu lines up with. */
  align?: "start" | "end";
  renderTrigger: (triggerProps: TriggerProps) => ReactNode;
}

function moveFocus(event: KeyboardEvent<HTMLElement>) {
  const buttons = [...event.currentTarget.querySelectorAll("button")];
  const index = buttons.indexOf(event.target as HTMLButtonElement);
  const indexByKey: Record<string, number> = {
    ArrowDown: (index + 1) % buttons.length,
    ArrowUp: index - 1,
    Home: 0,
    End: -1,
  };
  const nextIndex = indexByKey[event.key];
  if (nextIndex !== undefined) {
    event.preventDefault();
    buttons.at(nextIndex)?.focus();
  }
}

/** A menu on the native popover, which handles Escape, outside clicks and focus return. */
export function Menu({ label, items, align = "end", renderTrigger }: MenuProps) {
  const menuId = useId();
  const menuRef = useRef<HTMLDivElement>(null);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => menuRef.current?.hidePopover();

  return (
    <>
      {renderTrigger({ popoverTarget: menuId, "aria-haspopup": "menu", "aria-expanded": isOpen })}
      <div
        ref={menuRef}
        id={menuId}
        popover="auto"
        role="menu"
        aria-label={label}
        className={joinClassNames(styles.menu, align === "start" && styles.start)}
        onToggle={(event) => {
          setIsOpen(event.newState === "open");
          if (event.newState === "open") event.currentTarget.querySelector("button")?.focus();
        }}
        onKeyDown={(event) => (event.key === "Tab" ? closeMenu() : moveFocus(event))}
      >
        {items.map(({ icon: Icon, ...item }, index) => (
          <button
            key={index}
            type="button"
            role="menuitem"
            tabIndex={-1}
            className={joinClassNames(styles.item, item.isDestructive && styles.destructive)}
            onClick={() => {
              closeMenu();
              item.onSelect();
            }}
          >
            {Icon && <Icon aria-hidden />}
            <span className={styles.label}>{item.label}</span>
            {item.detail && <span className={styles.detail}>{item.detail}</span>}
          </button>
        ))}
      </div>
    </>
  );
}
