import { useId, type ReactNode } from "react";

import styles from "./ChoiceGroup.module.css";

interface Choice<Value> {
  value: Value;
  label: string;
  /** Drawn above the label. */
  sample: ReactNode;
}

interface ChoiceGroupProps<Value> {
  legend: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Radio buttons that show a sample of each choice. */
export function ChoiceGroup<Value extends string>({
  legend,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  const name = useId();
  return (
    <fieldset>
      <legend className={styles.legend}>{legend}</legend>
      <div className={styles.choices}>
        {choices.map((choice) => (
          <label key={choice.value} className={styles.choice}>
            <input
              type="radio"
              name={name}
              checked={choice.value === value}
              onChange={() => onChange(choice.value)}
            />
            <span className={styles.sample} aria-hidden>
              {choice.sample}
            </span>
            {choice.label}
          </label>
        ))}
      </div>
    </fieldset>
  );
}
