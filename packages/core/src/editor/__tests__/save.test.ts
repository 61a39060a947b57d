import { createTestSegments } from "../../testing";
import { createEditorHarness, getTexts } from "./editorHarness";

test("saves all edits as one revision", async () => {
  const { editor, server } = createEditorHarness();
  editor.setText("s1", "Hello.");
  editor.setTitle("Planning");
  await editor.save();
  expect(server.transcript).toMatchObject({ revision: 2, title: "Planning" });
  expect(editor.store.getState().unsavedChangeCount).toBe(0);
});

test("saves once when Save is pressed twice", async () => {
  const { editor, server } = createEditorHarness();
  editor.setTitle("Planning");
  await Promise.all([editor.save(), editor.save()]);
  expect(server.transcript.revision).toBe(2);
});

test("removes an emptied segment and its unused speaker", async () => {
  const { editor, server } = createEditorHarness();
  editor.setText("s1", " ");
  await editor.save();
  expect(getTexts(server.transcript)).toEqual(["Good morning, everyone.", "Let us start."]);
  expect(server.transcript.speakers).toHaveLength(1);
});

test("keeps an edit made during the save as unsaved", async () => {
  const { editor, server } = createEditorHarness();
  editor.setTitle("Planning");
  server.onSave = () => editor.toggleBookmark("s0");
  await editor.save();
  expect(editor.store.getState().document.segments[0]?.isBookmarked).toBe(true);
  expect(editor.store.getState().unsavedChangeCount).toBe(1);
});

test("keeps the edits and names the cause when the server is unreachable", async () => {
  const { editor, server } = createEditorHarness();
  editor.setTitle("Planning");
  server.nextFault = "dropRequest";
  expect(await editor.save()).toBe(false);
  expect(editor.store.getState()).toMatchObject({
    unsavedChangeCount: 1,
    saveError: expect.stringContaining("Can't reach server"),
  });
});

test("repeating a save whose response was lost adds no revision", async () => {
  const { editor, server } = createEditorHarness();
  editor.setTitle("Planning");
  server.nextFault = "dropResponse";
  await editor.save();
  expect(await editor.save()).toBe(true);
  expect(server.transcript.revision).toBe(2);
});

test.each(["dropRequest", "dropResponse"] as const)(
  "saves edits made after a %s and a restart with no conflict",
  async (fault) => {
    const { editor, server, reopenEditor } = createEditorHarness();
    editor.setTitle("Planning");
    server.nextFault = fault;
    await editor.save();
    editor.mergeWithNext("s0");

    expect(await (await reopenEditor()).save()).toBe(true);
    expect(server.transcript.title).toBe("Planning");
    expect(server.transcript.segments).toHaveLength(2);
  },
);

test("a refetch replaces an unedited document", () => {
  const { editor, server, saveOnAnotherDevice } = createEditorHarness();
  saveOnAnotherDevice({ title: "Theirs" });
  editor.receiveTranscript(server.transcript);
  expect(editor.store.getState().document.title).toBe("Theirs");
});

test("a refetch keeps unsaved edits, whose save then conflicts", async () => {
  const { editor, server, saveOnAnotherDevice } = createEditorHarness();
  editor.setTitle("Mine");
  saveOnAnotherDevice({ title: "Theirs" });
  editor.receiveTranscript(server.transcript);
  await editor.save();
  expect(editor.store.getState()).toMatchObject({
    document: { title: "Mine" },
    saveStatus: "conflict",
  });
});

test("a refetch that started before a save does not undo it", async () => {
  const { editor, server } = createEditorHarness();
  const staleTranscript = { ...server.transcript };
  editor.setTitle("Planning");
  await editor.save();
  editor.receiveTranscript(staleTranscript);
  expect(editor.store.getState().document.title).toBe("Planning");
});

test("keepMine replaces the other device's edits", async () => {
  const { editor, server, saveOnAnotherDevice } = createEditorHarness();
  editor.mergeWithNext("s0");
  saveOnAnotherDevice({ title: "Theirs" });
  await editor.keepMine();
  expect(server.transcript).toMatchObject({ title: "Meeting", revision: 3 });
  expect(server.transcript.segments).toHaveLength(2);
});

test("keepMine keeps words that were backfilled after the edits began", async () => {
  const segments = createTestSegments([
    ["A", "First."],
    ["B", "Backfilled."],
    ["A", "Last."],
  ]);
  const harness = createEditorHarness({ segments: [segments[0]!, segments[2]!] });
  harness.editor.setText("s0", "Edited.");
  harness.saveOnAnotherDevice({ segments, speakers: [{ key: "B", label: "Guest" }] });
  await harness.editor.keepMine();
  expect(getTexts(harness.server.transcript)).toEqual(["Edited.", "Backfilled.", "Last."]);
  expect(harness.server.transcript.speakers).toContainEqual({ key: "B", label: "Guest" });
});

test("a merge does not cover a gap that a backfill can still fill", async () => {
  const segments = createTestSegments([
    ["A", "First."],
    ["A", "Backfilled."],
    ["A", "Last."],
  ]);
  const uncoveredRanges = [{ startSample: 64_000, endSample: 128_000 }];
  const harness = createEditorHarness({ segments: [segments[0]!, segments[2]!], uncoveredRanges });
  harness.editor.mergeWithNext("s0");
  harness.editor.setTitle("Mine");
  harness.saveOnAnotherDevice({ segments, uncoveredRanges: [] });
  await harness.editor.keepMine();
  expect(getTexts(harness.server.transcript).join(" ")).toBe("First. Backfilled. Last.");
});

test("reload replaces the edits with the newer revision", async () => {
  const { editor, saveOnAnotherDevice } = createEditorHarness();
  editor.setTitle("Mine");
  saveOnAnotherDevice({ title: "Theirs" });
  await editor.reload();
  expect(editor.store.getState()).toMatchObject({
    document: { title: "Theirs" },
    unsavedChangeCount: 0,
  });
});

test("saves pasted text without the characters that the server refuses", async () => {
  const { editor, server } = createEditorHarness();
  editor.setText("s1", "a\0b\ud83d 😀");
  await editor.save();
  expect(getTexts(server.transcript)[1]).toBe("ab 😀");
});

test("a merge does not cover words that a refetch found in a gap", () => {
  const segments = createTestSegments([
    ["A", "First."],
    ["A", "Backfilled."],
    ["A", "Last."],
  ]);
  const harness = createEditorHarness({ segments: [segments[0]!, segments[2]!] });
  harness.editor.setTitle("Mine");
  harness.saveOnAnotherDevice({ segments });
  harness.editor.receiveTranscript(harness.server.transcript);
  expect(harness.editor.mergeWithNext("s0")).toBe(false);
});

test("saves a pasted title and name without the characters that the server refuses", async () => {
  const { editor, server } = createEditorHarness();
  editor.setTitle("Plan\0ning");
  editor.renameSpeaker("A", "Host\ud83d");
  await editor.save();
  expect([server.transcript.title, server.transcript.speakers[0]?.label]).toEqual([
    "Planning",
    "Host",
  ]);
});
