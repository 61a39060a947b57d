import { NEW_PASSWORD_HINT } from "@sayline/core/account";
import { type ReactElement, useState } from "react";
import { type Control, type FieldValues, type Path, useController } from "react-hook-form";

import { IconButton } from "@/components/ui/IconButton";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { usePalette } from "@/hooks/usePalette";

type FieldProps<Values extends FieldValues> = Partial<TextFieldProps> & {
  control: Control<Values>;
  name: Path<Values>;
};

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FieldProps<Values> & { label: string }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <FormField label="Email" inputMode="email" autoComplete="email" {...props} />;
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  ...props
}: FieldProps<Values> & { isNew?: boolean }): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const palette = usePalette();
  return (
    <FormField
      label="Password"
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? "new-password" : "current-password"}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isRevealed ? "eye-slash" : "eye"}
          label={isRevealed ? "Hide password" : "Show password"}
          color={palette.secondaryText}
          size={17}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}
