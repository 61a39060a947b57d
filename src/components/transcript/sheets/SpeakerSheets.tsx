import { getSpeakerColor, spacing } from "@sayline/core/design";
import {
  EDITOR_MESSAGES,
  speakerLabelSchema,
  TYPED_SPEAKER_KEY,
  useSegment,
  useSpeakerSummaries,
} from "@sayline/core/editor";
import { formatCount, formatTime } from "@sayline/core/format";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Divider } from "@/components/ui/Divider";
import { OptionRow } from "@/components/ui/OptionRow";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "../EditorContext";
import { NameForm } from "./NameForm";

type Props = { onClose: () => void };

export function SpeakersSheet({ onClose }: Props): ReactElement {
  const { editor, openSheet } = useEditorContext();
  const palette = usePalette();
  return (
    <Sheet isVisible title="Speakers" hasRows onClose={onClose}>
      {useSpeakerSummaries(editor).map((speaker) => (
        <Row
          key={speaker.key}
          title={speaker.label}
          titleStyle={{ color: getSpeakerColor(palette, speaker.speakerIndex) }}
          description={formatCount(speaker.segmentCount, "line")}
          value={speaker.key === TYPED_SPEAKER_KEY ? "Typed" : formatTime(speaker.speakingMs)}
          accessibilityHint="Renames or merges this speaker"
          onPress={() => openSheet({ kind: "speaker", speakerKey: speaker.key })}
        />
      ))}
    </Sheet>
  );
}

export function SpeakerSheet({ speakerKey, onClose }: Props & { speakerKey: string }) {
  const { editor } = useEditorContext();
  const speakers = useSpeakerSummaries(editor);
  const speaker = speakers.find(({ key }) => key === speakerKey);
  if (!speaker) return null;
  const mergeTargets = speakers.filter(
    ({ key }) => key !== speakerKey && ![key, speakerKey].includes(TYPED_SPEAKER_KEY),
  );
  return (
    <Sheet isVisible title={speaker.label} hasRows onClose={onClose}>
      <NameForm
        label="Name"
        hint={EDITOR_MESSAGES.speakerRenameHint}
        initialName={speaker.label}
        schema={speakerLabelSchema}
        onRename={(name) => {
          editor.renameSpeaker(speakerKey, name);
          onClose();
        }}
      />
      {mergeTargets.length > 0 && (
        <AppText variant="sectionHeader" role="heading" style={styles.mergeHeader}>
          Same person as another speaker?
        </AppText>
      )}
      {mergeTargets.map(({ key, label }) => (
        <Row
          key={key}
          icon="compress-alt"
          title={`Merge into ${label}`}
          onPress={() => {
            editor.mergeSpeakers(speakerKey, key);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

export function ReassignSheet({ segmentId, onClose }: Props & { segmentId: string }) {
  const { editor, openSheet } = useEditorContext();
  const palette = usePalette();
  const speakers = useSpeakerSummaries(editor).filter(({ key }) => key !== TYPED_SPEAKER_KEY);
  const view = useSegment(editor, segmentId);
  if (!view) return null;
  const { speakerKey } = view.segment;
  return (
    <Sheet isVisible title="Who said this?" hasRows onClose={onClose}>
      {speakers.map(({ key, label, speakerIndex }) => (
        <OptionRow
          key={key}
          title={label}
          titleStyle={{ color: getSpeakerColor(palette, speakerIndex) }}
          isSelected={key === speakerKey}
          onPress={() => {
            editor.reassignSegment(segmentId, key);
            onClose();
          }}
        />
      ))}
      <Divider />
      <Row
        icon="user-plus"
        title="Someone else"
        onPress={() => {
          editor.reassignToNewSpeaker(segmentId);
          onClose();
        }}
      />
      <Row
        icon="pen"
        title={`Rename ${view.speakerLabel}`}
        onPress={() => openSheet({ kind: "speaker", speakerKey })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  mergeHeader: {
    marginTop: spacing.xl,
    marginBottom: spacing.xs,
    marginHorizontal: spacing.screen,
  },
});
