import { ConversationProvider } from "@sayline/core/conversation";
import {
  LiveProvider,
  useLiveActions,
  useLiveAnnouncements,
  useLiveState,
} from "@sayline/core/live";
import { usePreferences } from "@sayline/core/preferences";
import { type ReactElement, type ReactNode, useEffect } from "react";

import { useServices } from "@/services/ServicesContext";

/** Connects the session to the phone: the screen reader, the screen lock and the app's state. */
function SessionEffects(): null {
  const { announce, backgroundMonitor, keepAwake } = useServices().live;
  const { setInterrupted } = useLiveActions();
  const isKeepAwakeEnabled = usePreferences().preferences.display.keepAwake;
  const isRunning = useLiveState((state) => state.phase === "running");

  useLiveAnnouncements(announce);

  useEffect(() => backgroundMonitor.subscribe(setInterrupted), [backgroundMonitor, setInterrupted]);

  useEffect(() => {
    if (isRunning && isKeepAwakeEnabled) return keepAwake.acquire();
  }, [isRunning, isKeepAwakeEnabled, keepAwake]);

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
