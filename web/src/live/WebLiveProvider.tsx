import { LiveProvider, useLiveState } from "@sayline/core/live";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { createPortal } from "react-dom";
import { useMatch, useNavigate } from "react-router";
import { useStore } from "zustand";

import { useToast } from "../ui/Toast";
import { TitleDialog } from "./dialogs/TitleDialog";
import { FloatingStage } from "./stage/FloatingStage";
import { useProblemTitle } from "./useProblemTitle";
import { createWebDevices, useWebDevices, WebDevicesContext } from "./webDevices";

/** Holds the session above the routes, so that captions continue on every page. */
export function WebLiveProvider({ children }: { children: ReactNode }) {
  const [devices] = useState(createWebDevices);
  return (
    <WebDevicesContext value={devices}>
      <LiveProvider devices={devices}>
        {children}
        <SessionOverlays />
      </LiveProvider>
    </WebDevicesContext>
  );
}

function SessionOverlays() {
  const { microphone, haptics, floatingWindow } = useWebDevices();
  const { hasTabEnded, isMicrophoneLost } = useStore(microphone.store);
  const { openWindow } = useStore(floatingWindow.store);
  const phase = useLiveState((state) => state.phase);
  const isCapturing = phase === "starting" || phase === "running";
  const isIdle = phase === "idle";

  useEffect(() => {
    if (isCapturing) return () => microphone.releaseTab();
  }, [isCapturing, microphone]);

  // While one source still delivers sound, the session cannot tell that the other has gone.
  useEffect(() => {
    if (hasTabEnded) haptics.vibrate("warning");
  }, [hasTabEnded, haptics]);
  useEffect(() => {
    if (isMicrophoneLost) haptics.vibrate("warning");
  }, [isMicrophoneLost, haptics]);

  // The floating window stays until the title is given, to show why a session ended by itself.
  useEffect(() => {
    if (isIdle) return;
    const confirmUnload = (event: BeforeUnloadEvent) => event.preventDefault();
    window.addEventListener("beforeunload", confirmUnload);
    return () => {
      window.removeEventListener("beforeunload", confirmUnload);
      floatingWindow.close();
    };
  }, [isIdle, floatingWindow]);

  useAlertsOnOtherPages();

  return (
    <>
      {openWindow && createPortal(<FloatingStage />, openWindow.document.body)}
      {(phase === "naming" || phase === "saving") && <TitleDialog />}
    </>
  );
}

function useAlertsOnOtherPages() {
  const showToast = useToast();
  const navigate = useNavigate();
  const isLivePage = useMatch("/captions") !== null;
  const problemTitle = useProblemTitle();
  const attentionAlert = useLiveState((state) => state.attentionAlert);

  const showAlert = useEffectEvent((message: string, isError: boolean) => {
    const action = { label: "Show captions", onSelect: () => void navigate("/captions") };
    if (!isLivePage) showToast({ message, isError, action });
  });
  useEffect(() => {
    if (problemTitle) showAlert(problemTitle, true);
  }, [problemTitle]);
  useEffect(() => {
    if (attentionAlert) showAlert(attentionAlert.label, false);
  }, [attentionAlert]);
}
