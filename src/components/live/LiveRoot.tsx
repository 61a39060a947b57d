import { ConversationProvider } from "@sayline/core/conversation";
import {
  LiveProvider,
  useLiveActions,
  useLiveAnnouncements,
  useLiveState,
} from "@sayline/core/live";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useServices } from "@/services/ServicesContext";

/** Connects the session to the phone: the screen reader, the screen lock and the app's state. */
function SessionEffects(): null {
  const { announce, backgroundMonitor } = useServices().live;
  const { setInterrupted } = useLiveActions();
  const isRunning = useLiveState((state) => state.phase === "running");

  useLiveAnnouncements(announce);
  useKeepAwake(isRunning);

  useEffect(() => backgroundMonitor.subscribe(setInterrupted), [backgroundMonitor, setInterrupted]);

  return null;
}

/** Owns the live session above the screens, and sends what earlier sessions left on the phone. */
export function LiveRoot({ children }: { children: ReactNode }): ReactElement {
  const { sessionDevices, conversationDevices } = useServices().live;
  return (
    <LiveProvider devices={sessionDevices}>
      <ConversationProvider devices={conversationDevices}>
        <SessionEffects />
        {children}
      </ConversationProvider>
    </LiveProvider>
  );
}
