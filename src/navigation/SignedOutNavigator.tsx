import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { RegisterScreen } from "@/components/account/RegisterScreen";
import { ResetPasswordScreen } from "@/components/account/ResetPasswordScreen";
import { SignInScreen } from "@/components/account/SignInScreen";

import type { StackParams } from "./routes";

const Stack = createNativeStackNavigator<StackParams>();

export function SignedOutNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
