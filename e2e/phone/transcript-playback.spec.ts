import type { Page } from "@playwright/test";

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
  await expect(page.locator("[data-testid=segment][aria-selected=true]")).toHaveText(
    await getSegmentRow(page, segment.text).textContent().then(String),
  );
});

test("the captions over a video follow its playback", async ({ page, user }) => {
  const recording = await createRecording(user, { name: "Interview.mp4", turnCount: 2 });
  await uploadRecording(user, recording);
  await signInOnPhone(page, user);
  await openTranscript(page, "Interview");
  await getButton(page, "Play").click();

  await expect(page.locator("video")).toBeVisible();
  await expect(page.getByTestId("video-caption")).toContainText("working together");
  await expect(page.getByTestId("video-caption")).toContainText("accident");
});
