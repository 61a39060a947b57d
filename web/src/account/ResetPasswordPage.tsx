import {
  NEW_PASSWORD_HINT,
  newPasswordFormSchema,
  resetRequestFormSchema,
  useAccountForm,
  useAuth,
} from "@sayline/core/account";
import { useLocation, useNavigate } from "react-router";

import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";
import { AccountForm, AccountLink } from "./AccountForm";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function ResetPasswordPage() {
  // History state keeps the second step across a reload, without the address in the URL.
  const state: { resetEmail?: string } | null = useLocation().state;
  const navigate = useNavigate();
  const setResetEmail = (resetEmail?: string) =>
    navigate("/reset-password", { state: { ...state, resetEmail }, replace: true });

  return state?.resetEmail ? (
    <NewPasswordStep email={state.resetEmail} onRestart={() => setResetEmail(undefined)} />
  ) : (
    <RequestCodeStep onCodeSent={setResetEmail} />
  );
}

function RequestCodeStep({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const auth = useAuth();
  const { form, ...submission } = useAccountForm(
    resetRequestFormSchema,
    { email: "" },
    async ({ email }) => {
      await auth.requestPasswordReset(email);
      onCodeSent(email);
    },
  );

  return (
    <AccountForm
      title="Reset your password"
      description="We will email you a code to set a new one."
      submitLabel="Send code"
      submission={submission}
      footer={<AccountLink to="/sign-in">Back to sign in</AccountLink>}
    >
      <EmailField error={form.formState.errors.email?.message} {...form.register("email")} />
    </AccountForm>
  );
}

function NewPasswordStep({ email, onRestart }: { email: string; onRestart: () => void }) {
  const auth = useAuth();
  const { form, ...submission } = useAccountForm(
    newPasswordFormSchema,
    { code: "", password: "" },
    (values) => auth.confirmPasswordReset({ ...values, email }),
  );
  const { errors } = form.formState;

  return (
    <AccountForm
      title="Check your email"
      description={`If ${email} has an account, a code is on its way.`}
      submitLabel="Set new password"
      submission={submission}
      footer={
        <Button variant="text" onClick={onRestart}>
          Ask for a new code
        </Button>
      }
    >
      <TextField
        label="Code"
        autoComplete="one-time-code"
        autoFocus
        error={errors.code?.message}
        {...form.register("code")}
      />
      <PasswordField
        label="New password"
        autoComplete="new-password"
        hint={NEW_PASSWORD_HINT}
        error={errors.password?.message}
        {...form.register("password")}
      />
    </AccountForm>
  );
}
