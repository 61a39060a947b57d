import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type Account, AccountProvider } from "@sayline/core/account";
import { PreferencesProvider } from "@sayline/core/preferences";
import type { ReactElement } from "react";

import { AboutScreen } from "@/components/about/AboutScreen";
import { AccountLoadingScreen } from "@/components/account/AccountLoadingScreen";
import { ConversationScreen } from "@/components/conversation/ConversationScreen";
import { LiveCaptionsScreen } from "@/components/live/LiveCaptionsScreen";
import { LiveRoot } from "@/components/live/LiveRoot";
import { WordListScreen } from "@/components/settings/WordListScreen";
import { TranscriptScreen } from "@/components/transcript/TranscriptScreen";
import { ToastProvider } from "@/components/ui/Toast";
import { UploadScreen } from "@/components/upload/UploadScreen";
import { UploadsRoot } from "@/components/upload/UploadsRoot";

import type { StackParams } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<StackParams>();

export function SignedInNavigator({ account }: { account: Account }): ReactElement {
  return (
    <AccountProvider account={account}>
      <PreferencesProvider renderFallback={(state) => <AccountLoadingScreen {...state} />}>
        <ToastProvider>
          <LiveRoot>
            <UploadsRoot>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Tabs" component={TabNavigator} />
                <Stack.Screen name="LiveCaptions" component={LiveCaptionsScreen} />
                <Stack.Screen name="Conversation" component={ConversationScreen} />
                <Stack.Screen name="Upload" component={UploadScreen} />
                <Stack.Screen
                  name="Transcript"
                  component={TranscriptScreen}
                  getId={({ params }) => params.transcriptId}
                  // The iOS full-screen back gesture would capture drags on the waveform.
                  options={{ fullScreenGestureEnabled: false }}
                />
                <Stack.Screen name="WordList" component={WordListScreen} />
                <Stack.Screen name="About" component={AboutScreen} />
              </Stack.Navigator>
            </UploadsRoot>
          </LiveRoot>
        </ToastProvider>
      </PreferencesProvider>
    </AccountProvider>
  );
}
