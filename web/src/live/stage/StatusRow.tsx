import { formatTime } from "@sayline/core/format";
import { useLiveState } from "@sayline/core/live";
import { FaCircle, FaSignal } from "react-icons/fa";

import { joinClassNames } from "../../ui/classNames";
import styles from "./StatusRow.module.css";

const BAR_COUNT = 5;

function LevelMeter({ className }: { className?: string }) {
  const litCount = useLiveState((state) => Math.ceil(state.level * BAR_COUNT));
  return (
    <span
      role="meter"
      aria-label="Sound level"
      aria-valuemin={0}
      aria-valuemax={BAR_COUNT}
      aria-valuenow={litCount}
      className={joinClassNames(styles.meter, className)}
    >
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <span
          key={index}
          className={index < litCount ? styles.litBar : undefined}
          style={{ height: 6 + 3 * index }}
        />
      ))}
    </span>
  );
}

export function StatusRow() {
  const status = useLiveState((state) => state.status);
  const elapsedMs = useLiveState((state) => state.elapsedMs);
  const isSavingAudio = useLiveState((state) => state.isSavingAudio);
  const isRunning = useLiveState((state) => state.phase === "running");
  return (
    <div className={styles.row}>
      <LevelMeter className={styles[status.tone]} />
      <p className={styles.activity}>
        {status.label} · {formatTime(elapsedMs)}
      </p>
      {isSavingAudio && (
        <p className={styles.badge}>
          <FaCircle aria-hidden size={9} className={styles.danger} />
          <span className={styles.optionalLabel}>Save audio is on</span>
        </p>
      )}
      {isRunning && (
        <p className={joinClassNames(styles.badge, styles[status.signalTone])}>
          <FaSignal aria-hidden />
          <span className="visually-hidden">Connection: </span>
          {status.signalLabel}
        </p>
      )}
    </div>
  );
}
