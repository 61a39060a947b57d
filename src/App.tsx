import FontAwesome5 from "@expo/vector-icons/FontAwesome5";
import { AuthProvider } from "@sayline/core/account";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/ui/ErrorBoundary";
import { CAPTION_FONT_SOURCES } from "@/data/captionFonts";
import { useQueryFocus } from "@/hooks/useQueryFocus";
import { RootNavigator } from "@/navigation/RootNavigator";
import { type AppServices, ServicesContext } from "@/services/ServicesContext";

export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...CAPTION_FONT_SOURCES, ...FontAwesome5.font });
  useQueryFocus();

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <AuthProvider platform={services.platform}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </AuthProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
