import type { IconType } from "react-icons";
import { FaHeadset, FaMicrophone, FaWindowMaximize } from "react-icons/fa";

import type { SoundSource } from "../devices/BrowserMicrophone";
import { canCaptureTab } from "../devices/capabilities";
import styles from "./SourceChoice.module.css";

const SOURCES: { value: SoundSource; icon: IconType; label: string; detail: string }[] = [
  { value: "microphone", icon: FaMicrophone, label: "Microphone", detail: "People in the room" },
  { value: "tab", icon: FaWindowMaximize, label: "Browser tab", detail: "A video or a lecture" },
  { value: "both", icon: FaHeadset, label: "Tab and microphone", detail: "Both sides of a call" },
];

interface SourceChoiceProps {
  source: SoundSource;
  disabled: boolean;
  onChange: (source: SoundSource) => void;
}

export function SourceChoice({ source, disabled, onChange }: SourceChoiceProps) {
  const isTabAvailable = canCaptureTab();
  return (
    <fieldset className={styles.group} disabled={disabled}>
      <legend className="kicker">Listen to</legend>
      {SOURCES.map(({ value, icon: Icon, label, detail }) => (
        <label key={value} className={styles.option}>
          <span className={styles.icon}>
            <Icon aria-hidden />
          </span>
          <span className={styles.text}>
            <strong>{label}</strong> {detail}
          </span>
          <input
            type="radio"
            name="source"
            checked={source === value}
            disabled={value !== "microphone" && !isTabAvailable}
            onChange={() => onChange(value)}
          />
        </label>
      ))}
      {!isTabAvailable && (
        <p className={styles.hint}>
          This browser can’t share a tab’s sound. Chrome and Edge on a computer can.
        </p>
      )}
      {source !== "microphone" && (
        <p className={styles.hint}>
          After you press Start, choose the tab and keep “Also share tab audio” on.
        </p>
      )}
    </fieldset>
  );
}
