import { formatTime } from "@sayline/core/format";
import { PLAYBACK_SPEEDS, SKIP_MS, usePlaybackState } from "@sayline/core/playback";
import { useEffect, useState } from "react";
import { FaPause, FaPlay, FaRedoAlt, FaUndoAlt, FaVolumeMute, FaVolumeUp } from "react-icons/fa";

import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Menu } from "../ui/Menu";
import styles from "./Player.module.css";
import { Scrubber } from "./Scrubber";
import { describeShortcut } from "./shortcuts";
import { useShortcuts } from "./useShortcuts";
import { VideoView } from "./VideoView";
import { useWorkspace } from "./workspace";

export function Player() {
  const { playback } = useWorkspace();
  const isVideo = usePlaybackState(playback, (state) => state.source?.kind === "video");
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const hasFailed = usePlaybackState(playback, (state) => state.hasFailed);
  const speed = usePlaybackState(playback, (state) => state.speed);
  const skipBack = () => playback.skipBy(-SKIP_MS);
  const skipForward = () => playback.skipBy(SKIP_MS);
  useShortcuts({ togglePlay: playback.togglePlay, skipBack, skipForward });

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        title="The recording can't be played"
        message="Check your connection. You can still read and edit the captions."
        action={
          <Button variant="outline" size="small" onClick={playback.retry}>
            Try again
          </Button>
        }
      />
    );
  }

  return (
    <section className={styles.player} aria-label="Player">
      {isVideo && <VideoView />}
      <div className={styles.body}>
        <Scrubber isCompact={isVideo} />
        <Times />
        <div className={styles.controls}>
          <Menu
            label="Speed"
            align="start"
            items={PLAYBACK_SPEEDS.map((option) => ({
              label: `${option}×`,
              detail: option === speed ? "Current" : undefined,
              onSelect: () => playback.setSpeed(option),
            }))}
            renderTrigger={(triggerProps) => (
              <button
                type="button"
                className={styles.speed}
                aria-label={`Speed ${speed}×`}
                {...triggerProps}
              >
                {speed}×
              </button>
            )}
          />
          <IconButton
            icon={FaUndoAlt}
            label={`Back ${SKIP_MS / 1000} seconds`}
            title={describeShortcut("skipBack")}
            onClick={skipBack}
          />
          <IconButton
            icon={isPlaying ? FaPause : FaPlay}
            label={isPlaying ? "Pause" : "Play"}
            title={describeShortcut("togglePlay")}
            className={styles.play}
            onClick={playback.togglePlay}
          />
          <IconButton
            icon={FaRedoAlt}
            label={`Forward ${SKIP_MS / 1000} seconds`}
            title={describeShortcut("skipForward")}
            onClick={skipForward}
          />
          <MuteButton />
        </div>
      </div>
    </section>
  );
}

/** Shows whether sound is playing aloud, which the user may not be able to hear. */
function MuteButton() {
  const player = usePlaybackState(useWorkspace().playback, (state) => state.player);
  const [isMuted, setIsMuted] = useState(false);
  useEffect(() => player?.setMuted(isMuted), [player, isMuted]);
  return (
    <IconButton
      icon={isMuted ? FaVolumeMute : FaVolumeUp}
      label={isMuted ? "Turn sound on" : "Turn sound off"}
      className={styles.mute}
      onClick={() => setIsMuted(!isMuted)}
    />
  );
}

function Times() {
  const { playback } = useWorkspace();
  const isLoading = usePlaybackState(playback, (state) => state.isLoading && state.isPlaying);
  const position = usePlaybackState(playback, (state) => formatTime(state.positionMs));
  const duration = usePlaybackState(playback, (state) => formatTime(state.durationMs));
  return (
    <div className={styles.times} aria-hidden>
      <span>{position}</span>
      {isLoading && <span>Loading…</span>}
      <span>{duration}</span>
    </div>
  );
}
