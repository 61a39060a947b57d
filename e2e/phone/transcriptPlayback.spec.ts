import type { Page } from "@playwright/test";

import { SMALL_PHONE_VIEWPORT } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { signInOnPhone } from "../support/phone";
import { getButton, getSegmentRow, openTranscript } from "../support/phoneEditor";
import { createRecording, uploadRecording } from "../support/recordings";

function getPlayerPositionMs(page: Page): Promise<number> {
  return page
    .locator("video")
    .evaluate((element: HTMLVideoElement) => Math.round(element.currentTime * 1000));
}

test("acceptance check 8: tapping a segment seeks to its start and highlights it", async ({
  page,
  user,
}) => {
  const { segments } = await uploadRecording(user, await createRecording(user));
  const segment = segments.at(-2)!;
  await signInOnPhone(page, user);
  await openTranscript(page, "Interview");
  await getSegmentRow(page, segment.text).click();

  await expect.poll(() => getPlayerPositionMs(page)).toBe(segment.startMs);
  await expect(getSegmentRow(page, segment.text)).toHaveAttribute("aria-selected", "true");
  await expect(page.locator("[data-testid=segment][aria-selected=true]")).toHaveCount(1);
});

test("the captions over a video follow its playback", async ({ page, user }) => {
  const recording = await createRecording(user, { name: "Interview.mp4", turnCount: 2 });
  const { segments } = await uploadRecording(user, recording);
  await signInOnPhone(page, user);
  await openTranscript(page, "Interview");
  await getButton(page, "Play").click();

  await expect(page.locator("video")).toBeVisible();
  await expect(page.getByTestId("video-caption")).toContainText(segments[0]!.text.slice(0, 10));
  await expect(page.getByTestId("video-caption")).toContainText(segments[1]!.text.slice(0, 10));
});

test("a tap near the end of the waveform scrolls to the last segment", async ({ page, user }) => {
  const { segments } = await uploadRecording(user, await createRecording(user, { turnCount: 6 }));
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await signInOnPhone(page, user);
  await openTranscript(page, "Interview");
  await page.getByRole("slider", { name: "Position" }).click({ position: { x: 270, y: 20 } });

  const lastRow = getSegmentRow(page, segments.at(-1)!.text);
  await expect(lastRow).toHaveAttribute("aria-selected", "true");
  await expect(lastRow).toBeInViewport();
});
