import {
  SIGN_OUT_MESSAGES,
  signInFormSchema,
  useAccountForm,
  useAuth,
  useAuthState,
} from "@sayline/core/account";
import { radii, spacing } from "@sayline/core/design";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SpeechWave } from "@/components/ui/SpeechWave";
import { usePalette } from "@/hooks/usePalette";
import type { ScreenProps } from "@/navigation/routes";

import { CredentialsForm } from "./CredentialsForm";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const { live } = usePalette();
  const auth = useAuth();
  const authState = useAuthState();
  const signOutReason = authState.status === "signedOut" ? authState.reason : undefined;
  const state = useAccountForm(signInFormSchema, { email: "", password: "" }, (values) =>
    auth.signIn(values),
  );

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={[styles.brand, { backgroundColor: live.strong }]}>
          <SpeechWave color={live.onStrong} />
          <AppText variant="screenTitle" role="heading" color={live.onStrong} style={styles.name}>
            Sayline
          </AppText>
          <AppText color={live.onStrong}>Captions for deaf and hard of hearing people.</AppText>
        </View>
        {signOutReason && <Banner tone="info" message={SIGN_OUT_MESSAGES[signOutReason]} />}
        <CredentialsForm state={state} submitLabel="Sign in" />
        <Button
          label="Forgot password?"
          variant="text"
          onPress={() =>
            navigation.navigate("ResetPassword", { email: state.form.getValues("email") })
          }
        />
        <Button
          label="Create an account"
          variant="outline"
          style={styles.register}
          onPress={() => navigation.navigate("Register")}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.screen },
  brand: { padding: spacing.xl, marginBottom: spacing.md, borderRadius: radii.card },
  name: { marginTop: spacing.screen, marginBottom: spacing.xs },
  register: { marginTop: "auto" },
});
