import { LIVE_TEXT } from "@sayline/core/live";
import { useStore } from "zustand";

import { Banner } from "../../ui/Banner";
import { useWebDevices } from "../webDevices";

/** Warns of a dead microphone beside a shared tab. The session's own notice covers one on its own. */
export function MicrophoneLostBanner({ className }: { className?: string }) {
  const { isMicrophoneLost } = useStore(useWebDevices().microphone.store);
  if (!isMicrophoneLost) return null;
  return (
    <Banner
      tone="danger"
      title={LIVE_TEXT.noMicrophoneSignal}
      message="People in the room are not being captioned. Check that the microphone is connected and not muted. Sayline keeps trying."
      className={className}
    />
  );
}
