import { registerFormSchema, useAccountForm, useAuth } from "@sayline/core/account";
import type { ReactElement } from "react";

import { AuthLayout } from "./AuthLayout";
import { CredentialsForm } from "./CredentialsForm";

export function RegisterScreen(): ReactElement {
  const auth = useAuth();
  const state = useAccountForm(registerFormSchema, { email: "", password: "" }, (values) =>
    auth.register(values),
  );
  return (
    <AuthLayout
      title="New account"
      description="Your account keeps your transcripts and caption style, on your phone and your computer."
    >
      <CredentialsForm state={state} submitLabel="Create account" isNewPassword />
    </AuthLayout>
  );
}
