import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParams = { Home: undefined; Library: undefined; Settings: undefined };

export type StackParams = {
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  LiveCaptions: undefined;
  Conversation: undefined;
  Upload: undefined;
  /** `startMs` is the time of a search match to scroll to. */
  Transcript: { transcriptId: string; startMs?: number };
  WordList: { list: "attention" | "vocabulary" };
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackParams {}
  }
}
