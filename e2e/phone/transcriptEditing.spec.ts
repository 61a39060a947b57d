import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { getData, type Schemas } from "@sayline/core/api";

import { MEETING_LINES } from "../support/dialogues";
import { expect, test as base } from "../support/fixtures";
import { signInOnPhone } from "../support/phone";
import {
  editLine,
  getButton,
  getSegmentRow,
  openLineField,
  openMenuItem,
  openTranscript,
  renameSpeaker,
} from "../support/phoneEditor";
import { getTranscript, listTranscripts } from "../support/recordings";
import { createTranscript, renameOnAnotherDevice } from "../support/transcripts";
import type { TestUser } from "../support/users";

const TITLE = "Café meeting";

/** Adds `transcript`, which is open on the phone when the test starts. */
const test = base.extend<{ transcript: Schemas["Transcript"] }>({
  transcript: [
    async ({ page, user }, use) => {
      const transcript = await createTranscript(user, { title: TITLE, lines: MEETING_LINES });
      await signInOnPhone(page, user);
      await openTranscript(page, TITLE);
      await use(transcript);
    },
    { auto: true },
  ],
});

async function saveChanges(page: Page): Promise<void> {
  await getButton(page, "Save").click();
  await expect(page.getByText("All changes saved")).toBeVisible();
}

async function getSavedTexts(user: TestUser, id: string): Promise<string[]> {
  return (await getTranscript(user, id)).segments.map(({ text }) => text);
}

test("acceptance check 9: an edit and a renamed speaker are saved as one revision", async ({
  page,
  user,
  transcript,
}) => {
  await editLine(page, "00:04", "Thank you very much.");
  await renameSpeaker(page, "Speaker 1", "Host");
  await saveChanges(page);

  await expect(getSegmentRow(page, "Host")).toHaveCount(2);
  await expect(getSegmentRow(page, "Speaker 1")).toHaveCount(0);
  const saved = await getTranscript(user, transcript.id);
  expect(saved.revision).toBe(transcript.revision + 1);
  expect(saved.segments[1]?.text).toBe("Thank you very much.");
  expect(saved.speakers).toContainEqual({ key: "A", label: "Host" });
});

test("the server accepts a split at the cursor and a merge", async ({ page, user, transcript }) => {
  const field = await openLineField(page, "00:00");
  await field.press("Home");
  for (let index = 0; index < "Welcome, Shivon.".length; index += 1)
    await field.press("ArrowRight");
  await getButton(page, "Split at cursor").click();
  await getButton(page, "Merge with next").click();
  await getButton(page, "Done").click();
  await saveChanges(page);

  expect(await getSavedTexts(user, transcript.id)).toEqual([
    "Welcome, Shivon.",
    "Please sit down. Thank you.",
    "Shall we start, Shivon?",
  ]);
});

test("replacing a name offers to add it to the vocabulary", async ({ page, user }) => {
  await getButton(page, "Find").click();
  await page.getByRole("textbox", { name: "Find" }).fill("shivon");
  await page.getByRole("checkbox", { name: "Replace" }).click();
  await page.getByRole("textbox", { name: "Replace with" }).fill("Siobhán");
  await getButton(page, "Replace all").click();
  await expect(getSegmentRow(page, "Siobhán")).toHaveCount(2);
  await getButton(page, "Add").click();

  await expect
    .poll(async () => (await getData(user.api.http.GET("/preferences"))).vocabulary)
    .toEqual(["Siobhán"]);
});

test("a draft survives a restart", async ({ page }) => {
  await editLine(page, "00:04", "Not saved yet.");
  await page.reload();
  await openTranscript(page, TITLE);

  await expect(getSegmentRow(page, "Not saved yet.")).toBeVisible();
  await expect(page.getByText("1 unsaved change")).toBeVisible();
});

test("leaving with unsaved changes prompts, and Discard drops them", async ({ page }) => {
  await editLine(page, "00:04", "Not saved yet.");
  await getButton(page, "Back").click();
  await getButton(page, "Discard changes").click();
  await openTranscript(page, TITLE);

  await expect(getSegmentRow(page, "Thank you.")).toBeVisible();
});

test("Keep mine saves over a newer revision", async ({ page, user, transcript }) => {
  await editLine(page, "00:04", "Mine.");
  await renameOnAnotherDevice(user, transcript, "Renamed elsewhere");
  await getButton(page, "Save").click();
  await getButton(page, "Keep mine").click();

  await expect.poll(() => getSavedTexts(user, transcript.id)).toContain("Mine.");
});

test("Reload shows the newer revision in place of the edits", async ({
  page,
  user,
  transcript,
}) => {
  await editLine(page, "00:04", "Mine.");
  await renameOnAnotherDevice(user, transcript, "Renamed elsewhere");
  await getButton(page, "Save").click();
  await getButton(page, "Reload").click();

  await expect(page.getByRole("heading", { name: "Renamed elsewhere" })).toBeVisible();
  await expect(getSegmentRow(page, "Thank you.")).toBeVisible();
});

test("an export has the transcript's name and includes unsaved edits", async ({ page }) => {
  await renameSpeaker(page, "Speaker 2", "Guest");
  await getButton(page, "Export").click();
  const downloadEvent = page.waitForEvent("download");
  await getButton(page, /^\W*Subtitles \(SRT\)/).click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(`${TITLE}.srt`);
  expect(await readFile(await download.path(), "utf8")).toMatch(/Guest.*Thank you\./s);
});

test("deleting a transcript with unsaved edits leaves the screen", async ({ page, user }) => {
  await editLine(page, "00:04", "Not saved yet.");
  await openMenuItem(page, /Delete transcript/);
  await getButton(page, "Delete").click();

  await expect(page.getByText("No transcripts yet")).toBeVisible();
  expect(await listTranscripts(user)).toEqual([]);
});
