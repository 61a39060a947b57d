import { useIsFocused, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type CaptionTextRow, useLiveActions, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { usePalette } from "@/hooks/usePalette";
import { useServices } from "@/services/ServicesContext";

import { ConfirmCaption } from "./ConfirmCaption";
import { SpeakerNameSheet } from "./SpeakerNameSheet";
import type { SpeechRowActions } from "./SpeechRow";
import { StartSheets } from "./StartSheets";
import { TitleSheet } from "./TitleSheet";
import type { PermissionStatus } from "./useMicrophonePermission";

type Prompt = { kind: "leave" } | { kind: "confirm" | "nameSpeaker"; rowId: string };

type Props = {
  permission: PermissionStatus;
  /** A full-screen view above the screen, which Back closes first. */
  overlay?: { element: ReactElement; close: () => void } | null;
  /** The screen's own sheets. They give way to the title prompt: iOS shows one modal at a time. */
  sheets: ReactNode;
  children: (rowActions: SpeechRowActions) => ReactNode;
};

/** What Live captions and Conversation share: the prompts of a session and the guard on leaving. */
export function SessionFrame({ permission, overlay, sheets, children }: Props): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { surface } = usePalette();
  const { colors } = useCaptionStyle();
  const { playPressFeedback } = useServices().live;
  const { stop } = useLiveActions();
  const phase = useLiveState((state) => state.phase);
  const isCapturing = phase === "starting" || phase === "running";
  const hasEnded = phase === "naming" || phase === "saving";
  const isDenied = permission === "denied" && phase === "idle";

  const [prompt, setPrompt] = useState<Prompt | null>(null);
  if (prompt && !isCapturing) setPrompt(null);
  const closePrompt = (): void => setPrompt(null);
  const promptRow = useLiveState((state) =>
    prompt && "rowId" in prompt
      ? state.rows.find((row): row is CaptionTextRow => row.id === prompt.rowId)
      : undefined,
  );

  const rowActions = useMemo<SpeechRowActions>(
    () => ({
      onConfirm(row) {
        playPressFeedback();
        setPrompt({ kind: "confirm", rowId: row.id });
      },
      onNameSpeaker: (row) => setPrompt({ kind: "nameSpeaker", rowId: row.id }),
    }),
    [playPressFeedback],
  );

  const confirmOverlay =
    prompt?.kind === "confirm" && promptRow
      ? { element: <ConfirmCaption row={promptRow} onClose={closePrompt} />, close: closePrompt }
      : null;
  const topOverlay = overlay ?? confirmOverlay;

  usePreventRemove(phase !== "idle" || topOverlay !== null, ({ data: { action } }) => {
    // The saved transcript replaces this screen before React has rendered the idle phase.
    if (action.type === "REPLACE") navigation.dispatch(action);
    else if (topOverlay) topOverlay.close();
    else setPrompt({ kind: "leave" });
  });

  return (
    <View
      testID="session-frame"
      style={[styles.fill, { backgroundColor: isDenied ? surface : colors.background }]}
    >
      {isFocused && !isDenied && <StatusBar style={colors.isDark ? "light" : "dark"} />}
      <View aria-hidden={topOverlay !== null} style={styles.fill}>
        {children(rowActions)}
      </View>
      {topOverlay?.element}
      {phase === "idle" && <StartSheets canStart={permission === "granted"} />}
      {hasEnded ? <TitleSheet /> : sheets}
      {prompt?.kind === "nameSpeaker" && promptRow && (
        <SpeakerNameSheet row={promptRow} onClose={closePrompt} />
      )}
      <ConfirmSheet
        isVisible={prompt?.kind === "leave"}
        title="Stop captions?"
        message="Captions run only on this screen. Stop to save what has been said so far."
        confirmLabel="Stop and save"
        cancelLabel="Keep captioning"
        onConfirm={stop}
        onClose={closePrompt}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
