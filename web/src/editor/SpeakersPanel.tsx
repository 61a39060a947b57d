import {
  EDITOR_MESSAGES,
  speakerLabelSchema,
  TYPED_SPEAKER_KEY,
  useEditorState,
  useSpeakerSummaries,
  type SpeakerSummary,
} from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { useState } from "react";
import { FaCompressAlt, FaPen } from "react-icons/fa";

import { focusMain } from "../shell/Main";
import { IconButton } from "../ui/IconButton";
import { Menu } from "../ui/Menu";
import { Panel } from "./Panel";
import styles from "./Panel.module.css";
import { RenameDialog } from "./RenameDialog";
import { getSpeakerCssColor } from "./speakerColor";
import { useWorkspace } from "./workspace";

export function SpeakersPanel() {
  const { editor } = useWorkspace();
  const speakers = useSpeakerSummaries(editor);
  const isEditable = useEditorState(editor, (state) => state.isEditable);
  const [renamedSpeaker, setRenamedSpeaker] = useState<SpeakerSummary | null>(null);
  const spokenSpeakers = speakers.filter(({ key }) => key !== TYPED_SPEAKER_KEY);
  if (speakers.length === 0) return null;

  function mergeSpeakers(source: SpeakerSummary, target: SpeakerSummary) {
    editor.mergeSpeakers(source.key, target.key);
    focusMain();
  }

  return (
    <Panel title="Speakers">
      <ul>
        {speakers.map((speaker) => (
          <li key={speaker.key} className={styles.row}>
            <b
              className={styles.speaker}
              style={{ color: getSpeakerCssColor(speaker.speakerIndex) }}
            >
              {speaker.label}
            </b>
            {speaker.key === TYPED_SPEAKER_KEY ? "Typed" : formatTime(speaker.speakingMs)}
            {isEditable && spokenSpeakers.length > 1 && spokenSpeakers.includes(speaker) && (
              <Menu
                label={`Merge ${speaker.label}`}
                items={spokenSpeakers
                  .filter((other) => other !== speaker)
                  .map((other) => ({
                    label: `Merge into ${other.label}`,
                    onSelect: () => mergeSpeakers(speaker, other),
                  }))}
                renderTrigger={(triggerProps) => (
                  <IconButton
                    icon={FaCompressAlt}
                    label={`Merge ${speaker.label}`}
                    {...triggerProps}
                  />
                )}
              />
            )}
            {isEditable && (
              <IconButton
                icon={FaPen}
                label={`Rename ${speaker.label}`}
                onClick={() => setRenamedSpeaker(speaker)}
              />
            )}
          </li>
        ))}
      </ul>
      {renamedSpeaker && (
        <RenameDialog
          title="Rename speaker"
          label="Name"
          hint={EDITOR_MESSAGES.speakerRenameHint}
          initialValue={renamedSpeaker.label}
          schema={speakerLabelSchema}
          onRename={(label) => editor.renameSpeaker(renamedSpeaker.key, label)}
          onClose={() => setRenamedSpeaker(null)}
        />
      )}
    </Panel>
  );
}
