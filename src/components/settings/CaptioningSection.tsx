import { useNavigation } from "@react-navigation/native";
import { formatCount } from "@sayline/core/format";
import { usePreferences, WORD_LIST_TEXTS } from "@sayline/core/preferences";
import type { ReactElement } from "react";

import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { SwitchRow } from "@/components/ui/SwitchRow";

export function CaptioningSection(): ReactElement {
  const navigation = useNavigation();
  const {
    preferences: { attention, display },
    updatePreferences,
  } = usePreferences();
  return (
    <Section title="While captioning">
      <Card>
        <Row
          title={WORD_LIST_TEXTS.attention.title}
          value={formatCount(attention.words.length, "word")}
          onPress={() => navigation.navigate("WordList", { list: "attention" })}
        />
        <SwitchRow
          title="Vibrate when speech resumes"
          description="After 10 seconds of quiet"
          isOn={attention.alertOnSpeechResume}
          onChange={(alertOnSpeechResume) =>
            updatePreferences({ attention: { ...attention, alertOnSpeechResume } })
          }
        />
        <SwitchRow
          title="Keep screen awake"
          description="Captions stop while the screen is locked"
          isOn={display.keepAwake}
          onChange={(keepAwake) => updatePreferences({ display: { ...display, keepAwake } })}
        />
      </Card>
    </Section>
  );
}
