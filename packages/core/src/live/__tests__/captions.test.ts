import { startSession } from "../testing/LiveHarness";

describe("captions", () => {
  it("shows a partial that turns final", async () => {
    const live = await startSession();
    live.microphone.say(3);

    await live.clock.advance(900);
    expect(live.state).toMatchObject({ rows: [], partial: { text: "w0 w1" } });

    await live.clock.advance(1500);
    expect(live.state).toMatchObject({ rows: [{ text: "w0 w1 w2" }], partial: null });
  });

  it("shows a final that is delivered twice once", async () => {
    const live = await startSession();
    live.server.duplicatesFinals = true;
    await live.say(2);
    expect(live.shownWords).toEqual(["w0", "w1"]);
  });

  it("announces each final once and no partial", async () => {
    const live = await startSession();
    live.server.duplicatesFinals = true;
    await live.say(2, 2);
    expect(live.announcements).toEqual(["Speaker 1: w0 w1", "w2 w3"]);
  });

  it("keeps the identity of earlier rows when a caption arrives", async () => {
    const live = await startSession();
    await live.say(2);
    const [firstRow] = live.state.rows;
    await live.say(2);
    expect(live.state.rows[0]).toBe(firstRow);
  });

  it("labels a speaker at the start of each turn only", async () => {
    const live = await startSession();
    ["A", "A", "B"].forEach((speakerKey, index) => {
      const times = { startMs: index * 100, endMs: index * 100 + 100 };
      const segment = { id: `s${index}`, text: "Yes.", speakerKey, ...times };
      live.server.socket?.sendFromServer({ type: "final", ...segment });
    });
    await live.clock.advance(100);
    expect(live.state.rows).toMatchObject([
      { speakerLabel: "Speaker 1", isTurnStart: true },
      { speakerLabel: "Speaker 1", isTurnStart: false },
      { speakerLabel: "Speaker 2", isTurnStart: true, speakerIndex: 1 },
    ]);
  });

  it("shows one sign for a run of unclear speech", async () => {
    const live = await startSession();
    live.server.socket?.sendFromServer({ type: "unclear" });
    await live.clock.advance(2000);
    live.server.socket?.sendFromServer({ type: "unclear" });
    await live.clock.advance(100);
    expect(live.markerLabels).toEqual(["Speech was unclear"]);
  });

  it("applies a speaker's name to earlier and later captions", async () => {
    const live = await startSession();
    await live.say(1);
    live.actions.nameSpeaker("A", " Doctor ");
    await live.say(1);
    expect(live.state.rows).toMatchObject([{ speakerLabel: "Doctor" }, { speakerLabel: "Doctor" }]);
  });

  it("vibrates once for a listed word that is in a partial and then a final", async () => {
    const live = await startSession();
    const attention = { words: ["w1"], alertOnSpeechResume: false };
    live.controller.setSettings({ language: "en", attention });
    await live.say(4);
    expect(live.vibrations).toEqual(["attention"]);
    expect(live.state.attentionAlert?.label).toBe("Someone said “w1”");
  });
});

describe("Pause", () => {
  it("freezes the view while captions continue", async () => {
    const live = await startSession();
    await live.say(1);
    live.actions.setPaused(true);
    await live.say(1, 2);

    expect(live.shownWords).toEqual(["w0"]);
    expect(live.state).toMatchObject({ heldCaptionCount: 2, status: { label: "Paused" } });
    expect(live.server.transcript.words).toEqual(["w0", "w1", "w2"]);
  });

  it("shows the held captions on resume", async () => {
    const live = await startSession();
    live.actions.setPaused(true);
    await live.say(2);
    live.actions.setPaused(false);
    expect(live.shownWords).toEqual(["w0", "w1"]);
  });

  it("shows a bookmark on a frozen row", async () => {
    const live = await startSession();
    await live.say(1);
    live.actions.setPaused(true);
    live.actions.setBookmarked(live.state.rows[0]!.id, true);
    expect(live.state.rows).toMatchObject([{ isBookmarked: true }]);
  });
});
