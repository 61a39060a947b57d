import { ApiError } from "../../api";
import { createProcessLocks } from "../locks";
import { ConsentSwitch } from "../session/ConsentSwitch";
import { LiveHarness, startSession } from "../testing/LiveHarness";

async function expectCleanDevice(live: LiveHarness) {
  expect(await live.storage.getAllKeys()).toEqual([]);
  expect(live.recordings.recordings.size).toBe(0);
}

async function speakOffline() {
  const live = await startSession({ saveAudio: true });
  await live.say(3);
  live.server.network = "silent";
  await live.say(10, 8);
  return live;
}

async function restoreNetwork(live: LiveHarness) {
  live.server.network = "working";
  live.network.setOnline(true);
  await live.clock.advance(20_000);
}

describe("Stop and Save", () => {
  it("finishes the transcript under the typed title and cleans the device", async () => {
    const live = await startSession({ saveAudio: true });
    await live.say(2);
    expect(await live.stopAndSave(" Pharmacy ")).toEqual({ transcriptId: "id-0", isSynced: true });
    expect(live.server.transcript).toMatchObject({ status: "ready", title: "Pharmacy" });
    await expectCleanDevice(live);
  });

  it("uses the date and time for a blank title", async () => {
    const live = await startSession();
    await live.stopAndSave("  ");
    expect(live.server.transcript.title).toMatch(/^\d+ \w{3} \d{4}, \d\d:\d\d$/);
  });

  it("saves the last words when Stop follows them and the recognizer is slow", async () => {
    const live = await startSession();
    live.server.isRecognizerStalled = true;
    live.clock.schedule(9000, () => (live.server.isRecognizerStalled = false));
    live.microphone.say(3);
    await live.clock.advance(1100);
    await live.stopAndSave();
    expect(live.server.transcript.words).toEqual(["w0", "w1", "w2"]);
  });

  it("keeps a session that is stopped offline, and finishes it on reconnect", async () => {
    const live = await speakOffline();
    expect(await live.stopAndSave("Lecture")).toMatchObject({ isSynced: false });
    expect(live.controller.reconciler.unsentCount.getState()).toBe(1);

    await restoreNetwork(live);
    expect(live.server.transcript).toMatchObject({ status: "ready", title: "Lecture" });
    expect(live.server.transcript.words).toEqual(live.microphone.spokenWords);
    expect(live.controller.reconciler.unsentCount.getState()).toBe(0);
  });

  it("keeps the audio on the device until finish has succeeded", async () => {
    const live = await startSession({ saveAudio: true });
    jest.spyOn(live.server, "finish").mockRejectedValue(new Error("finish failed"));
    await live.stopAndSave();
    expect(live.recordings.recordings.size).toBe(1);
  });

  it("stays on the title prompt when neither the device nor the server can store it", async () => {
    const live = await speakOffline();
    jest.spyOn(live.storage, "setItem").mockRejectedValue(new Error("The disk is full."));
    expect(await live.stopAndSave()).toBeNull();
    expect(live.state).toMatchObject({ phase: "naming", notice: { kind: "saveFailed" } });
  });

  it("says so when the server had no room for audio that was recorded offline", async () => {
    const live = await speakOffline();
    await live.stopAndSave();
    live.server.isSavingAudio = false;
    await restoreNetwork(live);
    expect(live.state).toMatchObject({ phase: "idle", notice: { kind: "audioNotSaved" } });
  });

  it("says so when the transcript was deleted on another device", async () => {
    const live = await startSession({ saveAudio: true });
    live.server.transcripts.clear();
    expect(await live.stopAndSave()).toBeNull();
    expect(live.state).toMatchObject({ phase: "idle", notice: { kind: "deleted" } });
    await expectCleanDevice(live);
  });
});

