import { zodResolver } from "@hookform/resolvers/zod";
import { MIN_PASSWORD_LENGTH, registerFormSchema, useAuth } from "@sayline/core/account";
import { useForm } from "react-hook-form";

import { TextField } from "../ui/TextField";
import { AccountForm, AccountLink } from "./AccountForm";
import { PasswordField } from "./PasswordField";

export function RegisterPage() {
  const auth = useAuth();
  const form = useForm({ resolver: zodResolver(registerFormSchema) });
  const { errors } = form.formState;

  return (
    <AccountForm
      title="Create an account"
      description="Your transcripts and settings follow you between phone and computer."
      submitLabel="Create account"
      form={form}
      onSubmit={(values) => auth.register(values)}
      footer={
        <p>
          Already have an account? <AccountLink to="/sign-in">Sign in</AccountLink>
        </p>
      }
    >
      <TextField
        label="Email"
        type="email"
        autoComplete="username"
        error={errors.email?.message}
        {...form.register("email")}
      />
      <PasswordField
        label="Password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        error={errors.password?.message}
        {...form.register("password")}
      />
    </AccountForm>
  );
}
