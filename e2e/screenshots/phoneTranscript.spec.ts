import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { LANDSCAPE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../support/devices";
import { expect, test } from "../support/fixtures";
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
import { createRecording, uploadRecording } from "../support/recordings";
import { doubleTextSize, PHONE_SCREENSHOT_CONTEXT, saveScreenshot } from "../support/screenshots";
import { createTranscript, type Line, renameOnAnotherDevice } from "../support/transcripts";

test.use(PHONE_SCREENSHOT_CONTEXT);

const TRANSCRIPT_URL = /\/transcripts\/[\w-]+$/;
const PHARMACY_LINES: Line[] = [
  ["A", "Good morning. How can I help you?"],
  ["ME", "I am here to collect a prescription."],
  ["A", "Take one tablet a day with food, and finish the whole pack."],
  ["ME", "Thank you."],
];

const capture = (page: Page, name: string) => saveScreenshot(page, `phone/transcript-${name}`);
const closeSheet = (page: Page) => getButton(page, "Close").click();

test("audio transcript and its editing tools", async ({ page, user }) => {
  test.slow();
  await uploadRecording(user, await createRecording(user, { turnCount: 8 }));
  await signInOnPhone(page, user);
  await openTranscript(page, "Interview");
  await renameSpeaker(page, "Speaker 1", "Host");
  await getSegmentRow(page, "accident").click();
  await capture(page, "audio");
  await page.emulateMedia({ colorScheme: "dark" });
  await capture(page, "dark");
  await page.emulateMedia({ colorScheme: "light" });

  await openLineField(page, "00:00");
  await getButton(page, "Bookmark").click();
  await capture(page, "editing");
  await getButton(page, "Change speaker").click();
  await capture(page, "reassign");
  await getButton(page, /Rename Host/).click();
  await capture(page, "speaker");
  await closeSheet(page);
  await getButton(page, "Done").click();

  await getButton(page, "More").click();
  await capture(page, "menu");
  await getButton(page, /^Speakers/).click();
  await capture(page, "speakers");
  await closeSheet(page);
  await openMenuItem(page, /^Bookmarks/);
  await capture(page, "bookmarks");
  await closeSheet(page);
  await getButton(page, "Export").click();
  await capture(page, "export");
  await closeSheet(page);

  await getButton(page, "Find").click();
  await page.getByRole("textbox", { name: "Find" }).fill("five");
  await page.getByRole("checkbox", { name: "Replace" }).click();
  await page.getByRole("textbox", { name: "Replace with" }).fill("nine");
  await capture(page, "find");
  await page.getByRole("textbox", { name: "Find" }).fill("station");
  await page.getByRole("textbox", { name: "Replace with" }).fill("Gare de Lyon");
  await getButton(page, "Replace all").click();
  await capture(page, "vocabulary-offer");
  await getButton(page, "Close find").click();

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await capture(page, "320pt");
  await doubleTextSize(page);
  // The larger text moves the count of changes into a new element, which needs doubling too.
  await expect(page.getByText("unsaved changes")).not.toHaveAttribute("data-scaled");
  await doubleTextSize(page);
  await capture(page, "320pt-large-text");
});

test("video transcript", async ({ page, user }) => {
  test.slow();
  await uploadRecording(user, await createRecording(user, { name: "Interview.mp4" }));
  await signInOnPhone(page, user);
  await openTranscript(page, "Interview");
  await getSegmentRow(page, "stranger").click();
  await expect(page.getByText("Loading…")).toBeHidden();
  await capture(page, "video");
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await capture(page, "video-landscape");

  await page.setViewportSize(PHONE_SCREENSHOT_CONTEXT.viewport);
  await getButton(page, "Back").click();
  await page.route(/\/(transcripts\/[\w-]+|media\?.*)$/, (route) => route.abort());
  await openTranscript(page, "Interview");
  await expect(page.getByText("The recording could not be loaded.")).toBeVisible();
  await capture(page, "offline");
});

test("text-only transcript and saving", async ({ page, user }) => {
  const transcript = await createTranscript(user, {
    title: "Pharmacy",
    source: "conversation",
    lines: PHARMACY_LINES,
  });
  await signInOnPhone(page, user);
  await openTranscript(page, transcript.title);
  await expect(getSegmentRow(page, "Thank you.")).toBeVisible();
  await capture(page, "no-media");

  await editLine(page, "00:12", "Thank you very much.");
  await getButton(page, "Back").click();
  await capture(page, "leave");
  await closeSheet(page);
  await page.route(TRANSCRIPT_URL, (route) => route.abort());
  await getButton(page, "Save").click();
  await expect(page.getByText("Not saved yet")).toBeVisible();
  await capture(page, "save-failed");
  await page.unroute(TRANSCRIPT_URL);

  await renameOnAnotherDevice(user, transcript, "Prescription");
  await getButton(page, "Save").click();
  await expect(getButton(page, "Keep mine")).toBeVisible();
  await capture(page, "conflict");
  await closeSheet(page);
  await openMenuItem(page, /Delete transcript/);
  await capture(page, "delete");
});

test("long text on a small phone", async ({ page, user }) => {
  const title = "Quarterly planning with the accessibility working group and guests from Zürich";
  const lines = ["The Donaudampfschifffahrtsgesellschaftskapitän agreed to every point we raised."];
  await createTranscript(user, { title, lines });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await signInOnPhone(page, user);
  await openTranscript(page, title);
  await renameSpeaker(page, "Speaker 1", "Deputy chair of the accessibility group");
  await openLineField(page, "00:00");
  await capture(page, "long-text");
});

test("recording, gap, loading and error states", async ({ page, user }) => {
  const id = randomUUID();
  const params = { path: { id } };
  await user.api.http.POST("/transcripts", {
    body: { id, source: "conversation", language: "en", title: "Bank visit" },
  });
  await user.api.http.PUT("/transcripts/{id}/typed-lines/{lineId}", {
    params: { path: { id, lineId: randomUUID() } },
    body: { text: "I would like to open an account.", startMs: 0 },
  });
  await signInOnPhone(page, user);

  await page.route(TRANSCRIPT_URL, async (route) => {
    await capture(page, "loading");
    await route.abort();
  });
  await openTranscript(page, "Bank visit");
  await expect(page.getByText("Can't open this transcript")).toBeVisible();
  await capture(page, "error");
  await page.unroute(TRANSCRIPT_URL);

  await getButton(page, "Try again").click();
  await expect(page.getByText("Still recording")).toBeVisible();
  await capture(page, "recording");
  const body = { title: "Bank visit", endSample: 20 * 16_000 };
  await user.api.http.POST("/transcripts/{id}/finish", { params, body });
  await expect(page.getByText("No captions from")).toBeVisible();
  await capture(page, "gap");
});
