import { describeError } from "@sayline/core/api";

import { ErrorState } from "../ui/ErrorState";
import { LoadingState } from "../ui/LoadingState";
import { Page } from "../ui/Page";
import { Card } from "../ui/Section";

/** Shown between sign-in and the first load of the user's settings. */
export function StartupPage({ error, retry }: { error: unknown; retry: () => void }) {
  return (
    <main>
      <Page title="Opening Sayline" isNarrow>
        <Card>
          {error ? (
            <ErrorState
              title="Your settings could not be loaded"
              message={describeError(error)}
              onRetry={retry}
            />
          ) : (
            <LoadingState label="Loading your settings" rowCount={3} />
          )}
        </Card>
      </Page>
    </main>
  );
}
