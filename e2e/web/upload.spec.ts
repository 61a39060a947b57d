import type { Page } from "@playwright/test";

import { chooseFile, dropLaterChunks } from "../support/phoneEditor";
import {
  createRecording,
  createSilence,
  JOB_TIMEOUT_MS,
  listTranscripts,
} from "../support/recordings";
import { clickToDownload } from "./support/downloads";
import { getPlayerPosition, getSegmentFields, saveEdits } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { createInvalidRecording } from "./support/recordings";
import { openPage, signInOnWeb } from "./support/session";

test.beforeEach(({ page, user }) => signInOnWeb(page, user, "/upload"));

/** Starts an upload of several chunks, and stops it after the first. */
async function interruptUpload(page: Page): Promise<() => Promise<void>> {
  const restoreConnection = await dropLaterChunks(page);
  await chooseFile(page, createSilence("Lecture.wav", 280));
  await page.getByRole("button", { name: "Upload" }).click();
  await expect(page.getByText("Upload paused")).toBeVisible();
  return restoreConnection;
}

test("a file is uploaded, played, edited and exported", async ({ page, user }) => {
  await chooseFile(page, await createRecording(user, { turnCount: 2 }));
  await page.getByRole("button", { name: "Upload" }).click();
  await expect(page.getByRole("article", { name: "Interview" })).toBeVisible();
  await openPage(page, "Settings");
  await expect(page.getByText("“Interview” is ready")).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await page.getByRole("button", { name: "Open" }).click();
  await expect(getSegmentFields(page).first()).toHaveValue(/working together/);

  await page.getByRole("button", { name: "Play", exact: true }).click();
  await expect.poll(() => getPlayerPosition(page)).toBeGreaterThan(0);

  await getSegmentFields(page).first().fill("How did you meet?");
  await page.getByRole("button", { name: "Rename Speaker 1" }).click();
  await page.keyboard.type("Host\n");
  await saveEdits(page);

  await page.getByRole("button", { name: "Export" }).click();
  const { name, content } = await clickToDownload(page.getByRole("button", { name: "SRT" }));
  expect(name).toBe("Interview.srt");
  expect(content.toString()).toMatch(/Host: How did you meet\?/);
});

test("a dropped file is described before it is uploaded", async ({ page }) => {
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], "Note.WAV"));
      return transfer;
    },
    Array.from(createSilence("Note.WAV", 2).buffer),
  );
  await page.getByRole("main").dispatchEvent("drop", { dataTransfer });

  await expect(page.getByText("Note.WAV")).toBeVisible();
  await expect(page.getByText("64 kB · 00:02")).toBeVisible();
});

test("a PDF is refused with the allowed types, and nothing is uploaded", async ({ page, user }) => {
  await chooseFile(page, createInvalidRecording("Agenda.pdf"));

  await expect(page.getByRole("alert")).toContainText(
    "mp3, m4a, wav, aac, ogg, flac, mp4, mov or webm",
  );
  await expect(page.getByRole("button", { name: "Upload" })).toBeHidden();
  expect(await listTranscripts(user)).toEqual([]);
});

test("an upload resumes after a reload without sending its first chunk again", async ({ page }) => {
  const restoreConnection = await interruptUpload(page);
  const sentRanges: (string | undefined)[] = [];
  page.on("request", (request) => sentRanges.push(request.headers()["content-range"]));
  await page.reload();
  await expect(page.getByRole("article", { name: "Lecture" })).toBeVisible();
  await restoreConnection();

  await expect(page.getByText("“Lecture” is ready")).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  expect(sentRanges).toContainEqual(expect.stringMatching(/^bytes [1-9]/));
  expect(sentRanges).not.toContainEqual(expect.stringMatching(/^bytes 0-/));
});

test("cancelling an upload removes it from the server", async ({ page, user }) => {
  await interruptUpload(page);
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Delete" }).click();

  await expect(page.getByRole("article")).toBeHidden();
  await expect.poll(() => listTranscripts(user)).toEqual([]);
});
