import type { ComponentProps } from "react";
import type { IconType } from "react-icons";

import { joinClassNames } from "./classNames";
import styles from "./IconButton.module.css";

interface IconButtonProps extends Omit<ComponentProps<"button">, "children"> {
  icon: IconType;
  /** The accessible name, and the tooltip unless `title` is given. */
  label: string;
}

export function IconButton({ icon: Icon, label, className, ...buttonProps }: IconButtonProps) {
  return (
    <button
      type="button"
      className={joinClassNames(styles.iconButton, className)}
      aria-label={label}
      title={label}
      {...buttonProps}
    >
      <Icon aria-hidden />
    </button>
  );
}
