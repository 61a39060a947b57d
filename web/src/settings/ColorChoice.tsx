import type { ColorOption } from "@sayline/core/preferences";
import { useId } from "react";
import { FaEyeDropper } from "react-icons/fa";

import styles from "./ChoiceGroup.module.css";

interface ColorChoiceProps {
  legend: string;
  options: ColorOption[];
  value: string;
  onChange: (color: string) => void;
}

export function ColorChoice({ legend, options, value, onChange }: ColorChoiceProps) {
  const name = useId();
  return (
    <fieldset>
      <legend className={styles.legend}>{legend}</legend>
      <div className={styles.colors}>
        {options.map(({ color, label }) => (
          <input
            key={color}
            type="radio"
            name={name}
            className={styles.color}
            style={{ backgroundColor: color }}
            aria-label={label}
            title={label}
            checked={color === value}
            onChange={() => onChange(color)}
          />
        ))}
        <span className={styles.picker}>
          <FaEyeDropper aria-hidden />
          <input
            type="color"
            aria-label="Any other colour"
            title="Any other colour"
            value={value}
            onChange={(event) => onChange(event.target.value)}
          />
        </span>
      </div>
    </fieldset>
  );
}
