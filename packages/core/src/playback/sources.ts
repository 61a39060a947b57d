import type { ApiClient } from "../api";
import type { Transcript } from "../library";
import type { MediaSource } from "./player";

type MediaFields = Pick<Transcript, "id" | "status" | "mediaType" | "hasPlaybackCopy">;
type MediaVariant = "original" | "playback";

export function getMediaUrl(baseUrl: string, transcriptId: string, variant: MediaVariant): string {
  return `${baseUrl}/transcripts/${transcriptId}/media?variant=${variant}`;
}

export function hasMedia({ status, mediaType }: MediaFields): boolean {
  return status === "ready" && mediaType !== null;
}

/**
 * Lists the sources to try in order. The AAC copy is preferred for audio because every player
 * seeks it accurately, and it follows a video that the device cannot decode.
 */
export function listMediaSources(api: ApiClient, transcript: MediaFields): MediaSource[] {
  if (!hasMedia(transcript)) return [];
  const token = api.getToken();
  const createSource = (kind: MediaSource["kind"], variant: MediaVariant): MediaSource => ({
    kind,
    uri: getMediaUrl(api.baseUrl, transcript.id, variant),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  const audio = createSource("audio", transcript.hasPlaybackCopy ? "playback" : "original");
  return transcript.mediaType?.startsWith("video/")
    ? [createSource("video", "original"), audio]
    : [audio];
}
