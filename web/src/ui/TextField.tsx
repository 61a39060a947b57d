import type { ComponentProps } from "react";

import { Field, type FieldProps } from "./Field";

export function TextField({
  label,
  hint,
  error,
  isLabelHidden,
  className,
  ...inputProps
}: FieldProps & ComponentProps<"input">) {
  return (
    <Field {...{ label, hint, error, isLabelHidden, className }}>
      {(controlProps) => <input {...controlProps} {...inputProps} />}
    </Field>
  );
}
