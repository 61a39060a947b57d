import { LiveHarness, startSession } from "../testing/LiveHarness";

describe.each(["zeros", "stalled"] as const)("a microphone that is %s", (mode) => {
  async function loseSignal() {
    const live = await startSession();
    await live.say(2);
    live.microphone.mode = mode;
    await live.clock.advance(3500);
    return live;
  }

  it("raises a warning and keeps the earlier text", async () => {
    const live = await loseSignal();
    expect(live.state.notice?.title).toBe("No microphone signal");
    expect(live.vibrations).toEqual(["warning"]);
    expect(live.shownWords).toEqual(["w0", "w1"]);
  });

  it("is restarted until it works", async () => {
    const live = await loseSignal();
    await live.clock.advance(8000);
    expect(live.microphone.startCount).toBe(4);

    live.microphone.mode = "working";
    await live.say(1);
    expect(live.state.notice).toBeNull();
    expect(live.shownWords).toEqual(["w0", "w1", "w2"]);
  });

  it("leaves a gap marker, with later captions at their true time", async () => {
    const live = await loseSignal();
    await live.clock.advance(20_000);
    live.microphone.mode = "working";
    const spokenAtMs = live.clock.now();
    await live.say(1);

    expect(live.markerLabels).toEqual([expect.stringMatching(/^No captions from 00:0. to 00:26$/)]);
    expect(live.state.rows.at(-1)?.startMs).toBe(spokenAtMs);
  });
});

describe("capture", () => {
  it("returns to idle with an explanation when the microphone cannot start", async () => {
    const live = new LiveHarness();
    live.microphone.mode = "unavailable";
    await live.start();

    expect(live.state).toMatchObject({ phase: "idle", notice: { kind: "startFailed" } });
    expect(live.server.transcripts.size).toBe(0);
    expect(await live.storage.getAllKeys()).toEqual([]);
  });

  it("leaves nothing behind when stopped while starting", async () => {
    const live = new LiveHarness();
    void live.actions.start({ source: "live", saveAudio: true });
    live.actions.stop();
    await live.clock.advance(2000);

    expect(live.state.phase).toBe("idle");
    expect(live.microphone.isCapturing).toBe(false);
    expect(await live.storage.getAllKeys()).toEqual([]);
  });

  it("releases the microphone in the background and marks the gap", async () => {
    const live = await startSession();
    live.actions.setInterrupted(true);
    await live.clock.advance(10_000);
    expect(live.microphone.isCapturing).toBe(false);

    live.actions.setInterrupted(false);
    await live.say(1);
    expect(live.markerLabels).toEqual(["No captions from 00:01 to 00:11"]);
    expect(live.shownWords).toEqual(["w0"]);
  });

  it("marks the time for which the process was suspended", async () => {
    const live = await startSession();
    live.clock.suspend(60_000);
    await live.clock.advance(3000);
    expect(live.markerLabels).toEqual(["No captions from 00:01 to 01:00"]);
  });

  it("sends zeros while muted, so that the time is no gap and nothing is captioned", async () => {
    const live = await startSession();
    await live.actions.setMuted(true);
    await live.say(10);
    expect(live.state.status.label).toBe("Speaking your reply");

    await live.actions.setMuted(false);
    await live.say(1);
    await live.stopAndSave();
    expect(live.server.transcript.segments).toMatchObject([{ text: "w10", startMs: 6000 }]);
    expect(live.server.transcript.coverage.uncoveredRanges).toEqual([]);
    expect(live.vibrations).toEqual([]);
  });

  it("warns if the microphone does not come back after a reply", async () => {
    const live = await startSession();
    await live.actions.setMuted(true);
    live.microphone.mode = "unavailable";
    await live.actions.setMuted(false);
    await live.clock.advance(2500);
    expect(live.state.notice?.kind).toBe("noMicrophoneSignal");
  });
});
