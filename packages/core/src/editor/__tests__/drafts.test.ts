import { listDraftIds } from "../drafts";
import { DRAFT_WRITE_DELAY_MS } from "../draftWriter";
import { createEditorHarness, getTexts } from "./editorHarness";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("restores typed text after a restart", async () => {
  const { editor, reopenEditor } = createEditorHarness();
  editor.setText("s1", "Typed.");
  await jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS);
  expect(getTexts((await reopenEditor()).store.getState().document)).toContain("Typed.");
});

test("writes a burst of keystrokes once", async () => {
  const { editor, account } = createEditorHarness();
  const setItem = jest.spyOn(account.storage, "setItem");
  for (const text of ["H", "He", "Hey"]) editor.setText("s1", text);
  await jest.advanceTimersByTimeAsync(DRAFT_WRITE_DELAY_MS);
  expect(setItem).toHaveBeenCalledTimes(1);
});

test("writes typed text as soon as its field closes", async () => {
  const { editor, account } = createEditorHarness();
  editor.setText("s1", "Typed.");
  editor.endTextEdit();
  expect(await listDraftIds(account.storage)).toEqual(["t1"]);
});

test.each(["save", "discardChanges", "undo"] as const)("%s removes the draft", async (action) => {
  const { editor, account } = createEditorHarness();
  editor.setTitle("Planning");
  await editor[action]();
  expect(await listDraftIds(account.storage)).toEqual([]);
});

test("a draft of an older revision conflicts when it is saved", async () => {
  const { editor, reopenEditor, saveOnAnotherDevice } = createEditorHarness();
  editor.setTitle("Mine");
  saveOnAnotherDevice({ title: "Theirs" });
  const reopened = await reopenEditor();
  await reopened.save();
  expect(reopened.store.getState().saveStatus).toBe("conflict");
});

test("removes a draft whose save reached the server unanswered", async () => {
  const { editor, server, account, reopenEditor } = createEditorHarness();
  editor.setTitle("Planning");
  server.nextFault = "dropResponse";
  await editor.save();
  await reopenEditor();
  expect(await listDraftIds(account.storage)).toEqual([]);
});

test("opens the saved transcript if the stored draft is corrupt", async () => {
  const { account, reopenEditor } = createEditorHarness();
  await account.storage.setItem("draft/t1", '{"version":1,"document":');
  expect((await reopenEditor()).store.getState().document.title).toBe("Meeting");
});

test("reports a draft that could not be written", async () => {
  const { editor, account } = createEditorHarness();
  jest.spyOn(account.storage, "setItem").mockRejectedValue(new Error("No space left"));
  editor.setTitle("Planning");
  await jest.advanceTimersByTimeAsync(0);
  expect(editor.store.getState().hasDraftWriteFailed).toBe(true);
});
