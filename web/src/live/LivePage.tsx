import { useLiveState } from "@sayline/core/live";

import { SessionView } from "./SessionView";
import { SetupView } from "./setup/SetupView";

export function LivePage() {
  const hasSession = useLiveState(({ phase }) => phase !== "idle" && phase !== "starting");
  return hasSession ? <SessionView /> : <SetupView />;
}
