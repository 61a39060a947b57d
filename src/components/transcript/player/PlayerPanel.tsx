import { MIN_TOUCH_TARGET, spacing } from "@sayline/core/design";
import { SKIP_MS, usePlaybackState } from "@sayline/core/playback";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Touchable } from "@/components/ui/Touchable";

import { useEditorContext } from "../EditorContext";
import { PlayButton } from "./PlayButton";
import { Scrubber } from "./Scrubber";
import { VideoPane } from "./VideoPane";

type Props = { color: string; isSideBySide: boolean };

export function PlayerPanel({ color, isSideBySide }: Props): ReactElement {
  const { playback, openFindBar } = useEditorContext();
  const isVideo = usePlaybackState(playback, (state) => state.source?.kind === "video");
  const hasFailed = usePlaybackState(playback, (state) => state.hasFailed);
  const speed = usePlaybackState(playback, (state) => state.speed);
  const findButton = <IconButton icon="search" label="Find" color={color} onPress={openFindBar} />;

  if (hasFailed) {
    return (
      <View style={[styles.controls, styles.failure]}>
        <AppText variant="label" color={color} style={styles.failureText}>
          The recording could not be loaded.
        </AppText>
        <Button
          label="Try again"
          colors={{ foreground: color, border: color }}
          style={styles.retryButton}
          onPress={playback.retry}
        />
        {findButton}
      </View>
    );
  }

  return (
    <View style={isSideBySide && styles.sidePanel}>
      {isVideo && <VideoPane isFilling={isSideBySide} />}
      <Scrubber color={color} isSlim={isVideo} />
      <View style={styles.controls}>
        <Touchable
          aria-label={`Speed ${speed}×`}
          accessibilityHint="Changes to the next speed"
          style={styles.speedButton}
          onPress={playback.cycleSpeed}
        >
          <AppText variant="rowTitle" color={color} maxFontSizeMultiplier={1.3}>
            {speed}×
          </AppText>
        </Touchable>
        <SkipButton offsetMs={-SKIP_MS} color={color} />
        <PlayButton color={color} size={isVideo ? 28 : 36} />
        <SkipButton offsetMs={SKIP_MS} color={color} />
        {findButton}
      </View>
    </View>
  );
}

function SkipButton({ offsetMs, color }: { offsetMs: number; color: string }): ReactElement {
  const { playback } = useEditorContext();
  const isBackward = offsetMs < 0;
  return (
    <IconButton
      icon={isBackward ? "undo" : "redo"}
      label={`Skip ${isBackward ? "back" : "forward"} ${SKIP_MS / 1000} seconds`}
      color={color}
      size={22}
      onPress={() => playback.skipBy(offsetMs)}
    />
  );
}

const styles = StyleSheet.create({
  sidePanel: { flex: 1, justifyContent: "center" },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.sm,
  },
  speedButton: {
    minWidth: MIN_TOUCH_TARGET + spacing.lg,
    minHeight: MIN_TOUCH_TARGET,
    marginRight: -spacing.lg,
    paddingLeft: spacing.lg,
    justifyContent: "center",
  },
  failure: { gap: spacing.sm, paddingLeft: spacing.screen, paddingBottom: spacing.md },
  failureText: { flex: 1 },
  retryButton: { maxWidth: "40%", minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.md },
});
