import type { Page } from "@playwright/test";

import { SMALL_PHONE_VIEWPORT } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { signInOnPhone } from "../support/phone";
import {
  chooseFile,
  dropLaterChunks,
  getButton,
  openTranscript,
  startUpload,
} from "../support/phoneEditor";
import {
  createRecording,
  createSilence,
  JOB_TIMEOUT_MS,
  listTranscripts,
  uploadRecording,
} from "../support/recordings";
import { doubleTextSize, PHONE_SCREENSHOT_CONTEXT, saveScreenshot } from "../support/screenshots";

test.use(PHONE_SCREENSHOT_CONTEXT);

const PDF = { name: "Notes.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") };

const capture = (page: Page, name: string) => saveScreenshot(page, `phone/upload-${name}`);

async function captureStage(page: Page, heading: string | RegExp, name: string): Promise<void> {
  await expect(page.getByRole("heading", { name: heading })).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
  await capture(page, name);
}

test("upload form", async ({ page, user }) => {
  await signInOnPhone(page, user);
  await getButton(page, "Upload file").click();
  await capture(page, "empty");
  await chooseFile(page, PDF);
  await captureStage(page, PDF.name, "refused");
  await chooseFile(page, createSilence("History lecture.wav", 125));
  await captureStage(page, "History lecture.wav", "chosen");
  await getButton(page, /^Speakers/).click();
  await capture(page, "speakers");
  await getButton(page, "Close").click();
  await page.emulateMedia({ colorScheme: "dark" });
  await capture(page, "dark");

  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  const longName = "Zoom_recording_accessibility_working_group_2027-01-06_final.wav";
  await chooseFile(page, createSilence(longName, 5));
  await captureStage(page, longName, "320pt");
  await doubleTextSize(page);
  await capture(page, "320pt-large-text");
});

test("upload progress", async ({ page, user }) => {
  test.slow();
  const recording = await createRecording(user, { turnCount: 8, minSeconds: 90 });
  await signInOnPhone(page, user);
  await dropLaterChunks(page);
  await startUpload(page, recording);
  await captureStage(page, "Upload paused", "paused");
  await page.unrouteAll();
  await page.route(
    "**/uploads/*",
    async (route) => {
      await capture(page, "uploading");
      // A user's jobs run one at a time, so this one keeps the upload in the queue.
      void uploadRecording(user, { ...recording, name: "Team call.m4a" });
      await expect
        .poll(() => listTranscripts(user))
        .toContainEqual(expect.objectContaining({ status: "processing" }));
      await route.continue();
    },
    { times: 1 },
  );
  await captureStage(page, "Queued", "queued");
  await getButton(page, "Dismiss").click({ timeout: JOB_TIMEOUT_MS });
  await captureStage(page, /Processing/, "processing");
  await captureStage(page, "Ready", "ready-toast");
  await getButton(page, "Dismiss").click();
  await capture(page, "ready");
});

test("failed file and file with no speech", async ({ page, user }) => {
  await uploadRecording(user, { ...PDF, name: "Voicemail.mp3" });
  await uploadRecording(user, createSilence("Empty room.wav", 20));
  await signInOnPhone(page, user);
  await openTranscript(page, "Voicemail File");
  await captureStage(page, "Failed", "failed");
  await getButton(page, "Back").click();
  await openTranscript(page, "Empty room");
  await expect(page.locator("video")).toHaveJSProperty("readyState", 4);
  await captureStage(page, "No speech found", "no-speech");
});
