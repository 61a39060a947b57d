import type { Page } from "@playwright/test";
import { getData, type Schemas } from "@sayline/core/api";

import { PHONE_CONTEXT } from "../support/devices";
import { MEETING_LINES } from "../support/dialogues";
import { signInOnPhone } from "../support/phone";
import { editLine, getButton, getSegmentRow, openTranscript } from "../support/phoneEditor";
import { getTranscript } from "../support/recordings";
import { createTranscript, renameOnAnotherDevice } from "../support/transcripts";
import { getSegmentFields, pressActionKey, saveEdits } from "./support/editor";
import { expect, test as base } from "./support/fixtures";
import { openPage, signInOnWeb } from "./support/session";

const LINES = MEETING_LINES.map(([, text]) => text);

/** Adds `transcript`, which is open in the editor when the test starts. */
const test = base.extend<{ transcript: Schemas["Transcript"] }>({
  transcript: [
    async ({ page, user }, use) => {
      const transcript = await createTranscript(user, { title: "Meeting", lines: MEETING_LINES });
      await signInOnWeb(page, user, `/library/${transcript.id}`);
      await expect(getSegmentFields(page)).toHaveCount(LINES.length);
      await use(transcript);
    },
    { auto: true },
  ],
});

function getTexts(page: Page): Promise<string[]> {
  return getSegmentFields(page).evaluateAll((fields: HTMLTextAreaElement[]) =>
    fields.map(({ value }) => value),
  );
}

test("Enter splits at the cursor, and typing goes on in the new segment", async ({ page }) => {
  await page.keyboard.press("Alt+ArrowDown");
  for (let count = 0; count < "Please sit down.".length; count++)
    await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("\nNow. ");

  expect(await getTexts(page)).toEqual([
    "Welcome, Shivon.",
    "Now. Please sit down.",
    ...LINES.slice(1),
  ]);
});

test("the merge shortcut joins two segments and leaves the cursor at the join", async ({
  page,
}) => {
  await page.keyboard.press("Alt+ArrowDown");
  await page.keyboard.press("Alt+ArrowDown");
  await pressActionKey(page, "m");
  await page.keyboard.type("..");

  expect(await getTexts(page)).toEqual([LINES[0], "Thank you... Shall we start, Shivon?"]);
});

test("the undo and redo shortcuts step through typed text", async ({ page }) => {
  await page.keyboard.press("Alt+ArrowDown");
  await page.keyboard.type(" Now.");
  await page.keyboard.press("ControlOrMeta+Z");
  expect(await getTexts(page)).toEqual(LINES);

  await page.keyboard.press("ControlOrMeta+Shift+Z");
  await expect(getSegmentFields(page).first()).toHaveValue(`${LINES[0]} Now.`);
});

test("closing find selects the current match for typing", async ({ page }) => {
  await page.keyboard.press("ControlOrMeta+F");
  await page.keyboard.type("shivon\n");
  await expect(page.getByText("2 of 2")).toBeVisible();
  await page.keyboard.press("Escape");
  await page.keyboard.type("everyone");

  await expect(getSegmentFields(page).last()).toHaveValue("Shall we start, everyone?");
});

test("Replace all offers to add the word to the vocabulary", async ({ page, user }) => {
  await page.getByRole("button", { name: "Find and replace" }).click();
  await page.keyboard.type("Shivon");
  await page.getByLabel("Replace with").fill("Siobhan");
  await page.getByRole("button", { name: "Replace all" }).click();
  await page.getByRole("button", { name: "Add word" }).click();

  expect(await getTexts(page)).toEqual(LINES.map((line) => line.replace("Shivon", "Siobhan")));
  await expect
    .poll(() => getData(user.api.http.GET("/preferences")))
    .toMatchObject({ vocabulary: ["Siobhan"] });
});

test("a new title, speaker and bookmark are saved as one revision", async ({
  page,
  user,
  transcript,
}) => {
  await page.getByRole("button", { name: "Rename transcript" }).click();
  await page.keyboard.type("Induction\n");
  await getButton(page, "Speaker 1").last().click();
  await page.getByRole("menuitem", { name: "Speaker 2" }).click();
  await pressActionKey(page, "b");
  await saveEdits(page);

  expect(await getTranscript(user, transcript.id)).toMatchObject({
    title: "Induction",
    revision: transcript.revision + 1,
    segments: [{ speakerKey: "A" }, { speakerKey: "B" }, { speakerKey: "B", isBookmarked: true }],
  });
});

test("merging two speakers relabels every segment", async ({ page }) => {
  await page.getByRole("button", { name: "Merge Speaker 1" }).click();
  await page.getByRole("menuitem", { name: "Merge into Speaker 2" }).click();

  await expect(page.getByRole("textbox", { name: "Speaker 2 at" })).toHaveCount(LINES.length);
});

