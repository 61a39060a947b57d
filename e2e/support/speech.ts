import { getData } from "@sayline/core/api";

import type { TestUser } from "./users";

/** Returns a WAV file of `text`, spoken by the server's English voice at `voiceIndex`. */
export async function synthesizeSpeech(
  { api }: TestUser,
  text: string,
  voiceIndex = 0,
  speed = 1,
): Promise<Buffer> {
  const voices = await getData(api.http.GET("/voices"));
  const body = { text, voiceId: voices[voiceIndex]!.id, speed };
  return Buffer.from(await getData(api.http.POST("/tts", { body, parseAs: "arrayBuffer" })));
}
