import { hasErrorCode, NetworkError } from "../api";
import { TimeoutError } from "../live/clock";
import type { ReplyStatus } from "./state";

export const MAX_REPLY_LENGTH = 500;
export const SAMPLE_TEXT = "Hello, this is how my replies will sound.";

export const REPLY_LABELS: Record<ReplyStatus, string> = {
  preparing: "Getting your reply ready",
  playing: "Speaking your reply",
  finished: "Your reply was spoken",
  stopped: "Your reply was stopped",
  failed: "Your reply was not spoken",
};

/** The text has nothing that the voice can pronounce. */
export class UnspeakableTextError extends Error {}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function canSpeak(text: string): boolean {
  const characterCount = countCharacters(text.trim());
  return characterCount > 0 && characterCount <= MAX_REPLY_LENGTH;
}

/** Returns why speech failed, in the user's words. */
export function describeSpeechError(error: unknown): string {
  if (error instanceof UnspeakableTextError || hasErrorCode(error, "unspeakable_text")) {
    return "This voice can't say that.";
  }
  if (error instanceof TimeoutError) return "The voice took too long.";
  if (error instanceof NetworkError) return "This voice needs the server, which can't be reached.";
  return "The voice could not be played.";
}
