import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { type TranscriptEditor, useEditorState } from "@sayline/core/editor";
import { usePlayback } from "@sayline/core/playback";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useCallback, useMemo, useRef, useState } from "react";
import { AppState, StyleSheet, useWindowDimensions, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAndroidBack } from "@/hooks/useAndroidBack";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/services/ServicesContext";

import { EditorContext, type EditorContextValue, type SheetRequest } from "./EditorContext";
import { EditorHeader } from "./EditorHeader";
import { EditToolbar } from "./EditToolbar";
import { FindBar } from "./FindBar";
import { SaveBar } from "./SaveBar";
import { SegmentList, type SegmentListHandle } from "./SegmentList";
import { EditorSheets } from "./sheets/EditorSheets";

type Props = {
  editor: TranscriptEditor;
  isOffline: boolean;
  /** The time of the segment to show first. */
  startMs?: number;
};

/** The player, the segments and the editing controls of a transcript that has captions. */
export function EditorView({ editor, isOffline, startMs }: Props): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const playback = usePlayback(editor, useServices().media.createPlayer);
  const [requestedEditId, setRequestedEditId] = useState<string | null>(null);
  const [isFinding, setIsFinding] = useState(false);
  const [sheet, setSheet] = useState<SheetRequest | null>(null);
  const source = useEditorState(editor, (state) => state.transcript.source);
  const listRef = useRef<SegmentListHandle>(null);
  const cursorIndexRef = useRef(0);

  // A save or a reload can remove the segment whose field is open.
  const editingId = useEditorState(editor, ({ segmentIndexes }) =>
    requestedEditId !== null && segmentIndexes.has(requestedEditId) ? requestedEditId : null,
  );

  const context = useMemo<EditorContextValue>(
    () => ({
      editor,
      playback,
      editSegment(segmentId) {
        editor.endTextEdit();
        cursorIndexRef.current = 0;
        setRequestedEditId(segmentId);
      },
      getCursorIndex: () => cursorIndexRef.current,
      setCursorIndex(cursorIndex) {
        cursorIndexRef.current = cursorIndex;
      },
      revealSegment: (segmentId) => listRef.current?.revealSegment(segmentId),
      openSheet: setSheet,
      openFindBar() {
        setRequestedEditId(null);
        setIsFinding(true);
      },
    }),
    [editor, playback],
  );

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", () => void editor.flushDraft());
      return () => {
        subscription.remove();
        playback.pause();
      };
    }, [editor, playback]),
  );

  // The keyboard needs the player's space, so the header then holds only Play.
  const isTyping = editingId !== null || isFinding;
  const isSideBySide = width > height && !isTyping;

  useAndroidBack(isTyping, () =>
    editingId === null ? setIsFinding(false) : context.editSegment(null),
  );

  return (
    <EditorContext value={context}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: palette.surface }]}
      >
        <View style={[styles.fill, isSideBySide && styles.sideBySide]}>
          <EditorHeader isCompact={isTyping} isSideBySide={isSideBySide} />
          <View
            style={[
              styles.fill,
              {
                paddingLeft: isSideBySide ? 0 : insets.left,
                paddingRight: insets.right,
                paddingBottom: insets.bottom,
                // Continues the header's colour under the status bar, whose icons are light.
                borderTopWidth: isSideBySide ? insets.top : 0,
                borderTopColor: palette[source].strong,
              },
            ]}
          >
            {isFinding && <FindBar onClose={() => setIsFinding(false)} />}
            <SegmentList
              ref={listRef}
              editingId={editingId}
              canFollow={!isTyping}
              isOffline={isOffline}
              startMs={startMs}
            />
            {editingId === null ? <SaveBar /> : <EditToolbar segmentId={editingId} />}
          </View>
        </View>
      </KeyboardAvoidingView>
      <EditorSheets request={sheet} />
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: "row" },
});
