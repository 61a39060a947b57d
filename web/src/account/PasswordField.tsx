import { useState, type ComponentProps } from "react";
import { FaEye, FaEyeSlash } from "react-icons/fa";

import { Field, type FieldProps } from "../ui/Field";
import { IconButton } from "../ui/IconButton";
import styles from "./PasswordField.module.css";

export function PasswordField({
  label,
  hint,
  error,
  ...inputProps
}: FieldProps & ComponentProps<"input">) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Field {...{ label, hint, error }}>
      {(controlProps) => (
        <div className={styles.password}>
          <input
            {...controlProps}
            {...inputProps}
            type={isVisible ? "text" : "password"}
            spellCheck={false}
          />
          <IconButton
            icon={isVisible ? FaEyeSlash : FaEye}
            label={isVisible ? "Hide password" : "Show password"}
            onClick={() => setIsVisible(!isVisible)}
          />
        </div>
      )}
    </Field>
  );
}
