import { ErrorState } from "../ui/ErrorState";
import { Page } from "../ui/Page";
import { Card } from "../ui/Section";

export function CrashPage() {
  return (
    <Page title="Something went wrong" isNarrow>
      <Card>
        <ErrorState
          title="This page could not be shown"
          message="Your saved transcripts are safe. Try again to reload the page."
          onRetry={() => window.location.reload()}
        />
      </Card>
    </Page>
  );
}
