import styles from "./State.module.css";

/** Placeholder rows for a list that is loading. `label` is for screen readers. */
export function LoadingState({ label, rowCount = 5 }: { label: string; rowCount?: number }) {
  return (
    <div role="status">
      <span className="visually-hidden">{label}</span>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className={styles.placeholderRow} />
      ))}
    </div>
  );
}
