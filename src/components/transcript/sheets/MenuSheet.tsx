import { spacing } from "@sayline/core/design";
import { describeTranscript, titleSchema, useEditorState } from "@sayline/core/editor";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { Sheet } from "@/components/ui/Sheet";

import { useEditorContext } from "../EditorContext";
import { NameForm } from "./NameForm";

type Props = { onClose: () => void };

export function MenuSheet({ onClose }: Props): ReactElement {
  const { editor, openSheet, openFindBar } = useEditorContext();
  const { transcript, document, isEditable } = useEditorState(editor, (state) => state);
  const bookmarkCount = document.segments.filter((segment) => segment.isBookmarked).length;
  return (
    <Sheet isVisible title={document.title} hasRows onClose={onClose}>
      <AppText variant="detail" style={styles.summary}>
        {describeTranscript(transcript)}
      </AppText>
      <Row
        icon="pen"
        title="Rename transcript"
        disabled={!isEditable}
        onPress={() => openSheet({ kind: "title" })}
      />
      <Row
        icon="user-friends"
        title="Speakers"
        value={String(document.speakers.length)}
        disabled={!isEditable || document.speakers.length === 0}
        onPress={() => openSheet({ kind: "speakers" })}
      />
      <Row
        icon="bookmark"
        title="Bookmarks"
        value={String(bookmarkCount)}
        onPress={() => openSheet({ kind: "bookmarks" })}
      />
      <Row
        icon="search"
        title="Find and replace"
        onPress={() => {
          onClose();
          openFindBar();
        }}
      />
      <Row
        icon="trash-alt"
        title="Delete transcript"
        isDestructive
        onPress={() => openSheet({ kind: "delete" })}
      />
    </Sheet>
  );
}

export function TitleSheet({ onClose }: Props): ReactElement {
  const { editor } = useEditorContext();
  const title = useEditorState(editor, (state) => state.document.title);
  return (
    <Sheet isVisible title="Rename transcript" hasRows onClose={onClose}>
      <NameForm
        label="Title"
        initialName={title}
        schema={titleSchema}
        onRename={(name) => {
          editor.setTitle(name);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
