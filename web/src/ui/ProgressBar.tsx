import styles from "./ProgressBar.module.css";

/** `fraction` is 0 to 1. The fill takes the colour family of the nearest `data-section`. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.min(100, Math.floor(fraction * 100));
  return (
    <div role="progressbar" aria-label={label} aria-valuenow={percent} className={styles.track}>
      <div className={styles.fill} style={{ width: `${percent}%` }} />
    </div>
  );
}
