import { useSegment } from "@sayline/core/editor";
import { getCaptionPage, useCaptionSegmentId, usePlaybackState } from "@sayline/core/playback";
import { useCaptionStyle } from "@sayline/core/preferences";
import { useEffect, useRef } from "react";
import { FaExpand } from "react-icons/fa";

import { getCaptionCss } from "../settings/captionCss";
import { IconButton } from "../ui/IconButton";
import styles from "./Player.module.css";
import { useWorkspace } from "./workspace";

const MAX_CAPTION_LENGTH = 84;

export function VideoView() {
  const { editor, playback } = useWorkspace();
  const element = usePlaybackState(playback, (state) => state.player?.element);
  const caption = useSegment(editor, useCaptionSegmentId(playback) ?? "");
  const captionText = usePlaybackState(
    playback,
    ({ positionMs }) => caption && getCaptionPage(caption.segment, positionMs, MAX_CAPTION_LENGTH),
  );
  const captionStyle = useCaptionStyle();
  const frameRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (element) frameRef.current?.prepend(element);
    return () => element?.remove();
  }, [element]);

  function toggleFullScreen() {
    if (document.fullscreenElement) void document.exitFullscreen();
    else void frameRef.current?.requestFullscreen();
  }

  // The user's size applies in full screen; in the sidebar it would cover the picture.
  const fontSize = `clamp(14px, ${captionStyle.fontSize / 7}cqw, ${captionStyle.fontSize}px)`;

  return (
    <div ref={frameRef} className={styles.video}>
      {caption && (
        <p className={styles.caption} style={{ ...getCaptionCss(captionStyle), fontSize }}>
          {caption.speakerLabel}: {captionText}
        </p>
      )}
      <IconButton
        icon={FaExpand}
        label="Full screen"
        className={styles.fullScreen}
        onClick={toggleFullScreen}
      />
    </div>
  );
}
