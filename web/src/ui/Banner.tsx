import type { ReactNode } from "react";
import { FaExclamationTriangle, FaInfoCircle } from "react-icons/fa";

import styles from "./Banner.module.css";
import { joinClassNames } from "./classNames";

interface BannerProps {
  tone: "info" | "warning" | "danger";
  title?: string;
  message?: string;
  action?: ReactNode;
  className?: string;
}

export function Banner({ tone, title, message, action, className }: BannerProps) {
  const Icon = tone === "info" ? FaInfoCircle : FaExclamationTriangle;
  return (
    <div
      role={tone === "danger" ? "alert" : "status"}
      className={joinClassNames(styles.banner, styles[tone], className)}
    >
      <Icon aria-hidden />
      <div className={styles.content}>
        <div className={styles.text}>
          {title && <p className={styles.title}>{title}</p>}
          {message && <p>{message}</p>}
        </div>
        {action}
      </div>
    </div>
  );
}
