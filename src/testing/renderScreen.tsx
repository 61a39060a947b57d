import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { Account } from "@sayline/core/account";
import { createTestAccount, TestAccountProvider } from "@sayline/core/testing";
import { render } from "@testing-library/react-native";
import type { ReactElement } from "react";

import { ToastProvider } from "@/components/ui/Toast";
import { type AppServices, ServicesContext } from "@/services/ServicesContext";

const Stack = createNativeStackNavigator();

type Options = { account?: Account; services?: Partial<AppServices>; params?: object };

/** Renders `element` as the only screen of a signed-in app. Query it with `findBy` first. */
export function renderScreen(element: ReactElement, options: Options = {}) {
  const { account = createTestAccount(), services = {}, params } = options;
  return render(
    <ServicesContext value={services as AppServices}>
      <TestAccountProvider account={account}>
        <NavigationContainer>
          <ToastProvider>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test" initialParams={params}>
                {() => element}
              </Stack.Screen>
            </Stack.Navigator>
          </ToastProvider>
        </NavigationContainer>
      </TestAccountProvider>
    </ServicesContext>,
  );
}
