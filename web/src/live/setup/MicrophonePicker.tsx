import { MicrophoneError } from "@sayline/core/live";
import { useState } from "react";
import { useStore } from "zustand";

import { Button } from "../../ui/Button";
import { SelectField } from "../../ui/SelectField";
import { openMicrophoneStream, stopStream } from "../devices/mediaStreams";
import { useWebDevices } from "../webDevices";
import styles from "./MicrophonePicker.module.css";
import { useMicrophoneOptions } from "./useMicrophoneOptions";

export function MicrophonePicker({ disabled }: { disabled: boolean }) {
  const { store } = useWebDevices().microphone;
  const storedId = useStore(store, (state) => state.deviceId);
  const { options, needsPermission, refresh } = useMicrophoneOptions();
  const [error, setError] = useState<string>();

  async function requestPermission() {
    try {
      stopStream(await openMicrophoneStream("", false));
      setError(undefined);
      refresh();
    } catch (cause) {
      setError(cause instanceof MicrophoneError ? cause.message : "The microphone did not open.");
    }
  }

  const isListed = options.some((option) => option.value === storedId);
  return (
    <div>
      <SelectField
        label="Microphone to use"
        value={storedId}
        options={isListed ? options : [...options, { value: storedId, label: "Not connected" }]}
        error={error}
        disabled={disabled}
        onChange={(deviceId) => store.setState({ deviceId })}
      />
      {needsPermission && (
        <Button
          variant="text"
          size="small"
          className={styles.permissionButton}
          disabled={disabled}
          onClick={requestPermission}
        >
          Show all microphones
        </Button>
      )}
    </div>
  );
}
