import { spacing } from "@sayline/core/design";
import { useEditorState } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { SKIP_MS, usePlaybackState, useWaveform } from "@sayline/core/playback";
import { memo, type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";

import { useEditorContext } from "../EditorContext";

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = { color: string; isSlim: boolean };

/** The waveform as a slider: a tap or a drag seeks when the finger lifts. */
export function Scrubber({ color, isSlim }: Props): ReactElement {
  const { editor, playback } = useEditorContext();
  const transcript = useEditorState(editor, (state) => state.transcript);
  const { positionMs, durationMs, isLoading } = usePlaybackState(playback, (state) => state);
  const [width, setWidth] = useState(0);
  const [dragMs, setDragMs] = useState<number | null>(null);
  const leftEdgeRef = useRef(0);
  const peaks = useWaveform(transcript, Math.floor(width / BAR_PITCH));
  const shownMs = dragMs ?? positionMs;

  function getTouchMs({ nativeEvent }: GestureResponderEvent): number {
    const fraction = (nativeEvent.pageX - leftEdgeRef.current) / width;
    return Math.round(Math.min(1, Math.max(0, fraction)) * durationMs);
  }

  return (
    <View style={styles.scrubber}>
      <View
        accessible
        // iOS does not map role="slider" to the trait that lets VoiceOver adjust the value.
        accessibilityRole="adjustable"
        aria-label="Position"
        aria-valuemin={0}
        aria-valuemax={Math.round(durationMs / 1000)}
        aria-valuenow={Math.round(shownMs / 1000)}
        aria-valuetext={`${formatTime(shownMs)} of ${formatTime(durationMs)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.skipBy(nativeEvent.actionName === "increment" ? SKIP_MS : -SKIP_MS)
        }
        style={[styles.track, isSlim && styles.slimTrack]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => {
          leftEdgeRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
          setDragMs(getTouchMs(event));
        }}
        onResponderMove={(event) => setDragMs(getTouchMs(event))}
        onResponderRelease={(event) => {
          playback.seekTo(getTouchMs(event));
          setDragMs(null);
        }}
        onResponderTerminate={() => setDragMs(null)}
      >
        <Bars
          peaks={peaks}
          playedCount={Math.ceil((peaks.length * shownMs) / Math.max(1, durationMs))}
          color={color}
        />
      </View>
      <View style={styles.times} aria-hidden>
        {[formatTime(shownMs), isLoading ? "Loading…" : "", formatTime(durationMs)].map(
          (text, index) => (
            <AppText
              key={index}
              variant="detail"
              color={color}
              maxFontSizeMultiplier={1.4}
              style={styles.time}
            >
              {text}
            </AppText>
          ),
        )}
      </View>
    </View>
  );
}

type BarsProps = { peaks: number[]; playedCount: number; color: string };

const Bars = memo(function Bars({ peaks, playedCount, color }: BarsProps): ReactElement {
  return (
    <View style={styles.bars}>
      {peaks.map((peak, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index >= playedCount && styles.unplayedBar,
            { height: `${peak * 100}%`, backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  scrubber: { paddingHorizontal: spacing.screen },
  track: { height: 62, paddingVertical: spacing.xs },
  slimTrack: { height: 44, paddingTop: spacing.md, paddingBottom: spacing.xs },
  bars: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  bar: { width: BAR_WIDTH, minHeight: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
  unplayedBar: { opacity: 0.45 },
  times: { flexDirection: "row", justifyContent: "space-between" },
  time: { fontVariant: ["tabular-nums"] },
});
