import * as fc from "fast-check";

import { createTestSegments } from "../../testing";
import { addMissingSegments } from "../changes";
import type { EditorDocument } from "../document";
import type { TranscriptEditor } from "../editor";
import { findMatches } from "../search";
import { createEditorHarness, getTexts } from "./editorHarness";

const OPTIONS = { seed: 20_270_110, numRuns: 300 };

type Edit = {
  name: string;
  index: number;
  cursorIndex: number;
  text: string;
  keys: [string, string];
};

const EDITS: Record<string, (editor: TranscriptEditor, id: string, edit: Edit) => unknown> = {
  split: (editor, id, { cursorIndex }) => editor.splitSegment(id, cursorIndex),
  merge: (editor, id) => editor.mergeWithNext(id),
  reassign: (editor, id, { keys }) => editor.reassignSegment(id, keys[0]),
  reassignToNew: (editor, id) => editor.reassignToNewSpeaker(id),
  mergeSpeakers: (editor, _id, { keys }) => editor.mergeSpeakers(...keys),
  renameSpeaker: (editor, _id, { keys, text }) => editor.renameSpeaker(keys[0], text),
  bookmark: (editor, id) => editor.toggleBookmark(id),
  title: (editor, _id, { text }) => editor.setTitle(text),
  undo: (editor) => editor.undo(),
  redo: (editor) => editor.redo(),
  type: (editor, id, { text }) => editor.setText(id, text),
  replace: (editor, _id, { text }) =>
    editor.replaceMatches(
      findMatches(getDocument(editor).segments, { query: "a", isWholeWord: false }),
      text,
    ),
};
const WORD_PRESERVING_EDITS = Object.keys(EDITS).filter((name) => !/type|replace/.test(name));

const speakerKey = fc.constantFrom("A", "B", "C", "ME");
const sentence = fc
  .array(fc.constantFrom("a", "yes", "café", "😀", "你好"), { minLength: 1, maxLength: 8 })
  .map((words) => words.join(" "));
const transcriptLines = fc.array(fc.tuple(speakerKey, sentence), { minLength: 1, maxLength: 8 });

function createEditSequence(names = Object.keys(EDITS)) {
  const edit = fc.record({
    name: fc.constantFrom(...names),
    index: fc.nat(),
    cursorIndex: fc.nat(20),
    text: fc.oneof(sentence, fc.constant("")),
    keys: fc.tuple(speakerKey, speakerKey),
  });
  return fc.array(edit, { maxLength: 40, size: "max" });
}

function getDocument(editor: TranscriptEditor): EditorDocument {
  return editor.store.getState().document;
}

function openEditor(lines: [string, string][]): TranscriptEditor {
  return createEditorHarness({ segments: createTestSegments(lines) }).editor;
}

function applyEdit(editor: TranscriptEditor, edit: Edit): void {
  const { segments } = getDocument(editor);
  EDITS[edit.name]!(editor, segments[edit.index % segments.length]!.id, edit);
}

function expectValidDocument({ segments, speakers }: EditorDocument): void {
  const faults = segments.filter(
    (segment, index) =>
      segment.startMs < (segments[index - 1]?.endMs ?? 0) ||
      (segment.origin === "typed") !== (segment.speakerKey === "ME") ||
      (segment.origin === "typed"
        ? segment.endMs !== segment.startMs
        : segment.endMs <= segment.startMs) ||
      !speakers.some(({ key }) => key === segment.speakerKey) ||
      /\p{Surrogate}/u.test(segment.text),
  );
  expect(faults).toEqual([]);
  expect(new Set(segments.map(({ id }) => id)).size).toBe(segments.length);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("any sequence of edits keeps the segments ordered, non-overlapping and attributed", () => {
  const property = fc.property(transcriptLines, createEditSequence(), (lines, edits) => {
    const editor = openEditor(lines);
    for (const edit of edits) {
      applyEdit(editor, edit);
      expectValidDocument(getDocument(editor));
    }
  });
  fc.assert(property, OPTIONS);
});

test("undo restores the original after any sequence of edits, and redo the result", () => {
  const property = fc.property(transcriptLines, createEditSequence(), (lines, edits) => {
    const editor = openEditor(lines);
    const original = structuredClone(getDocument(editor));
    edits.forEach((edit) => applyEdit(editor, edit));
    const { document: result, undoStack } = editor.store.getState();

    undoStack.forEach(() => editor.undo());
    expect(getDocument(editor)).toEqual(original);
    expect(editor.store.getState().unsavedChangeCount).toBe(0);
    undoStack.forEach(() => editor.redo());
    expect(getDocument(editor)).toEqual(result);
  });
  fc.assert(property, OPTIONS);
});

test("splits, merges and speaker changes lose no character", () => {
  const getCharacters = (editor: TranscriptEditor) =>
    getTexts(getDocument(editor)).join("").replaceAll(" ", "");
  const sequence = createEditSequence(WORD_PRESERVING_EDITS);
  const property = fc.property(transcriptLines, sequence, (lines, edits) => {
    const editor = openEditor(lines);
    const expectedCharacters = getCharacters(editor);
    edits.forEach((edit) => applyEdit(editor, edit));
    expect(getCharacters(editor)).toBe(expectedCharacters);
  });
  fc.assert(property, OPTIONS);
});

test("adding late segments to any edited document keeps it valid", () => {
  const property = fc.property(transcriptLines, createEditSequence(), (lines, edits) => {
    const remote = getDocument(openEditor(lines));
    const segments = createTestSegments(lines).filter((_, index) => index % 3 !== 1);
    const { editor } = createEditorHarness({ segments });
    edits.forEach((edit) => applyEdit(editor, edit));
    expectValidDocument(addMissingSegments(getDocument(editor), remote));
  });
  fc.assert(property, OPTIONS);
});
