import { spacing } from "@sayline/core/design";
import { describeTranscript, useEditorState } from "@sayline/core/editor";
import { hasMedia } from "@sayline/core/playback";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/IconButton";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { usePalette } from "@/hooks/usePalette";

import { useEditorContext } from "./EditorContext";
import { PlayButton } from "./player/PlayButton";
import { PlayerPanel } from "./player/PlayerPanel";

type Props = { isCompact: boolean; isSideBySide: boolean };

/** The full-bleed top of the editor, in the colour of the transcript's source. */
export function EditorHeader({ isCompact, isSideBySide }: Props): ReactElement {
  const { editor, openSheet, openFindBar } = useEditorContext();
  const insets = useSafeAreaInsets();
  const transcript = useEditorState(editor, (state) => state.transcript);
  const title = useEditorState(editor, (state) => state.document.title);
  const { strong, onStrong: color } = usePalette()[transcript.source];
  const isPlayable = hasMedia(transcript);

  const actions = (
    <>
      {isCompact && isPlayable ? (
        <PlayButton color={color} size={20} />
      ) : (
        <IconButton
          icon="share-square"
          label="Export"
          color={color}
          onPress={() => openSheet({ kind: "export" })}
        />
      )}
      <IconButton
        icon="ellipsis-h"
        label="More"
        color={color}
        onPress={() => openSheet({ kind: "menu" })}
      />
    </>
  );

  return (
    <View
      style={[
        { backgroundColor: strong, paddingTop: insets.top, paddingLeft: insets.left },
        isSideBySide
          ? [styles.sidePanel, { paddingBottom: insets.bottom }]
          : { paddingRight: insets.right },
      ]}
    >
      <ScreenHeader title={title} color={color} accessory={actions} />
      {!isCompact && isPlayable && <PlayerPanel color={color} isSideBySide={isSideBySide} />}
      {!isCompact && !isPlayable && (
        <View style={styles.summary}>
          <View style={styles.summaryText}>
            <AppText variant="label" color={color}>
              {describeTranscript(transcript)}
            </AppText>
            {transcript.status === "ready" && (
              <AppText variant="detail" color={color}>
                Text only. No audio was saved.
              </AppText>
            )}
          </View>
          <IconButton icon="search" label="Find" color={color} onPress={openFindBar} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sidePanel: { width: "46%" },
  summary: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
  },
  summaryText: { flex: 1, gap: 2 },
});
