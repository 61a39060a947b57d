import { createTestSegments } from "../../testing";
import { createEditorHarness, getTexts } from "./editorHarness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function openEditor(...parameters: Parameters<typeof createEditorHarness>) {
  const { editor } = createEditorHarness(...parameters);
  return { editor, getState: editor.store.getState };
}

test("splits the text at the cursor and the time in proportion", () => {
  const { editor, getState } = openEditor({ segments: createTestSegments([["A", "one  two"]]) });
  editor.splitSegment("s0", 4);
  expect(getState().document.segments).toMatchObject([
    { text: "one", startMs: 0, endMs: 2000 },
    { text: "two", startMs: 2000, endMs: 4000 },
  ]);
});

test.each([
  ["at the start", "hello", 0],
  ["before trailing space", "hello ", 5],
  ["inside an emoji", "a😀b", 2],
])("does not split %s", (_name, text, cursorIndex) => {
  const { editor } = openEditor({ segments: createTestSegments([["A", text]]) });
  expect(editor.splitSegment("s0", cursorIndex)).toBeNull();
});

test("merges the text, time and bookmark of the next segment", () => {
  const { editor, getState } = openEditor();
  editor.toggleBookmark("s1");
  editor.mergeWithNext("s0");
  expect(getState().document.segments[0]).toMatchObject({
    text: "Good morning, everyone. Good morning.",
    speakerKey: "A",
    endMs: 8000,
    isBookmarked: true,
  });
});

test("does not merge speech with a typed line", () => {
  const segments = createTestSegments([
    ["A", "Anything else?"],
    ["ME", "No, thanks."],
  ]);
  expect(openEditor({ segments }).editor.mergeWithNext("s0")).toBe(false);
});

test("reassigns a segment to a new speaker with the next key", () => {
  const { editor, getState } = openEditor();
  editor.reassignToNewSpeaker("s2");
  expect(getState().document.segments[2]?.speakerKey).toBe("C");
  expect(getState().document.speakers).toContainEqual({ key: "C", label: "Speaker 3" });
});

test("merging speakers leaves only the target", () => {
  const { editor, getState } = openEditor();
  editor.mergeSpeakers("A", "B");
  expect(getState().document.segments.map(({ speakerKey }) => speakerKey)).toEqual(["B", "B", "B"]);
  expect(getState().document.speakers).toEqual([{ key: "B", label: "Speaker B" }]);
});

test.each([" ", "x".repeat(121)])("refuses the title %j", (title) => {
  expect(openEditor().editor.setTitle(title)).toBe(false);
});

test("undoes consecutive keystrokes in one step", () => {
  const { editor, getState } = openEditor();
  editor.setText("s1", "H");
  editor.setText("s1", "Hi");
  editor.undo();
  expect(getTexts(getState().document)[1]).toBe("Good morning.");
});

test("undo returns the ID of the segment that it changed", () => {
  const { editor } = openEditor();
  editor.setText("s2", "Changed");
  expect(editor.undo()).toBe("s2");
});

test("a new edit empties the redo stack", () => {
  const { editor, getState } = openEditor();
  editor.setTitle("First");
  editor.undo();
  editor.setTitle("Second");
  expect(getState().canRedo).toBe(false);
});

test("counts a split, a rename and a new title as three changes", () => {
  const { editor, getState } = openEditor();
  editor.splitSegment("s0", 4);
  editor.renameSpeaker("A", "Host");
  editor.setTitle("Planning");
  expect(getState().unsavedChangeCount).toBe(3);
});

test("counts no change once the text is typed back", () => {
  const { editor, getState } = openEditor();
  editor.setText("s1", "Good");
  editor.setText("s1", "Good morning.");
  expect(getState().unsavedChangeCount).toBe(0);
});

test("refuses edits while the transcript is recording", () => {
  expect(openEditor({ status: "recording" }).editor.setText("s0", "Changed")).toBe(false);
});

test("places a gap marker between the segments around it", () => {
  const segments = createTestSegments([
    ["A", "Before"],
    ["A", "Lost"],
    ["A", "After"],
  ]).filter(({ text }) => text !== "Lost");
  const uncoveredRanges = [{ startSample: 64_000, endSample: 128_000 }];
  expect(openEditor({ segments, uncoveredRanges }).getState().rows).toMatchObject([
    { id: "s0" },
    { kind: "gap", startMs: 4000, endMs: 8000 },
    { id: "s2" },
  ]);
});

test("shows no gap marker for a range too short to hold a word", () => {
  const { editor } = createEditorHarness({
    uncoveredRanges: [{ startSample: 192_000, endSample: 193_600 }],
  });
  expect(editor.store.getState().rows.map(({ kind }) => kind)).not.toContain("gap");
});
