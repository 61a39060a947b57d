import type { TranscriptGateway } from "../sync/transcriptGateway";
import { LiveHarness, startSession } from "../testing/LiveHarness";

async function speakThroughOutage(live: LiveHarness, sentenceCount: number) {
  await live.say(10);
  live.server.network = "silent";
  await live.say(10, sentenceCount);
  live.server.network = "working";
  await live.say(10, 5);
}

describe("reconnection", () => {
  it("gives each word once when the connection drops mid-sentence", async () => {
    const live = await startSession();
    const durationMs = live.microphone.say(12);
    await live.clock.advance(1750);
    live.server.socket?.closeFromServer(1012);
    await live.clock.advance(durationMs);

    expect(live.server.transcripts.size).toBe(1);
    expect(live.server.transcript.words).toEqual(live.microphone.spokenWords);
    expect(live.state.rows).toMatchObject([{ text: live.microphone.spokenWords.join(" ") }]);
  });

  it("keeps the unfinished words on screen during an outage", async () => {
    const live = await startSession();
    live.microphone.say(12);
    await live.clock.advance(900);
    live.server.network = "silent";
    await live.clock.advance(6000);

    expect(live.state.rows).toMatchObject([
      { kind: "provisional", text: "w0 w1" },
      { kind: "gap", label: "No captions since 00:01" },
    ]);
  });

  it("fills in a long outage in time order with Save audio on", async () => {
    const live = await startSession({ saveAudio: true });
    await speakThroughOutage(live, 20);
    expect(live.shownWords).toEqual(live.microphone.spokenWords);
    expect(live.markerLabels).toEqual([]);
  });

  it("fills in a short outage from memory with Save audio off", async () => {
    const live = await startSession();
    await speakThroughOutage(live, 3);
    expect(live.shownWords).toEqual(live.microphone.spokenWords);
  });

  it("marks what is older than 30 s as a gap with Save audio off", async () => {
    const live = await startSession();
    await speakThroughOutage(live, 12);
    expect(live.markerLabels).toEqual([expect.stringMatching(/^No captions from 00:05 to 00:..$/)]);
    expect(live.shownWords.slice(-70)).toEqual(live.microphone.spokenWords.slice(-70));
  });

  it("writes no audio to the device with Save audio off", async () => {
    const live = await startSession();
    const append = jest.spyOn(live.recordings, "append");
    await speakThroughOutage(live, 3);
    expect(append).not.toHaveBeenCalled();
  });

  it("shows one segment when a backfill has to be repeated", async () => {
    const live = await startSession({ saveAudio: true });
    const backfill = live.server.backfill.bind(live.server);
    jest.spyOn(live.server, "backfill").mockImplementationOnce((id, chunk) => {
      live.server.lostResponseCount = 1;
      return backfill(id, chunk);
    });
    await speakThroughOutage(live, 3);
    expect(live.shownWords).toEqual(live.microphone.spokenWords);
  });

  it("does not wait for a request that hung in the previous outage", async () => {
    const live = await startSession();
    const gateway: TranscriptGateway = live.server;
    jest
      .spyOn(gateway, "get")
      .mockImplementationOnce(
        (_, signal) => new Promise((_, reject) => signal?.addEventListener("abort", reject)),
      );
    await live.say(2);
    live.server.socket?.closeFromServer(1012);
    await speakThroughOutage(live, 3);
    expect(live.shownWords).toEqual(live.microphone.spokenWords);
  });

  it("says that there is no network at Start, and captions the recording later", async () => {
    const live = new LiveHarness();
    live.network.setOnline(false);
    live.server.network = "refusing";
    await live.start({ saveAudio: true });
    expect(live.state).toMatchObject({
      notice: { kind: "offline" },
      status: { label: "Recording" },
    });

    await live.say(10, 8);
    live.server.network = "working";
    live.network.setOnline(true);
    await live.clock.advance(2000);
    expect(live.shownWords).toEqual(live.microphone.spokenWords);
  });

  it("keeps a working connection when the thread was blocked past its timeout", async () => {
    const live = await startSession();
    live.clock.suspend(6000);
    await live.clock.advance(3000);
    expect(live.socketCount).toBe(1);
  });

  it("backs off while the server refuses connections", async () => {
    const live = await startSession();
    live.server.network = "refusing";
    live.server.socket?.closeFromServer(1012);
    await live.clock.advance(60_000);
    expect(live.socketCount).toBeGreaterThan(10);
    expect(live.socketCount).toBeLessThan(25);
  });

  it("sends typed lines, names and bookmarks made offline in order", async () => {
    const live = await startSession();
    await live.say(1);
    live.server.network = "refusing";
    live.actions.addTypedLine("First");
    live.actions.nameSpeaker("A", "Doctor");
    live.actions.setBookmarked("segment-1000", true);
    live.actions.addTypedLine("Second");
    await live.clock.advance(3000);
    live.server.network = "working";
    await live.clock.advance(5000);

    expect(live.server.transcript.edits).toMatchObject([
      { kind: "typedLine", text: "First" },
      { kind: "speakerName", speakerKey: "A", label: "Doctor" },
      { kind: "bookmark", segmentId: "segment-1000", isBookmarked: true },
      { kind: "typedLine", text: "Second" },
    ]);
  });
});
