import { FaChevronDown } from "react-icons/fa";

import { Field, type FieldProps } from "./Field";
import styles from "./Field.module.css";

interface SelectFieldProps<Value extends string> extends FieldProps {
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SelectField<Value extends string>({
  value,
  options,
  onChange,
  disabled,
  ...fieldProps
}: SelectFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      {(controlProps) => (
        <div className={styles.select}>
          <select
            {...controlProps}
            value={value}
            disabled={disabled}
            onChange={(event) => onChange(event.target.value as Value)}
          >
            {options.map((option) => (
              <option key={option.value} value={option.value}>
                {option.label}
              </option>
            ))}
          </select>
          <FaChevronDown aria-hidden />
        </div>
      )}
    </Field>
  );
}
