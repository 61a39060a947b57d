import { describeError } from "@sayline/core/api";
import { useLanguages } from "@sayline/core/preferences";

import { SelectField } from "../ui/SelectField";

interface LanguageFieldProps {
  label: string;
  value: string;
  onChange: (language: string) => void;
}

export function LanguageField(props: LanguageFieldProps) {
  const { data: languages, error } = useLanguages();
  const placeholder = { value: props.value, label: error ? "Not available" : "Loading…" };
  return (
    <SelectField
      {...props}
      options={languages?.map(({ code, label }) => ({ value: code, label })) ?? [placeholder]}
      disabled={!languages}
      hint={error && !languages ? describeError(error) : undefined}
    />
  );
}
