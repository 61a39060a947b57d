import type { Page } from "@playwright/test";
import { getData } from "@sayline/core/api";

import { expect, test } from "../support/fixtures";
import { openTab, signInOnPhone } from "../support/phone";
import {
  chooseFile,
  dropLaterChunks,
  getButton,
  getSegmentRow,
  startUpload,
} from "../support/phoneEditor";
import {
  createRecording,
  createSilence,
  getTranscript,
  JOB_TIMEOUT_MS,
  listTranscripts,
} from "../support/recordings";

const SILENCE = createSilence("Empty room.wav", 30);
const PDF = { name: "Notes.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") };

async function expectStage(page: Page, name: string): Promise<void> {
  await expect(page.getByRole("heading", { name })).toBeVisible({ timeout: JOB_TIMEOUT_MS });
}

function recordChunkRanges(page: Page): string[] {
  const ranges: string[] = [];
  page.on("request", (request) => {
    const range = request.headers()["content-range"];
    if (range) ranges.push(range);
  });
  return ranges;
}

test.beforeEach(({ page, user }) => signInOnPhone(page, user));

test("acceptance check 6: a PDF is refused with the allowed formats, and nothing is uploaded", async ({
  page,
  user,
}) => {
  await getButton(page, "Upload file").click();
  await chooseFile(page, PDF);

  await expect(page.getByText("This type of file can't be captioned")).toBeVisible();
  await expect(page.getByText("mp3, m4a, wav, aac, ogg, flac, mp4, mov or webm")).toBeVisible();
  await expect(getButton(page, "Upload")).toBeDisabled();
  expect(await listTranscripts(user)).toEqual([]);
});

test("acceptance check 7: a 3-minute two-person m4a becomes ready with two speaker labels", async ({
  page,
  user,
}) => {
  test.slow();
  await startUpload(page, await createRecording(user, { turnCount: 8, minSeconds: 180 }));
  await expectStage(page, "Ready");
  await getButton(page, "Open transcript").click();

  await expect(getSegmentRow(page, "Speaker 1").first()).toBeVisible();
  await expect(getSegmentRow(page, "Speaker 2").first()).toBeVisible();
  const [summary] = await listTranscripts(user);
  const transcript = await getTranscript(user, summary!.id);
  expect(transcript.durationMs).toBeGreaterThanOrEqual(180_000);
  expect(new Set(transcript.segments.map(({ speakerKey }) => speakerKey))).toEqual(
    new Set(["A", "B"]),
  );
});

test("an upload continues by itself after a network drop", async ({ page, user }) => {
  const restoreNetwork = await dropLaterChunks(page);
  await startUpload(page, SILENCE);
  await expectStage(page, "Upload paused");
  await restoreNetwork();
  await expectStage(page, "Ready");

  const [summary] = await listTranscripts(user);
  const media = await getData(
    user.api.http.GET("/transcripts/{id}/media", {
      params: { path: { id: summary!.id } },
      parseAs: "arrayBuffer",
    }),
  );
  expect(SILENCE.buffer.equals(Buffer.from(media))).toBe(true);
});

test("an upload resumes from the server's offset after a restart", async ({ page }) => {
  const ranges = recordChunkRanges(page);
  const restoreNetwork = await dropLaterChunks(page);
  await startUpload(page, SILENCE);
  await expectStage(page, "Upload paused");
  await page.reload();
  await restoreNetwork();

  await expect(page.getByText("“Empty room” is ready")).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  expect(ranges.filter((range) => range.startsWith("bytes 0-"))).toHaveLength(1);
});

test("a toast on another screen announces the ready file and opens it", async ({ page }) => {
  const restoreNetwork = await dropLaterChunks(page);
  await startUpload(page, SILENCE);
  await expectStage(page, "Upload paused");
  await getButton(page, "Back").click();
  await openTab(page, "Settings");
  await restoreNetwork();

  await getButton(page, "Open").click({ timeout: JOB_TIMEOUT_MS });
  await expect(page.getByRole("heading", { name: "No speech found" })).toBeVisible();
});

test("cancelling an upload removes it from the server", async ({ page, user }) => {
  await dropLaterChunks(page);
  await startUpload(page, SILENCE);
  await expectStage(page, "Upload paused");
  await getButton(page, "Cancel upload").click();
  await page.getByRole("dialog").getByRole("button", { name: "Cancel upload" }).click();

  await expect(getButton(page, "Choose a file")).toBeVisible();
  await expect.poll(() => listTranscripts(user)).toEqual([]);
});

test("a file that is not audio fails with its cause, and Retry runs it again", async ({
  page,
  user,
}) => {
  await startUpload(page, { ...PDF, name: "Notes.mp3" });
  await expectStage(page, "Failed");
  const [summary] = await listTranscripts(user);
  await expect(page.getByText(`${summary!.errorMessage} 3 retries left.`)).toBeVisible();

  await getButton(page, "Retry").click();
  await expect(page.getByText("2 retries left.")).toBeVisible({ timeout: JOB_TIMEOUT_MS });
});
