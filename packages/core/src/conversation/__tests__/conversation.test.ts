import { ApiError, NetworkError } from "../../api";
import { canSpeak } from "../replyText";
import {
  DEVICE_VOICE,
  REPLY_MS,
  SERVER_VOICE,
  startConversation,
} from "../testing/ConversationHarness";

describe.each([
  ["a server voice", SERVER_VOICE],
  ["a device voice", DEVICE_VOICE],
])("a reply in %s", (_, voice) => {
  it("releases the microphone for playback, then capture resumes", async () => {
    const { speak, live, sounds } = await startConversation();
    await speak("Thank you", REPLY_MS, voice);
    await live.say(1);
    expect(sounds).toEqual([{ wasCapturing: false }]);
    expect(live.shownWords).toEqual(["Thank", "you", "w0"]);
  });

  it("shows that it is playing and then that it has finished", async () => {
    const { speak, clock, getState } = await startConversation();
    await speak("Thank you", 100, voice);
    expect(getState().reply?.status).toBe("playing");
    await clock.advance(REPLY_MS);
    expect(getState().reply?.status).toBe("finished");
  });

  it("can be stopped, which restores the microphone", async () => {
    const { speak, conversation, clock, getState, live } = await startConversation();
    await speak("Thank you", 100, voice);
    conversation.stop();
    await clock.advance(0);
    expect(getState()).toMatchObject({ reply: { status: "stopped" }, largeText: null });
    expect(live.microphone.isCapturing).toBe(true);
  });

  it("keeps the microphone muted when it replaces another", async () => {
    const { speak, live, sounds, getState } = await startConversation();
    await speak("First", 1000, voice);
    await speak("Second", 1500, voice);
    expect(sounds).toEqual([{ wasCapturing: false }, { wasCapturing: false }]);
    expect(getState().reply).toMatchObject({ text: "Second", status: "playing" });
    expect(live.microphone.isCapturing).toBe(false);
  });

  it("is shown in large type if it has only emoji", async () => {
    const { speak, sounds, getState } = await startConversation();
    await speak("👍🙂", 100, voice);
    expect(sounds).toEqual([]);
    expect(getState().largeText?.text).toBe("👍🙂");
  });
});

describe("the transcript", () => {
  it("gets the line as Me, unchanged", async () => {
    const { speak, live } = await startConversation();
    const text = '< 5 mg <genfile file="x">';
    await speak(text, 500);
    expect(live.state.rows).toMatchObject([{ kind: "typed", speakerLabel: "Me", text }]);
    expect(live.server.transcript.edits).toMatchObject([{ kind: "typedLine", text }]);
  });

  it("gets no second line from Repeat", async () => {
    const { speak, conversation, clock, live, sounds } = await startConversation();
    await speak("Thank you", REPLY_MS);
    void conversation.repeat(SERVER_VOICE);
    await clock.advance(REPLY_MS);
    expect(sounds).toHaveLength(2);
    expect(live.state.rows).toHaveLength(1);
  });

  it("gets the line when synthesis fails", async () => {
    const { speak, synthesize, live } = await startConversation();
    synthesize.mockRejectedValue(new NetworkError());
    await speak("Thank you", 500);
    expect(live.server.transcript.edits).toMatchObject([{ text: "Thank you" }]);
  });
});

describe("slow or failed speech", () => {
  it("keeps captioning while it waits for synthesis", async () => {
    const { speak, delaySynthesis, live } = await startConversation();
    delaySynthesis(5000);
    await speak("Thank you", 0);
    await live.say(2);
    expect(live.server.transcript.words).toEqual(["w0", "w1"]);
  });

  it("shows large type after 8 s and never plays the late answer", async () => {
    const { speak, delaySynthesis, clock, getState, sounds } = await startConversation();
    delaySynthesis(9000);
    await speak("Thank you", 7900);
    expect(getState().largeText).toBeNull();

    await clock.advance(5000);
    expect(getState()).toMatchObject({
      reply: { status: "failed" },
      largeText: { text: "Thank you", explanation: expect.stringContaining("too long") },
    });
    expect(sounds).toEqual([]);
  });

  it("never plays a reply that was stopped while it was being prepared", async () => {
    const { speak, delaySynthesis, conversation, clock, sounds } = await startConversation();
    delaySynthesis(1000);
    await speak("Thank you", 500);
    conversation.stop();
    await clock.advance(5000);
    expect(sounds).toEqual([]);
  });

  it("shows text that the server cannot pronounce in large type", async () => {
    const { speak, synthesize, getState } = await startConversation();
    synthesize.mockRejectedValue(new ApiError(422, "unspeakable_text", "Unspeakable."));
    await speak("你好", 100);
    expect(getState().largeText).toEqual({
      text: "你好",
      explanation: "This voice can't say that. Show them this instead.",
    });
  });

  it("restores the microphone when the player never ends", async () => {
    const { speak, player, live, getState } = await startConversation();
    player.play.mockReturnValue(new Promise(() => undefined));
    await speak("Thank you", REPLY_MS + 5100);
    expect(live.microphone.isCapturing).toBe(true);
    expect(getState().largeText?.text).toBe("Thank you");
  });

  it.each([
    ["never starts", new Promise<void>(() => undefined)],
    ["ends without a sound", Promise.resolve()],
  ])("shows large type when a device voice %s", async (_, result) => {
    const { speak, deviceVoices, live, getState } = await startConversation();
    deviceVoices.speak.mockReturnValue(result);
    await speak("Thank you", 8100, DEVICE_VOICE);
    expect(getState().reply?.status).toBe("failed");
    expect(live.microphone.isCapturing).toBe(true);
  });
});

describe("quick phrases", () => {
  const phrase = { ...SERVER_VOICE, text: "Thank you" };

  it("play offline once they are cached", async () => {
    const { speak, library, synthesize, getState } = await startConversation();
    await library.prefetch([phrase]);
    synthesize.mockRejectedValue(new NetworkError());
    await speak("Thank you", 100);
    expect(getState().reply?.status).toBe("playing");
  });

  it("are replaced in the cache when the speed changes", async () => {
    const { library, cache, synthesize } = await startConversation();
    await library.prefetch([phrase]);
    await library.prefetch([{ ...phrase, speed: 1.5 }]);
    expect(synthesize).toHaveBeenCalledTimes(2);
    expect(cache.entries.size).toBe(1);
  });

  it("are the only replies that are stored", async () => {
    const { speak, cache } = await startConversation();
    await speak("My card number", REPLY_MS);
    expect(cache.entries.size).toBe(0);
  });
});

it.each([
  ["blank text", " \n", false],
  ["500 accented letters", "é".repeat(500), true],
  ["500 emoji", "🙂".repeat(500), true],
  ["501 letters", "a".repeat(501), false],
])("canSpeak for %s", (_, text, expected) => {
  expect(canSpeak(text)).toBe(expected);
});
