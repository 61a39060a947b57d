import {
  usePreferences,
  usePreferencesSaveWarning,
  WORD_LIST_TEXTS,
} from "@sayline/core/preferences";

import { Banner } from "../ui/Banner";
import { Page } from "../ui/Page";
import { CardRow, Section } from "../ui/Section";
import { Switch } from "../ui/Switch";
import { AccountSection } from "./AccountSection";
import { CaptionStyleSection } from "./CaptionStyleSection";
import styles from "./SettingsPage.module.css";
import { SpeechSection } from "./SpeechSection";
import { WordListEditor } from "./WordListEditor";

export function SettingsPage() {
  const { preferences, updatePreferences } = usePreferences();
  const { attention } = preferences;
  const saveWarning = usePreferencesSaveWarning();

  return (
    <Page title="Settings" subtitle="Changes are saved as you make them, for your phone too.">
      {saveWarning && <Banner tone="warning" message={saveWarning} />}
      <div className={styles.columns}>
        <div className={styles.column}>
          <CaptionStyleSection />
          <SpeechSection />
        </div>
        <div className={styles.column}>
          <Section title={WORD_LIST_TEXTS.attention.title}>
            <CardRow>
              <WordListEditor name="attention" />
            </CardRow>
            <CardRow>
              <Switch
                label="Alert when speech resumes"
                description="After 10 seconds of quiet"
                checked={attention.alertOnSpeechResume}
                onChange={(alertOnSpeechResume) =>
                  updatePreferences({ attention: { ...attention, alertOnSpeechResume } })
                }
              />
            </CardRow>
          </Section>
          <Section title={WORD_LIST_TEXTS.vocabulary.title}>
            <CardRow>
              <WordListEditor name="vocabulary" />
            </CardRow>
          </Section>
          <AccountSection />
        </div>
      </div>
    </Page>
  );
}
