import {
  describeUnsentSessions,
  LIVE_TEXT,
  useAccuracyNotice,
  useUnsentSessionCount,
} from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import { FaMicrophoneSlash } from "react-icons/fa";

import { getCaptionCss } from "../../settings/captionCss";
import { focusMain } from "../../shell/Main";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Page } from "../../ui/Page";
import { Card } from "../../ui/Section";
import { SoundWave } from "../../ui/SoundWave";
import { canCaptureAudio } from "../devices/capabilities";
import { NoticeBanner } from "../stage/NoticeBanner";
import { SetupForm } from "./SetupForm";
import styles from "./SetupView.module.css";

function AccuracyNotice() {
  const { isVisible, dismiss } = useAccuracyNotice();
  const { title, detail, confirm } = LIVE_TEXT.accuracyNotice;
  if (!isVisible) return null;
  const handleClick = () => {
    dismiss();
    focusMain();
  };
  return (
    <Banner
      tone="info"
      title={title}
      message={detail}
      action={
        <Button variant="secondary" size="small" onClick={handleClick}>
          {confirm}
        </Button>
      }
    />
  );
}

function CaptionPreview() {
  const captionStyle = useCaptionStyle();
  const color = captionStyle.colors.partialText;
  return (
    <div className={styles.preview} style={getCaptionCss(captionStyle)}>
      <div className={styles.wave} style={{ color }}>
        <SoundWave />
      </div>
      <p>{LIVE_TEXT.idle.title}.</p>
      <p style={{ color }}>{LIVE_TEXT.idle.detail}</p>
    </div>
  );
}

export function SetupView() {
  const unsentCount = useUnsentSessionCount();
  return (
    <div className={styles.scroller}>
      <Page title="Live captions">
        <NoticeBanner />
        {unsentCount > 0 && <Banner tone="info" message={describeUnsentSessions(unsentCount)} />}
        {canCaptureAudio() ? (
          <>
            <AccuracyNotice />
            <div className={styles.columns}>
              <Card className={styles.form}>
                <SetupForm />
              </Card>
              <CaptionPreview />
            </div>
          </>
        ) : (
          <Card>
            <EmptyState
              icon={FaMicrophoneSlash}
              title="This browser can't capture sound here"
              message="Open Sayline at an address that starts with https://, in a current version of Chrome, Edge, Firefox or Safari."
            />
          </Card>
        )}
      </Page>
    </div>
  );
}
