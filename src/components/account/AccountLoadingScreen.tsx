import type { ReactElement } from "react";

import { ErrorView } from "@/components/ui/ErrorView";
import { LoadingView } from "@/components/ui/LoadingView";
import { Screen } from "@/components/ui/Screen";

/** Shown after sign-in until the account's settings have reached this device once. */
export function AccountLoadingScreen(props: { error: unknown; retry: () => void }): ReactElement {
  return (
    <Screen>
      {props.error ? (
        <ErrorView title="Your settings did not load" error={props.error} onRetry={props.retry} />
      ) : (
        <LoadingView label="Loading your settings" />
      )}
    </Screen>
  );
}
