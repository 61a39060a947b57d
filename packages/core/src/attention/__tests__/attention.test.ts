import { AttentionMonitor } from "../AttentionMonitor";
import { createSpans, findWords } from "../highlights";

describe("findWords", () => {
  it.each([
    ["Hello, ANNA!", ["anna"], ["ANNA"]],
    ["Is that Zoe's?", ["Zoë"], ["Zoe's"]],
    ["Savanna and Annabel", ["Anna"], []],
    ["I don't know", ["Don"], []],
    ["the fire, alarm", ["fire", "fire alarm"], ["fire, alarm"]],
    ["Anna, Anna", ["Anna"], ["Anna", "Anna"]],
    ["Gate 12", [".*", "(", "12"], ["12"]],
  ])("in %j with %j finds %j", (text, words, expected) => {
    expect(findWords(text, words).map(({ start, end }) => text.slice(start, end))).toEqual(
      expected,
    );
  });

  it("gives spans that make up the text", () => {
    expect(createSpans("Hi Anna.", findWords("Hi Anna.", ["Anna"]))).toEqual([
      { text: "Hi ", isHighlighted: false },
      { text: "Anna", isHighlighted: true },
      { text: ".", isHighlighted: false },
    ]);
  });
});

describe("AttentionMonitor", () => {
  function createMonitor(alertOnSpeechResume = false) {
    const alerts: string[] = [];
    const settings = { words: ["Anna"], alertOnSpeechResume };
    const monitor = new AttentionMonitor(
      () => settings,
      (label) => alerts.push(label),
    );
    return { monitor, alerts };
  }

  const createCaption = (text: string, startSeconds: number, endSeconds: number) => ({
    text,
    startMs: startSeconds * 1000,
    endMs: endSeconds * 1000,
  });

  it.each(["final", "backfill"] as const)("alerts once across partials and a %s", (origin) => {
    const { monitor, alerts } = createMonitor();
    monitor.inspect(createCaption("Anna", 0, 1), "partial");
    monitor.inspect(createCaption("And a question", 0, 2), "partial");
    monitor.inspect(createCaption("Anna, a question", 0, 3), "partial");
    monitor.inspect(createCaption("Anna, a question.", 0, 3), origin);
    expect(alerts).toEqual(["Someone said “Anna”"]);
  });

  it("alerts once when a partial is split into two finals", () => {
    const { monitor, alerts } = createMonitor();
    monitor.inspect(createCaption("Who is it Anna", 0, 4), "partial");
    monitor.inspect(createCaption("Who is it?", 0, 2), "final");
    monitor.inspect(createCaption("Anna.", 2, 4), "final");
    expect(alerts).toHaveLength(1);
  });

  it("alerts again for a second occurrence in the same sentence", () => {
    const { monitor, alerts } = createMonitor();
    monitor.inspect(createCaption("Anna", 0, 1), "partial");
    monitor.inspect(createCaption("Anna, Anna!", 0, 2), "final");
    expect(alerts).toHaveLength(2);
  });

  it("alerts for a later occurrence after a partial that was misheard", () => {
    const { monitor, alerts } = createMonitor();
    monitor.inspect(createCaption("Anna", 0, 1), "partial");
    monitor.inspect(createCaption("And a coffee.", 0, 2), "final");
    monitor.inspect(createCaption("Anna.", 3, 4), "final");
    expect(alerts).toHaveLength(2);
  });

  it.each([
    { quietSeconds: 10, isEnabled: true, expected: ["Someone is speaking"] },
    { quietSeconds: 9, isEnabled: true, expected: [] },
    { quietSeconds: 10, isEnabled: false, expected: [] },
  ])("after $quietSeconds s of quiet with the option $isEnabled raises $expected", (row) => {
    const { monitor, alerts } = createMonitor(row.isEnabled);
    monitor.inspect(createCaption("Yes.", 0, 1), "final");
    monitor.inspect(createCaption("So", 1 + row.quietSeconds, 12), "partial");
    monitor.inspect(createCaption("So then.", 1 + row.quietSeconds, 13), "final");
    expect(alerts).toEqual(row.expected);
  });

  it("does not take backfill for resumed speech", () => {
    const { monitor, alerts } = createMonitor(true);
    monitor.inspect(createCaption("Yes.", 30, 31), "backfill");
    expect(alerts).toEqual([]);
  });
});
