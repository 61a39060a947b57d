import {
  newPasswordFormSchema,
  resetRequestFormSchema,
  useAccountForm,
  useAuth,
} from "@sayline/core/account";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/ui/Button";
import type { ScreenProps } from "@/navigation/routes";

import { AuthLayout } from "./AuthLayout";
import { EmailField, FormField, PasswordField } from "./FormFields";
import { SubmitButton } from "./SubmitButton";

export function ResetPasswordScreen({ route }: ScreenProps<"ResetPassword">): ReactElement {
  const auth = useAuth();
  const [recipient, setRecipient] = useState<string | null>(null);
  const state = useAccountForm(resetRequestFormSchema, route.params, async ({ email }) => {
    await auth.requestPasswordReset(email);
    setRecipient(email);
  });

  if (recipient) return <NewPasswordStep email={recipient} onRestart={() => setRecipient(null)} />;
  return (
    <AuthLayout
      title="Reset password"
      description="We will email you a code to choose a new password."
    >
      <EmailField
        control={state.form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={state.submit}
      />
      <SubmitButton label="Send code" {...state} />
    </AuthLayout>
  );
}

function NewPasswordStep(props: { email: string; onRestart: () => void }): ReactElement {
  const { email, onRestart } = props;
  const auth = useAuth();
  const state = useAccountForm(newPasswordFormSchema, { code: "", password: "" }, (values) =>
    auth.confirmPasswordReset({ ...values, email }),
  );
  const { control } = state.form;
  return (
    <AuthLayout
      title="Check your email"
      description={`If ${email} has an account, a code is on its way. A new password signs you out on your other devices.`}
    >
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={state.submit}
      />
      <SubmitButton label="Save password" {...state} />
      <Button label="Ask for a new code" variant="text" onPress={onRestart} />
    </AuthLayout>
  );
}
