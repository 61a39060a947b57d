import { LIVE_TEXT, useLiveActions, useLiveState, useSaveAudioConsent } from "@sayline/core/live";
import { useEffect } from "react";
import { FaMicrophone } from "react-icons/fa";
import { useStore } from "zustand";

import { Button } from "../../ui/Button";
import { ConfirmDialog } from "../../ui/ConfirmDialog";
import { Switch } from "../../ui/Switch";
import { useWebDevices } from "../webDevices";
import { MicrophonePicker } from "./MicrophonePicker";
import { SourceChoice } from "./SourceChoice";

export function SetupForm() {
  const { start } = useLiveActions();
  const consent = useSaveAudioConsent();
  const isStarting = useLiveState((state) => state.phase === "starting");
  const { store, graph } = useWebDevices().microphone;
  const source = useStore(store, (state) => state.source);

  // Start loads it again after a failure, and reports the cause then.
  useEffect(() => void graph.load().catch(() => undefined), [graph]);

  return (
    <>
      <SourceChoice
        source={source}
        disabled={isStarting}
        onChange={(value) => store.setState({ source: value })}
      />
      {source !== "tab" && <MicrophonePicker disabled={isStarting} />}
      <Switch
        label={LIVE_TEXT.saveAudio.label}
        description={LIVE_TEXT.saveAudio.detail}
        checked={consent.isEnabled}
        disabled={isStarting}
        onChange={consent.setEnabled}
      />
      <Button
        icon={FaMicrophone}
        isBusy={isStarting}
        onClick={() => start({ source: "live", saveAudio: consent.isEnabled })}
      >
        Start
      </Button>
      {consent.isReminderVisible && (
        <ConfirmDialog
          title={LIVE_TEXT.consent.title}
          message={LIVE_TEXT.consent.detail}
          confirmLabel={LIVE_TEXT.consent.confirm}
          cancelLabel={LIVE_TEXT.consent.decline}
          onConfirm={consent.acknowledge}
          onCancel={consent.decline}
        />
      )}
    </>
  );
}
