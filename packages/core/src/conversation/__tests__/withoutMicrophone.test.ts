import { LiveHarness } from "../../live/testing/LiveHarness";
import { createConversation, REPLY_MS } from "../testing/ConversationHarness";

function createConversationWithoutMicrophone() {
  const live = new LiveHarness();
  live.microphone.mode = "unavailable";
  return createConversation(live);
}

describe("a reply made while the microphone cannot start", () => {
  it("is spoken", async () => {
    const { speak, getState } = createConversationWithoutMicrophone();
    await speak("Thank you", REPLY_MS);
    expect(getState().reply?.status).toBe("finished");
  });

  it("is saved with later replies, each at its time", async () => {
    const { speak, live } = createConversationWithoutMicrophone();
    await speak("First", 10_000);
    await speak("Second", REPLY_MS);
    await live.stopAndSave();
    expect(live.server.transcript).toMatchObject({
      status: "ready",
      edits: [
        { text: "First", startMs: 0 },
        { text: "Second", startMs: 10_000 },
      ],
    });
  });

  it("is saved after the app is killed offline", async () => {
    const { speak, live, clock } = createConversationWithoutMicrophone();
    live.server.network = "refusing";
    await speak("Thank you", 100);
    await live.relaunch();
    live.server.network = "working";
    await clock.advance(20_000);
    expect(live.server.transcript).toMatchObject({
      status: "ready",
      edits: [{ text: "Thank you" }],
    });
  });

  it("is saved when a Start that was in progress fails", async () => {
    const { speak, live } = createConversationWithoutMicrophone();
    void live.actions.start({ source: "conversation", saveAudio: false });
    await speak("Thank you", 500);
    expect(live.server.transcript.edits).toMatchObject([{ text: "Thank you" }]);
  });

  it("comes with a warning that nothing is being captioned", async () => {
    const { speak, live } = createConversationWithoutMicrophone();
    await speak("Thank you", 100);
    expect(live.state.notice?.kind).toBe("noMicrophoneSignal");
    expect(live.vibrations).toEqual(["warning"]);
  });

  it("is followed by captions once the microphone works", async () => {
    const { speak, live, clock } = createConversationWithoutMicrophone();
    await speak("Hello", 10_000);
    live.microphone.mode = "working";
    await clock.advance(5000);
    await live.say(1);
    expect(live.state.notice).toBeNull();
    expect(live.shownWords).toEqual(["Hello", "w0"]);
  });

  it("does not split the gap marker", async () => {
    const { speak, live } = createConversationWithoutMicrophone();
    await speak("First", 10_000);
    await speak("Second", 10_000);
    live.actions.stop();
    expect(live.markerLabels).toEqual(["No captions from 00:00 to 00:20"]);
  });
});

it("saves a reply and shows it in large type when the microphone's start never settles", async () => {
  const { speak, live, getState } = createConversation(new LiveHarness());
  jest.spyOn(live.microphone, "start").mockReturnValue(new Promise(() => undefined));
  await speak("Thank you", 8100);
  expect(live.server.transcript.edits).toMatchObject([{ text: "Thank you" }]);
  expect(getState().largeText?.text).toBe("Thank you");
});
