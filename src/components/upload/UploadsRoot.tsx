import { NavigationContainerRefContext, StackActions } from "@react-navigation/native";
import { useDeviceData } from "@sayline/core/account";
import { useDraftDeviceData } from "@sayline/core/editor";
import { type JobResult, UploadsProvider, useLocalUploads } from "@sayline/core/uploads";
import { type ReactElement, type ReactNode, use, useMemo } from "react";

import { useToast } from "@/components/ui/Toast";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useServices } from "@/services/ServicesContext";

/** Opening a player over these screens would take the audio session from the microphone. */
const CAPTURE_ROUTE_NAMES = ["LiveCaptions", "Conversation"];

/** Runs uploads on every screen, and includes drafts and exported files in sign-out. */
export function UploadsRoot({ children }: { children: ReactNode }): ReactElement {
  const { fileSource, shareSheet } = useServices().media;
  const navigation = use(NavigationContainerRefContext);
  const showToast = useToast();
  useDraftDeviceData();
  useDeviceData(
    useMemo(() => ({ hasUnsentData: () => false, clear: shareSheet.clear }), [shareSheet]),
  );

  function announceResult({ transcriptId, status, message }: JobResult): void {
    const route = navigation?.getCurrentRoute();
    const params: { transcriptId?: string } = route?.params ?? {};
    const canOpen =
      params.transcriptId !== transcriptId && !CAPTURE_ROUTE_NAMES.includes(route?.name ?? "");
    const openTranscript = () =>
      navigation?.dispatch(StackActions.push("Transcript", { transcriptId }));
    showToast({
      message,
      icon: status === "ready" ? "check-circle" : "exclamation-triangle",
      action: canOpen ? { label: "Open", onPress: openTranscript } : undefined,
    });
  }

  return (
    <UploadsProvider fileSource={fileSource} onJobFinished={announceResult}>
      <UploadWakeLock />
      {children}
    </UploadsProvider>
  );
}

/** A locked phone suspends the app, and the upload with it. */
function UploadWakeLock(): null {
  useKeepAwake(useLocalUploads().some(({ state }) => state === "sending"));
  return null;
}
