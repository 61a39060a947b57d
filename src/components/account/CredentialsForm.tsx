import type { AccountForm, CredentialsForm as Credentials } from "@sayline/core/account";
import type { ReactElement } from "react";

import { EmailField, PasswordField } from "./FormFields";
import { SubmitButton } from "./SubmitButton";

type Props = { state: AccountForm<Credentials>; submitLabel: string; isNewPassword?: boolean };

export function CredentialsForm({ state, submitLabel, isNewPassword }: Props): ReactElement {
  const { control, setFocus } = state.form;
  return (
    <>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <PasswordField
        control={control}
        name="password"
        isNew={isNewPassword}
        onSubmitEditing={state.submit}
      />
      <SubmitButton label={submitLabel} {...state} />
    </>
  );
}
