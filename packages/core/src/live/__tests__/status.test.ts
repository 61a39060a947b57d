import { MAX_SESSION_MS } from "../audio/sampleTime";
import { startSession } from "../testing/LiveHarness";

describe("status", () => {
  it("stays Listening and Good through minutes of quiet", async () => {
    const live = await startSession();
    await live.clock.advance(120_000);
    expect(live.state).toMatchObject({
      status: { label: "Listening", signalLabel: "Good" },
      notice: null,
      rows: [],
      elapsedMs: 121_000,
    });
    expect(live.vibrations).toEqual([]);
  });

  it("shows Stopped behind the title prompt", async () => {
    const live = await startSession();
    live.actions.stop();
    await live.clock.advance(1000);
    expect(live.state).toMatchObject({ phase: "naming", status: { label: "Stopped" } });
  });

  it("raises the level while someone speaks", async () => {
    const live = await startSession();
    expect(live.state.level).toBe(0);
    live.microphone.say(1);
    await live.clock.advance(200);
    expect(live.state.level).toBeGreaterThan(0.5);
  });

  it("shows Delayed within 3 s when the recognizer stalls on an open socket", async () => {
    const live = await startSession();
    await live.clock.advance(200);
    live.server.isRecognizerStalled = true;
    await live.clock.advance(3000);
    expect(live.state.status).toMatchObject({ label: "Delayed", signal: "good" });
    expect(live.vibrations).toEqual(["warning"]);
  });

  it("goes from Weak after 2 s to Offline after 5 s without progress, vibrating at each", async () => {
    const live = await startSession();
    live.server.network = "silent";

    await live.clock.advance(2000);
    expect(live.state.status.signalLabel).toBe("Weak");

    await live.clock.advance(3000);
    expect(live.state.notice?.title).toBe("Offline — captions paused");
    expect(live.vibrations).toEqual(["warning", "warning"]);
  });

  it("shows Weak when sent audio is 2 s ahead of what the server received", async () => {
    const live = await startSession();
    live.server.isUploadStalled = true;
    await live.clock.advance(3500);
    expect(live.state.status.signal).toBe("weak");
  });

  it("shows Offline as soon as the system reports no network", async () => {
    const live = await startSession();
    live.network.setOnline(false);
    expect(live.state.status.signal).toBe("offline");
  });

  it("announces recovery without vibrating", async () => {
    const live = await startSession();
    live.server.socket?.closeFromServer(1012);
    await live.clock.advance(3000);
    expect(live.announcements).toEqual(["Offline — captions paused", "Captions are back"]);
    expect(live.vibrations).toEqual(["warning"]);
  });

  it("says that the server is busy, and connects once it has room", async () => {
    const live = await startSession();
    live.server.isAtCapacity = true;
    live.server.socket?.closeFromServer(1012);
    await live.clock.advance(5000);
    expect(live.state.notice?.kind).toBe("atCapacity");

    live.server.isAtCapacity = false;
    await live.clock.advance(5000);
    expect(live.state).toMatchObject({ notice: null, status: { signal: "good" } });
  });

  it("says that audio is not being saved at the quota, until dismissed", async () => {
    const live = await startSession({ saveAudio: true });
    live.server.isSavingAudio = false;
    await live.clock.advance(1500);
    expect(live.state).toMatchObject({ isSavingAudio: false, notice: { kind: "quotaReached" } });

    live.actions.dismissNotice();
    await live.clock.advance(1500);
    expect(live.state.notice).toBeNull();
  });

  it("keeps captioning, with a warning, when the device's disk is full", async () => {
    const live = await startSession({ saveAudio: true });
    live.recordings.isFull = true;
    await live.say(3);
    expect(live.state.notice?.kind).toBe("recordingFailed");
    expect(live.shownWords).toEqual(["w0", "w1", "w2"]);
  });

  it("shows Noisy after 10 s of a high level with no speech, until words arrive", async () => {
    const live = await startSession();
    live.microphone.mode = "noisy";
    await live.clock.advance(9000);
    expect(live.state.notice).toBeNull();

    await live.clock.advance(4000);
    expect(live.state.notice?.title).toBe("Noisy");

    await live.say(1);
    expect(live.state.notice).toBeNull();
  });

  it("reconnects when a slow network made its start message time out", async () => {
    const live = await startSession();
    live.server.lateStartCount = 1;
    live.server.socket?.closeFromServer(1012);
    await live.say(1);
    await live.clock.advance(15_000);

    expect(live.state).toMatchObject({ phase: "running", status: { signal: "good" } });
    expect(live.shownWords).toEqual(["w0"]);
  });

  it.each([4400, 4401, 4404, 4409, 4413])("stops for good on close code %i", async (code) => {
    const live = await startSession();
    await live.say(1);
    live.server.socket?.closeFromServer(code);
    await live.clock.advance(20_000);

    expect(live.state).toMatchObject({ phase: "naming", notice: { tone: "danger" } });
    expect(live.shownWords).toEqual(["w0"]);
    expect(live.socketCount).toBe(1);
    expect(live.vibrations).toEqual(["warning"]);
  });
});

describe("the 4-hour limit", () => {
  async function startNearLimit(remainingMs: number) {
    const live = await startSession();
    await live.say(2);
    live.clock.suspend(MAX_SESSION_MS - remainingMs - live.clock.now());
    await live.clock.advance(5000);
    return live;
  }

  it("warns in the last five minutes", async () => {
    const live = await startNearLimit(4 * 60_000);
    expect(live.state).toMatchObject({ phase: "running", notice: { kind: "timeLimitNear" } });
  });

  it("ends the session with its first and last words kept", async () => {
    const live = await startNearLimit(10_000);
    await live.say(2);
    await live.clock.advance(5000);

    expect(live.state).toMatchObject({ phase: "naming", notice: { kind: "timeLimitReached" } });
    expect(live.shownWords).toEqual(["w0", "w1", "w2", "w3"]);
    expect(live.microphone.isCapturing).toBe(false);
  });
});
