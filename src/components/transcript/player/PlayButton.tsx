import { usePlaybackState } from "@sayline/core/playback";
import type { ReactElement } from "react";

import { IconButton } from "@/components/ui/IconButton";

import { useEditorContext } from "../EditorContext";

export function PlayButton({ color, size }: { color: string; size: number }): ReactElement {
  const { playback } = useEditorContext();
  const isPlaying = usePlaybackState(playback, (state) => state.isPlaying);
  const hasFailed = usePlaybackState(playback, (state) => state.hasFailed);
  return (
    <IconButton
      icon={isPlaying ? "pause" : "play"}
      label={isPlaying ? "Pause" : "Play"}
      color={color}
      size={size}
      disabled={hasFailed}
      onPress={playback.togglePlay}
    />
  );
}
