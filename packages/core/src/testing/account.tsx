import type { ReactNode } from "react";

import { type Account, AccountProvider } from "../account";
import { createAccount } from "../account/account";
import type { PlatformServices } from "../platform";
import { type Preferences, PreferencesProvider } from "../preferences";
import { createTestPlatform } from "./platform";

export const TEST_PREFERENCES: Preferences = {
  display: {
    fontFamily: "atkinson",
    fontSizePt: 28,
    textColor: "#ffffff",
    backgroundTheme: "dark",
    backgroundColor: "#14151c",
    lineSpacing: 1.3,
    keepAwake: true,
  },
  voice: { voiceId: null, speed: 1, language: "en" },
  quickPhrases: ["Thank you"],
  attention: { words: [], alertOnSpeechResume: false },
  vocabulary: [],
};

/** Returns a signed-in account whose device has `preferences` cached. */
export function createTestAccount(
  platform: Partial<PlatformServices> = {},
  preferences = TEST_PREFERENCES,
): Account {
  const credentials = { token: "test-token", userId: "test-user", email: "user@example.com" };
  const account = createAccount(createTestPlatform(platform), credentials);
  // An infinite gcTime schedules no timer that would keep Jest running.
  account.queryClient.setDefaultOptions({
    queries: { networkMode: "always", retry: false, gcTime: Infinity },
    mutations: { networkMode: "always", gcTime: Infinity },
  });
  const stored = JSON.stringify({ preferences, unsentSections: [] });
  void account.settingsStorage.setItem("preferences.v1", stored);
  return account;
}

/** Renders `children` once the preferences have loaded, so query with `findBy` or `waitFor`. */
export function TestAccountProvider(props: { account: Account; children: ReactNode }) {
  return (
    <AccountProvider account={props.account}>
      <PreferencesProvider renderFallback={() => null}>{props.children}</PreferencesProvider>
    </AccountProvider>
  );
}
