import { synthesizeSpeech } from "../../support/speech";
import type { TestUser } from "../../support/users";

/** `british` is recognized best. Only `american` and `deep` differ enough to be two speakers. */
export type TestVoice = "british" | "american" | "deep";

const AMERICAN_INDEX = 0;
const BRITISH_INDEX = 1;
const DEEP_PITCH_RATIO = 0.8;
const WAV_SAMPLE_RATE_OFFSET = 24;

/** Returns a WAV file of `text`. */
export async function synthesizeVoice(
  user: TestUser,
  text: string,
  voice: TestVoice = "british",
): Promise<Buffer> {
  if (voice === "american") return synthesizeSpeech(user, text, AMERICAN_INDEX);
  if (voice === "british") return synthesizeSpeech(user, text, BRITISH_INDEX);

  // Fast speech played at a lower sample rate has the usual pace and a lower pitch.
  const wav = await synthesizeSpeech(user, text, BRITISH_INDEX, 1 / DEEP_PITCH_RATIO);
  wav.writeUInt32LE(
    wav.readUInt32LE(WAV_SAMPLE_RATE_OFFSET) * DEEP_PITCH_RATIO,
    WAV_SAMPLE_RATE_OFFSET,
  );
  return wav;
}
