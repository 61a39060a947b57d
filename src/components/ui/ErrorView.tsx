import { describeError } from "@sayline/core/api";
import type { ReactElement } from "react";

import { Button } from "./Button";
import { StateView } from "./StateView";

type Props = { title: string; error: unknown; onRetry: () => void };

export function ErrorView({ title, error, onRetry }: Props): ReactElement {
  return (
    <StateView icon="exclamation-triangle" title={title} message={describeError(error)}>
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </StateView>
  );
}
