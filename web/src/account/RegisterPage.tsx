import {
  NEW_PASSWORD_HINT,
  registerFormSchema,
  useAccountForm,
  useAuth,
} from "@sayline/core/account";

import { AccountForm, AccountLink } from "./AccountForm";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function RegisterPage() {
  const auth = useAuth();
  const { form, ...submission } = useAccountForm(
    registerFormSchema,
    { email: "", password: "" },
    (values) => auth.register(values),
  );
  const { errors } = form.formState;

  return (
    <AccountForm
      title="Create an account"
      description="Your transcripts and settings follow you between phone and computer."
      submitLabel="Create account"
      submission={submission}
      footer={
        <p>
          Already have an account? <AccountLink to="/sign-in">Sign in</AccountLink>
        </p>
      }
    >
      <EmailField error={errors.email?.message} {...form.register("email")} />
      <PasswordField
        label="Password"
        autoComplete="new-password"
        hint={NEW_PASSWORD_HINT}
        error={errors.password?.message}
        {...form.register("password")}
      />
    </AccountForm>
  );
}
