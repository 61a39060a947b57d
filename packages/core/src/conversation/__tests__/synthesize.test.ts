import { NetworkError } from "../../api";
import { createFakeFetch, createTestAccount } from "../../testing";
import { createSynthesize } from "../SpeechLibrary";

test("rejects speech that is shorter than its Content-Length", async () => {
  const fetch = createFakeFetch({
    "POST /tts": () => new Response("RIFF", { headers: { "Content-Length": "4000" } }),
  });
  const synthesize = createSynthesize(createTestAccount({ fetch }).api);

  const speech = synthesize({ text: "Thank you", voiceId: null, speed: 1, language: "en" });

  await expect(speech).rejects.toBeInstanceOf(NetworkError);
});
