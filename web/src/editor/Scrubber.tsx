import { useEditorState } from "@sayline/core/editor";
import { formatTime } from "@sayline/core/format";
import { usePlaybackState, useWaveform } from "@sayline/core/playback";

import { joinClassNames } from "../ui/classNames";
import styles from "./Player.module.css";
import { useWorkspace } from "./workspace";

const BAR_COUNT = 60;
const STEP_MS = 1000;

/** A waveform under a transparent range input, which supplies dragging and keyboard control. */
export function Scrubber({ isCompact }: { isCompact: boolean }) {
  const { editor, playback, listRef } = useWorkspace();
  const transcript = useEditorState(editor, (state) => state.transcript);
  const barHeights = useWaveform(transcript, BAR_COUNT);
  const positionMs = usePlaybackState(playback, (state) => state.positionMs);
  const durationMs = usePlaybackState(playback, (state) => state.durationMs);
  const playedBarCount = Math.round((positionMs / Math.max(1, durationMs)) * BAR_COUNT);

  return (
    <div className={joinClassNames(styles.scrubber, isCompact && styles.compact)}>
      {barHeights.map((height, index) => (
        <span
          key={index}
          className={index < playedBarCount ? styles.played : undefined}
          style={{ height: `${height * 100}%` }}
        />
      ))}
      <input
        type="range"
        aria-label="Position"
        aria-valuetext={`${formatTime(positionMs)} of ${formatTime(durationMs)}`}
        max={durationMs}
        step={STEP_MS}
        value={positionMs}
        onChange={(event) => {
          playback.seekTo(event.target.valueAsNumber);
          listRef.current?.followPlayback();
        }}
      />
    </div>
  );
}
