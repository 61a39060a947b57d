import { listDraftIds, removeAllDrafts } from "../drafts";
import type { TranscriptEditor } from "../editor";
import { createEditorHarness } from "./editorHarness";

const getTitle = (tab: { editor: TranscriptEditor }) => tab.editor.store.getState().document.title;

async function editInTwoTabs() {
  const harness = createEditorHarness();
  const [first, second] = [await harness.openTab(), await harness.openTab()];
  first.editor.setTitle("First");
  second.editor.setTitle("Second");
  return { ...harness, first, second };
}

test("a tab's draft survives a later edit in another tab", async () => {
  const { first, openTab } = await editInTwoTabs();
  first.close();
  expect(getTitle(await openTab())).toBe("First");
});

test.each(["save", "discardChanges"] as const)(
  "a tab's draft survives %s in another tab",
  async (action) => {
    const { first, second, openTab } = await editInTwoTabs();
    await second.editor[action]();
    first.close();
    expect(getTitle(await openTab())).toBe("First");
  },
);

test("a new tab leaves the drafts of open tabs alone", async () => {
  const { openTab } = await editInTwoTabs();
  expect(getTitle(await openTab())).toBe("Meeting");
});

test("the drafts of two closed tabs are restored one after the other", async () => {
  const { first, second, openTab } = await editInTwoTabs();
  first.close();
  second.close();
  const third = await openTab();
  expect([getTitle(third), third.hasMoreDrafts]).toEqual(["First", true]);

  third.editor.discardChanges();
  third.close();
  const fourth = await openTab();
  expect([getTitle(fourth), fourth.hasMoreDrafts]).toEqual(["Second", false]);
});

test("a closed tab's draft is shown and kept when the device is full", async () => {
  const { first, openTab, account } = await editInTwoTabs();
  first.close();
  jest.spyOn(account.storage, "setItem").mockRejectedValue(new Error("No space left"));
  (await openTab()).close();
  expect(getTitle(await openTab())).toBe("First");
});

test("a draft whose key has no tab ID is restored", async () => {
  const { editor, openTab } = createEditorHarness();
  editor.setTitle("Planning");
  expect(getTitle(await openTab())).toBe("Planning");
});

test("a transcript with two drafts is listed once", async () => {
  const { account } = await editInTwoTabs();
  expect(await listDraftIds(account.storage)).toEqual(["t1"]);
});

test("removeAllDrafts removes the draft of every tab", async () => {
  const { account } = await editInTwoTabs();
  await removeAllDrafts(account.storage, "t1");
  expect(await listDraftIds(account.storage)).toEqual([]);
});
