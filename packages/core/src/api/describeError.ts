import { formatBytes } from "../format";
import { ApiError, NetworkError } from "./errors";

const MESSAGES: Record<string, string> = {
  invalid_credentials: "Wrong email or password.",
  email_taken: "This email already has an account. Sign in instead.",
  invalid_reset_code: "That code is wrong or has expired. Check it, or ask for a new one.",
  unauthorized: "You have been signed out. Sign in again to continue.",
  not_found: "This is no longer in your library. It may have been deleted on another device.",
  validation_error: "The server could not accept that. Check what you typed and try again.",
  revision_conflict: "This transcript was changed on another device.",
  not_editable: "This transcript cannot be changed until its captions are finished.",
  unsupported_language: "The server cannot caption this language. Choose another in Settings.",
  retry_not_allowed: "This file cannot be tried again. It may have been retried on another device.",
  request_too_large: "That is more than the server accepts at once.",
  service_unavailable: "The server is not available right now. Try again in a moment.",
  storage_full: "The server has run out of disk space. Try again later.",
};

function describeWait(seconds: number): string {
  return seconds <= 60 ? "a minute" : `${Math.ceil(seconds / 60)} minutes`;
}

/** Returns the cause of `error` and the next step, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) {
    return "Can't reach server. Check your connection and try again.";
  }
  if (error instanceof ApiError) {
    if (error.code === "rate_limited") {
      return `Too many tries. Wait ${describeWait(Number(error.details.retryAfterSeconds ?? 0))}, then try again.`;
    }
    if (error.code === "quota_exceeded") {
      return `This is ${formatBytes(Number(error.details.overageBytes))} more than the storage you have left. Delete something from your library first.`;
    }
    const message = MESSAGES[error.code];
    if (message) return message;
  }
  return "Something went wrong. Try again.";
}
