import { useLiveState } from "@sayline/core/live";

import { CaptionList } from "./CaptionList";
import styles from "./FloatingStage.module.css";
import { Stage } from "./Stage";

const ROW_COUNT = 30;

export function FloatingStage() {
  const rows = useLiveState((state) => state.rows);
  return (
    <main className={styles.window}>
      <Stage>
        <CaptionList rows={rows.slice(-ROW_COUNT)} />
      </Stage>
    </main>
  );
}