describe("a language that the server refuses", () => {
  async function startRefusedSession({ saveAudio }: { saveAudio: boolean }) {
    const live = new LiveHarness();
    const refusal = new ApiError(422, "unsupported_language", "No model is installed.");
    jest.spyOn(live.server, "create").mockRejectedValue(refusal);
    return live.start({ saveAudio });
  }

  it("ends the session with the cause, and leaves nothing to send", async () => {
    const live = await startRefusedSession({ saveAudio: false });
    expect(live.state).toMatchObject({ phase: "idle", notice: { kind: "unsupportedLanguage" } });
    await expectCleanDevice(live);
  });

  it("lets the user keep or discard a recording", async () => {
    const live = await startRefusedSession({ saveAudio: true });
    expect(live.state).toMatchObject({ phase: "naming", notice: { kind: "unsupportedLanguage" } });
  });
});

describe("Discard", () => {
  it("deletes the audio at once while offline, and the transcript on reconnect", async () => {
    const live = await speakOffline();
    live.actions.stop();
    await live.actions.discard();
    await live.clock.advance(100);
    expect(live.recordings.recordings.size).toBe(0);

    await restoreNetwork(live);
    expect(live.server.transcripts.size).toBe(0);
    await expectCleanDevice(live);
  });
});

describe("the journal", () => {
  it("recovers the audio and typed lines of a session whose app was killed", async () => {
    const live = await speakOffline();
    live.actions.addTypedLine("Thank you");
    await live.relaunch();
    await restoreNetwork(live);

    expect(live.server.transcript.words).toEqual(live.microphone.spokenWords);
    expect(live.server.transcript).toMatchObject({
      status: "ready",
      edits: [{ text: "Thank you" }],
    });
    await expectCleanDevice(live);
  });

  it("keeps a typed line after a proxy's error page", async () => {
    const live = await startSession();
    const proxyError = new ApiError(404, "unexpected_response", "HTTP 404 with no error body.");
    jest.spyOn(live.server, "applyEdit").mockRejectedValueOnce(proxyError);
    live.actions.addTypedLine("Thank you");
    await live.stopAndSave();
    expect(live.server.transcript.edits).toMatchObject([{ text: "Thank you" }]);
  });

  it("is not claimed by an account whose session ended during the launch", async () => {
    const live = await speakOffline();
    await live.relaunch();
    const locks = createProcessLocks();
    live.launch(locks).deactivate();
    await live.clock.advance(1000);
    expect(await locks.tryAcquire("live-session.id-0")).not.toBeNull();
  });

  it("leaves a session that is running in another tab alone", async () => {
    const live = await startSession();
    live.launch(live.locks);
    await live.say(2);
    expect(live.server.transcript.status).toBe("recording");
  });

  it("leaves an entry of an unknown version in storage", async () => {
    const live = new LiveHarness();
    await live.storage.setItem("live-journal.x", JSON.stringify({ version: 2, transcriptId: "x" }));
    await live.relaunch();
    await live.clock.advance(1000);
    expect(await live.storage.getAllKeys()).toEqual(["live-journal.x"]);
  });

  it("reports unsent data for sign-out, which then clears it", async () => {
    const live = await speakOffline();
    expect(await live.controller.reconciler.hasUnsentData()).toBe(true);

    await live.controller.clear();
    await live.clock.advance(30_000);
    await expectCleanDevice(live);
    expect(live.microphone.isCapturing).toBe(false);
  });
});

describe("consent", () => {
  it("turns Save audio on only after the reminder is acknowledged", () => {
    const { store } = new ConsentSwitch(new LiveHarness().controller.feed.store);
    store.getState().setEnabled(true);
    expect(store.getState()).toMatchObject({ isEnabled: false, isReminderVisible: true });
    store.getState().acknowledge();
    expect(store.getState()).toMatchObject({ isEnabled: true, isReminderVisible: false });
  });

  it("ends with the session", async () => {
    const live = new LiveHarness();
    const { store } = new ConsentSwitch(live.controller.feed.store);
    store.getState().acknowledge();
    await live.start({ saveAudio: true });
    await live.stopAndSave();
    expect(store.getState().isEnabled).toBe(false);
  });
});
