import type { Page } from "@playwright/test";

import { createRecording, createSilence, uploadRecording } from "../support/recordings";
import { createTranscript } from "../support/transcripts";
import type { TestUser } from "../support/users";
import { clickToDownload } from "./support/downloads";
import {
  getCurrentField,
  getPlayerPosition,
  getSegmentFields,
  pressActionKey,
} from "./support/editor";
import { expect, test } from "./support/fixtures";
import { createNumberedLines, replaceSegments } from "./support/recordings";
import { signInOnWeb } from "./support/session";

const RECORDING = createSilence("Lecture.wav", 100);

/** Opens a recording that has one segment a second: "Line 0" to "Line 99". */
async function openLecture(page: Page, user: TestUser): Promise<void> {
  const transcript = await uploadRecording(user, RECORDING);
  await replaceSegments(user, transcript, createNumberedLines(100));
  await signInOnWeb(page, user, `/library/${transcript.id}`);
  await expect(getSegmentFields(page).first()).toHaveValue("Line 0");
}

test("clicking a segment seeks to its start and highlights it", async ({ page, user }) => {
  await openLecture(page, user);
  await getSegmentFields(page).nth(4).click();

  await expect(getCurrentField(page)).toHaveValue("Line 4");
  expect(await getPlayerPosition(page)).toBe(4000);
});

test("the list follows the skip shortcuts", async ({ page, user }) => {
  await openLecture(page, user);
  for (const letter of "llllj") await pressActionKey(page, letter);

  await expect(getCurrentField(page)).toHaveValue("Line 30");
  await expect(getCurrentField(page)).toBeInViewport();
});

test("the cursor stays in its segment while playback scrolls it away", async ({ page, user }) => {
  await openLecture(page, user);
  const field = page.getByRole("textbox", { name: "Host at 00:00" });
  await page.keyboard.press("Alt+ArrowDown");
  await page.keyboard.press("ArrowLeft");
  await pressActionKey(page, "k");
  // A dispatched click leaves keyboard focus in the text.
  await page.getByRole("button", { name: "Follow playback" }).dispatchEvent("click");
  for (const letter of "llll") await pressActionKey(page, letter);
  await expect(field).not.toBeInViewport();
  await page.keyboard.type("number ");

  await expect(field).toHaveValue("Line number 0");
  await expect(field).toBeInViewport();
});

test("the downloaded recording is the uploaded file", async ({ page, user }) => {
  await openLecture(page, user);
  await page.getByRole("button", { name: "Export" }).click();
  const { name, content } = await clickToDownload(page.getByRole("link", { name: "Recording" }));

  expect(name).toBe("Lecture.wav");
  expect(content.equals(RECORDING.buffer)).toBe(true);
});

test("a video plays with its captions over it", async ({ page, user }) => {
  const video = await createRecording(user, { name: "Interview.mp4", turnCount: 2 });
  await signInOnWeb(page, user, `/library/${(await uploadRecording(user, video)).id}`);
  await page.getByRole("button", { name: "Play", exact: true }).click();

  await expect(page.locator("video")).toHaveJSProperty("videoWidth", 640);
  await expect(page.getByRole("region", { name: "Player" })).toContainText(/Speaker \d: .*station/);
});

test("time without captions shows as a gap marker", async ({ page, user }) => {
  const { id } = await createTranscript(user, {
    title: "Train announcement",
    lines: [],
    durationMs: 20_000,
  });
  await signInOnWeb(page, user, `/library/${id}`);

  await expect(page.getByText("No captions from 00:00 to 00:20")).toBeVisible();
});
