import { useNavigation } from "@react-navigation/native";
import { useVoicePicker } from "@sayline/core/conversation";
import { formatCount } from "@sayline/core/format";
import { usePreferences, WORD_LIST_TEXTS } from "@sayline/core/preferences";
import { type ReactElement, useState } from "react";

import { VoiceSheet } from "@/components/conversation/VoiceSheet";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";

import { LanguageRow } from "./LanguageRow";

export function SpeechSection(): ReactElement {
  const navigation = useNavigation();
  const { vocabulary } = usePreferences().preferences;
  const { selectedVoice } = useVoicePicker();
  const [isVoiceSheetVisible, setIsVoiceSheetVisible] = useState(false);
  return (
    <Section title="Speech">
      <Card>
        <LanguageRow />
        <Row
          title="Voice"
          value={selectedVoice?.label ?? ""}
          onPress={() => setIsVoiceSheetVisible(true)}
        />
        <Row
          title={WORD_LIST_TEXTS.vocabulary.title}
          value={formatCount(vocabulary.length, "word")}
          onPress={() => navigation.navigate("WordList", { list: "vocabulary" })}
        />
      </Card>
      <VoiceSheet isVisible={isVoiceSheetVisible} onClose={() => setIsVoiceSheetVisible(false)} />
    </Section>
  );
}
