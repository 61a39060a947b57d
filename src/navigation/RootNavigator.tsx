import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useAuthState } from "@sayline/core/account";
import type { ReactElement } from "react";
import { useColorScheme } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { SignedInNavigator } from "./SignedInNavigator";
import { SignedOutNavigator } from "./SignedOutNavigator";

function useNavigationTheme(): Theme {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { live, canvas, surface, text, divider } = usePalette();
  const colors = { primary: live.accent, background: canvas, card: surface, text, border: divider };
  return { ...baseTheme, colors: { ...baseTheme.colors, ...colors } };
}

export function RootNavigator(): ReactElement | null {
  const auth = useAuthState();
  const theme = useNavigationTheme();
  if (auth.status === "loading") return null;

  // The key discards the navigation history when the user signs in or out.
  return (
    <NavigationContainer key={auth.status} theme={theme}>
      {auth.status === "signedIn" ? (
        <SignedInNavigator account={auth.account} />
      ) : (
        <SignedOutNavigator />
      )}
    </NavigationContainer>
  );
}
