import type { Page } from "@playwright/test";

declare global {
  interface Window {
    microphoneFaults: { tracks: MediaStreamTrack[]; isMuted: boolean };
  }
}

/** Records each microphone track that the page opens. Call before the page loads. */
export async function trackMicrophones(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.microphoneFaults = { tracks: [], isMuted: false };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      for (const track of stream.getAudioTracks()) {
        track.enabled = !window.microphoneFaults.isMuted;
        window.microphoneFaults.tracks.push(track);
      }
      return stream;
    };
  });
}

/** Makes the open track deliver zeros for good, and also every track opened until `unmuteNewTracks`. */
export function muteMicrophone(page: Page): Promise<void> {
  return page.evaluate(() => {
    window.microphoneFaults.isMuted = true;
    for (const track of window.microphoneFaults.tracks) track.enabled = false;
  });
}

export function unmuteNewTracks(page: Page): Promise<void> {
  return page.evaluate(() => void (window.microphoneFaults.isMuted = false));
}

export function countOpenTracks(page: Page): Promise<number> {
  return page.evaluate(
    () => window.microphoneFaults.tracks.filter((track) => track.readyState === "live").length,
  );
}
