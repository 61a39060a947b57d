import { radii, spacing } from "@sayline/core/design";
import { useLiveActions, useLiveState } from "@sayline/core/live";
import { useCaptionStyle } from "@sayline/core/preferences";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BarButton } from "@/components/captions/BarButton";
import { useIsLandscape } from "@/components/captions/layout";
import { Button } from "@/components/ui/Button";

export function ControlBar({ onOpenStyle }: { onOpenStyle: () => void }): ReactElement {
  const { colors } = useCaptionStyle();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { stop, setPaused } = useLiveActions();
  const isPaused = useLiveState((state) => state.isPaused);

  return (
    <View
      style={[
        styles.bar,
        isLandscape ? styles.side : styles.bottom,
        { borderColor: colors.divider, paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <BarButton
        icon={isPaused ? "play" : "pause"}
        label={isPaused ? "Resume" : "Pause"}
        onPress={() => setPaused(!isPaused)}
      />
      <Button
        label="Stop"
        icon="stop"
        colors={{ background: colors.text, foreground: colors.background }}
        onPress={stop}
        style={[styles.stopButton, !isLandscape && styles.wideStopButton]}
      />
      <BarButton icon="font" label="Text" onPress={onOpenStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", justifyContent: "space-around", padding: spacing.md },
  bottom: { flexDirection: "row", marginTop: spacing.lg, borderTopWidth: 1 },
  side: { borderLeftWidth: 1 },
  stopButton: { borderRadius: radii.pill },
  wideStopButton: { minWidth: "40%" },
});
