import { useId } from "react";

import styles from "./Slider.module.css";

interface SliderProps {
  label: string;
  value: number;
  /** The value with its unit, shown beside the label and read by screen readers. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Slider({ label, value, valueText, min, max, step, onChange }: SliderProps) {
  const inputId = useId();
  return (
    <div className={styles.slider}>
      <label htmlFor={inputId}>{label}</label>
      <span aria-hidden>{valueText}</span>
      <input
        id={inputId}
        type="range"
        {...{ min, max, step, value }}
        aria-valuetext={valueText}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
    </div>
  );
}
