import type { CreatePlayer, MediaSource } from "@sayline/core/playback";

import type { PhonePlayer } from "@/services/media/types";

import { createElementPlayer, type ElementPlayer } from "../../web/src/media/elementPlayer";

const FILL_STYLE = { position: "absolute", inset: "0", width: "100%", height: "100%" } as const;

/** A media element cannot send the bearer header, and the preview has no media cookie. */
async function fetchObjectUrl({ uri, headers }: MediaSource): Promise<string> {
  const response = await fetch(uri, { headers });
  if (!response.ok) throw new Error(`GET ${uri} returned HTTP ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}

/** Stands in for the phone's players. The element is in the page, so tests can read its position. */
export const createPreviewPlayer: CreatePlayer<PhonePlayer> = (source, reportStatus) => {
  const container = document.createElement("div");
  let player: ElementPlayer | undefined;
  let isReleased = false;

  if (source.kind === "video") {
    Object.assign(container.style, FILL_STYLE);
  } else {
    container.hidden = true;
    document.body.append(container);
  }

  fetchObjectUrl(source).then(
    (uri) => {
      if (isReleased) return URL.revokeObjectURL(uri);
      player = createElementPlayer({ ...source, uri }, reportStatus);
      Object.assign(player.element.style, FILL_STYLE);
      container.append(player.element);
    },
    () => reportStatus({ hasFailed: true }),
  );

  const attachContainer = (parent: HTMLDivElement | null): void => parent?.append(container);

  return {
    play: () => player?.play(),
    pause: () => player?.pause(),
    seekTo: (positionMs) => player?.seekTo(positionMs),
    setSpeed: (speed) => player?.setSpeed(speed),
    release() {
      isReleased = true;
      if (player) URL.revokeObjectURL(player.element.src);
      player?.release();
      container.remove();
    },
    renderVideo: () => <div ref={attachContainer} style={FILL_STYLE} />,
  };
};
