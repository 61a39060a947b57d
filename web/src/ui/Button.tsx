import type { ComponentProps } from "react";
import type { IconType } from "react-icons";
import { Link, type LinkProps } from "react-router";

import styles from "./Button.module.css";
import { joinClassNames } from "./classNames";
import { Spinner } from "./Spinner";

export interface ButtonAppearance {
  variant?: "primary" | "secondary" | "outline" | "text" | "danger";
  size?: "regular" | "small";
  icon?: IconType;
  className?: string;
}

function getClassName({ variant = "primary", size = "regular", className }: ButtonAppearance) {
  return joinClassNames(styles.button, styles[variant], styles[size], className);
}

interface ButtonProps extends ButtonAppearance, ComponentProps<"button"> {
  /** Shows a spinner and ignores activation. Unlike `disabled`, it keeps keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant,
  size,
  className,
  icon: Icon,
  isBusy = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps) {
  return (
    <button
      type="button"
      className={getClassName({ variant, size, className })}
      aria-disabled={isBusy || undefined}
      aria-busy={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <Spinner /> : Icon && <Icon aria-hidden />}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant,
  size,
  className,
  icon: Icon,
  children,
  ...linkProps
}: ButtonAppearance & LinkProps) {
  return (
    <Link className={getClassName({ variant, size, className })} {...linkProps}>
      {Icon && <Icon aria-hidden />}
      {children}
    </Link>
  );
}
