import { zodResolver } from "@hookform/resolvers/zod";
import { SIGN_OUT_MESSAGES, signInFormSchema, useAuth, useAuthState } from "@sayline/core/account";
import { useForm } from "react-hook-form";

import { Banner } from "../ui/Banner";
import { TextField } from "../ui/TextField";
import { AccountForm, AccountLink } from "./AccountForm";
import { PasswordField } from "./PasswordField";

export function SignInPage() {
  const auth = useAuth();
  const authState = useAuthState();
  const form = useForm({ resolver: zodResolver(signInFormSchema) });
  const { errors } = form.formState;
  const signOutReason = authState.status === "signedOut" && authState.reason;

  return (
    <AccountForm
      title="Sign in"
      description="Use the same account as on your phone."
      submitLabel="Sign in"
      form={form}
      onSubmit={(values) => auth.signIn(values)}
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
      <TextField
        label="Email"
        type="email"
        autoComplete="username"
        error={errors.email?.message}
        {...form.register("email")}
      />
      <PasswordField
        label="Password"
        autoComplete="current-password"
        error={errors.password?.message}
        {...form.register("password")}
      />
    </AccountForm>
  );
}
