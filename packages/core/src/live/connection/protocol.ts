import type { Schemas } from "../../api";
import { type AudioFrame, BYTES_PER_SAMPLE } from "../audio/sampleTime";

export type ClientMessage = Schemas["LiveClientMessage"];
export type ServerMessage = Schemas["LiveServerMessage"];
export type MessageOf<Type> = Extract<ServerMessage, { type: Type }>;

/** Why the server ended a session for good. */
export type Rejection = "rejected" | "replaced" | "timeLimitReached" | "unsupportedLanguage";

export const CLOSE_AT_CAPACITY = 1013;
export const CLOSE_UNAUTHORIZED = 4401;

/** The server closes with CLOSE_UNAUTHORIZED if `start` has not arrived after this long. */
export const START_MESSAGE_TIMEOUT_MS = 5000;

/** The close codes after which a client must not reconnect. */
export const REJECTIONS: Partial<Record<number, Rejection>> = {
  4400: "rejected",
  [CLOSE_UNAUTHORIZED]: "rejected",
  4404: "rejected",
  4409: "replaced",
  4413: "timeLimitReached",
};

const HEADER_BYTES = 4;

export function encodeFrame({ startSample, pcm }: AudioFrame): ArrayBuffer {
  const buffer = new ArrayBuffer(HEADER_BYTES + pcm.length * BYTES_PER_SAMPLE);
  new DataView(buffer).setUint32(0, startSample, true);
  new Int16Array(buffer, HEADER_BYTES).set(pcm);
  return buffer;
}

export function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, "ws")}/live`;
}