test("leaving with unsaved edits asks first, and can save them", async ({
  page,
  user,
  transcript,
}) => {
  await getSegmentFields(page).first().fill("Hello.");
  await openPage(page, "Library");
  await page.getByRole("dialog").getByRole("button", { name: "Save" }).click();

  await expect(page).toHaveURL("/library");
  expect((await getTranscript(user, transcript.id)).segments[0]?.text).toBe("Hello.");
});

test("discarded edits do not come back", async ({ page }) => {
  await getSegmentFields(page).first().fill("Hello.");
  await openPage(page, "Library");
  await page.getByRole("button", { name: "Discard" }).click();
  await page.getByRole("link", { name: "Meeting" }).click();

  await expect.poll(() => getTexts(page)).toEqual(LINES);
});

test("unsaved edits survive a reload", async ({ page }) => {
  page.on("dialog", (dialog) => void dialog.accept());
  await getSegmentFields(page).first().click();
  await getSegmentFields(page).first().fill("Hello.");
  await page.reload();

  await expect(getSegmentFields(page).first()).toHaveValue("Hello.");
  await expect(page.getByText("1 unsaved change")).toBeVisible();
});

/** Types in the first line, and leaves the field, which stores the draft. */
async function editFirstLine(page: Page, text: string): Promise<void> {
  await getSegmentFields(page).first().fill(text);
  await getSegmentFields(page).first().blur();
  await expect(page.getByText("1 unsaved change")).toBeVisible();
}

async function openInNewTab(page: Page): Promise<Page> {
  const tab = await page.context().newPage();
  await tab.goto(page.url());
  return tab;
}

test("two tabs keep their own unsaved edits through a reload", async ({ page }) => {
  const secondTab = await openInNewTab(page);
  await editFirstLine(page, "From the first tab.");
  await editFirstLine(secondTab, "From the second tab.");

  for (const [tab, text] of [
    [page, "From the first tab."],
    [secondTab, "From the second tab."],
  ] as const) {
    tab.on("dialog", (dialog) => void dialog.accept());
    await tab.reload();
    await expect(getSegmentFields(tab).first()).toHaveValue(text);
  }
});

test("the unsaved edits of two closed tabs are both offered", async ({ page }) => {
  const texts = ["From the first tab.", "From the second tab."];
  const tabs = [await openInNewTab(page), await openInNewTab(page)];
  for (const [index, tab] of tabs.entries()) await editFirstLine(tab, texts[index]!);
  for (const tab of tabs) await tab.close();

  await page.reload();
  await expect(page.getByText("Another tab also left unsaved edits")).toBeVisible();
  const savedText = await getSegmentFields(page).first().inputValue();
  await saveEdits(page);
  await page.reload();
  const restoredText = await getSegmentFields(page).first().inputValue();

  expect([savedText, restoredText].sort()).toEqual(texts);
});

test("a tab that reconnects leaves a closed tab's edits in place", async ({ page, context }) => {
  const closedTab = await openInNewTab(page);
  await editFirstLine(closedTab, "From the closed tab.");
  await closedTab.close();
  await context.setOffline(true);
  const refetch = page.waitForResponse(/\/transcripts\/[\w-]+$/);
  await context.setOffline(false);
  await refetch;
  await editFirstLine(page, "From the open tab.");

  const newTab = await openInNewTab(page);
  await expect(getSegmentFields(newTab).first()).toHaveValue("From the closed tab.");
});

test("Keep mine saves over another device's revision", async ({ page, user, transcript }) => {
  await getSegmentFields(page).first().fill("Mine.");
  await renameOnAnotherDevice(user, transcript, "Theirs");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: "Keep mine" }).click();

  await expect(page.getByText("All changes saved")).toBeVisible();
  expect((await getTranscript(user, transcript.id)).segments[0]?.text).toBe("Mine.");
});

test("an edit in the browser makes the phone's stale save offer keep-mine or reload", async ({
  page,
  browser,
  user,
}) => {
  const phone = await browser.newPage(PHONE_CONTEXT);
  await signInOnPhone(phone, user);
  await openTranscript(phone, "Meeting");
  await editLine(phone, "00:04", "Edited on the phone.");
  await getSegmentFields(page).first().fill("Edited in the browser.");
  await saveEdits(page);

  await getButton(phone, "Save").click();
  await expect(getButton(phone, "Keep mine")).toBeVisible();
  await getButton(phone, "Reload").click();
  await expect(getSegmentRow(phone, "Edited in the browser.")).toBeVisible();
  await phone.close();
});
