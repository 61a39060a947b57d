import { MicrophoneError, useLiveActions, useLiveState } from "@sayline/core/live";
import { useState } from "react";
import { useStore } from "zustand";

import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { TAB_ENDED_TITLE } from "../useProblemTitle";
import { useWebDevices } from "../webDevices";

function TabEndedBanner({ className }: { className?: string }) {
  const { microphone } = useWebDevices();
  const [message, setMessage] = useState("Its sound is not being captioned. Your text is safe.");
  const shareTab = () =>
    microphone.shareTab().catch((error: unknown) => {
      const isExplained = error instanceof MicrophoneError;
      setMessage(isExplained ? error.message : "Go to the Sayline tab and try again there.");
    });
  return (
    <Banner
      tone="danger"
      title={TAB_ENDED_TITLE}
      message={message}
      className={className}
      action={
        <Button variant="secondary" size="small" onClick={shareTab}>
          Share a tab
        </Button>
      }
    />
  );
}

export function NoticeBanner({ className }: { className?: string }) {
  const { dismissNotice } = useLiveActions();
  const notice = useLiveState((state) => state.notice);
  const { hasTabEnded } = useStore(useWebDevices().microphone.store);

  if (hasTabEnded) return <TabEndedBanner className={className} />;
  if (!notice) return null;
  return (
    <Banner
      tone={notice.tone}
      title={notice.title}
      message={notice.detail}
      className={className}
      action={
        notice.isDismissible && (
          <Button variant="secondary" size="small" onClick={dismissNotice}>
            Dismiss
          </Button>
        )
      }
    />
  );
}
