import { CaptionList } from "./CaptionList";
import styles from "./FloatingStage.module.css";
import { Stage } from "./Stage";

export function FloatingStage() {
  return (
    <main className={styles.window}>
      <Stage>
        <CaptionList />
      </Stage>
    </main>
  );
}
