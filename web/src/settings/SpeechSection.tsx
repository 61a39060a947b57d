import { useServerVoices } from "@sayline/core/conversation";
import { usePreferences } from "@sayline/core/preferences";

import { CardRow, Section } from "../ui/Section";
import { SelectField } from "../ui/SelectField";
import { LanguageField } from "./LanguageField";
import styles from "./SettingsPage.module.css";

export function SpeechSection() {
  const { preferences, updatePreferences } = usePreferences();
  const { voice } = preferences;
  const { data: voices } = useServerVoices(voice.language);

  const options = [
    { value: "", label: "Automatic" },
    ...(voices ?? []).map(({ id, label }) => ({ value: id, label })),
  ];
  // The phone can choose one of its own voices, which the server does not list.
  if (voice.voiceId && !options.some(({ value }) => value === voice.voiceId)) {
    options.push({ value: voice.voiceId, label: "The voice you chose before" });
  }

  return (
    <Section title="Speech">
      <CardRow className={styles.fields}>
        <LanguageField
          label="Language"
          value={voice.language}
          onChange={(language) => updatePreferences({ voice: { ...voice, language } })}
        />
        <SelectField
          label="Voice"
          hint="Speaks your typed replies in Conversation on your phone."
          options={options}
          value={voice.voiceId ?? ""}
          onChange={(id) => updatePreferences({ voice: { ...voice, voiceId: id || null } })}
        />
      </CardRow>
    </Section>
  );
}
