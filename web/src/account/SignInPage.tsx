import {
  SIGN_OUT_MESSAGES,
  signInFormSchema,
  useAccountForm,
  useAuth,
  useAuthState,
} from "@sayline/core/account";

import { Banner } from "../ui/Banner";
import { AccountForm, AccountLink } from "./AccountForm";
import { EmailField } from "./EmailField";
import { PasswordField } from "./PasswordField";

export function SignInPage() {
  const auth = useAuth();
  const authState = useAuthState();
  const { form, ...submission } = useAccountForm(
    signInFormSchema,
    { email: "", password: "" },
    (values) => auth.signIn(values),
  );
  const { errors } = form.formState;
  const signOutReason = authState.status === "signedOut" && authState.reason;

  return (
    <AccountForm
      title="Sign in"
      description="Use the same account as on your phone."
      submitLabel="Sign in"
      submission={submission}
      footer={
        <>
          <AccountLink to="/reset-password">Forgot your password?</AccountLink>
          <p>
            New to Sayline? <AccountLink to="/register">Create an account</AccountLink>
          </p>
        </>
      }
    >
      {signOutReason && <Banner tone="info" message={SIGN_OUT_MESSAGES[signOutReason]} />}
      <EmailField error={errors.email?.message} {...form.register("email")} />
      <PasswordField
        label="Password"
        autoComplete="current-password"
        error={errors.password?.message}
        {...form.register("password")}
      />
    </AccountForm>
  );
}
