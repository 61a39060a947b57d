import type { TranscriptSummary } from "@sayline/core/library";
import { FaClosedCaptioning, FaComments, FaFileAudio } from "react-icons/fa";

import styles from "./SourceIcon.module.css";

const ICONS = { live: FaClosedCaptioning, conversation: FaComments, file: FaFileAudio };

export function SourceIcon({ source }: { source: TranscriptSummary["source"] }) {
  const Icon = ICONS[source];
  return (
    <span className={styles.icon} data-section={source}>
      <Icon aria-hidden />
    </span>
  );
}
