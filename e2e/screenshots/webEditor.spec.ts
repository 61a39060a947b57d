import { WEB_CONTEXT } from "../support/devices";
import { MEETING_LINES } from "../support/dialogues";
import { expect, test } from "../support/fixtures";
import { createRecording, INTERVIEW_TURNS, uploadRecording } from "../support/recordings";
import { saveScreenshot } from "../support/screenshots";
import { createTranscript } from "../support/transcripts";
import { getSegmentFields, pressActionKey } from "../web/support/editor";
import { replaceSegments } from "../web/support/recordings";
import { openPage, signInOnWeb } from "../web/support/session";
import { saveVariants } from "../web/support/variants";

test.use(WEB_CONTEXT);

test("editor with audio", async ({ page, user }) => {
  const recording = await createRecording(user, { turnCount: INTERVIEW_TURNS.length });
  const lines = INTERVIEW_TURNS.map((text, index): ["A" | "B", string] => [
    index % 2 ? "B" : "A",
    text,
  ]);
  const transcript = await replaceSegments(user, await uploadRecording(user, recording), lines);
  await signInOnWeb(page, user, `/library/${transcript.id}`);
  await getSegmentFields(page).nth(3).click();
  await pressActionKey(page, "b");
  await page
    .getByRole("button", { name: /^Go to/ })
    .nth(1)
    .click();
  await page.getByRole("heading", { name: "Interview" }).click();
  await saveVariants(page, "editor");

  await page
    .getByRole("button", { name: /^Actions for/ })
    .nth(2)
    .click();
  await saveScreenshot(page, "web/editor-segment-menu");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: "Find and replace" }).click();
  await page.keyboard.type("five");
  await page.getByLabel("Replace with").fill("eleven");
  await saveScreenshot(page, "web/editor-find");
  await page.getByRole("button", { name: "Replace all" }).click();
  await saveScreenshot(page, "web/editor-vocabulary-offer");
  await page.keyboard.press("Escape");

  await page.getByRole("button", { name: "Export" }).click();
  await saveScreenshot(page, "web/editor-export");
  await page.keyboard.press("Escape");
  await openPage(page, "Library");
  await saveScreenshot(page, "web/editor-leave");
  await page.keyboard.press("Escape");

  await replaceSegments(user, transcript, lines);
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("button", { name: "Keep mine" })).toBeVisible();
  await saveScreenshot(page, "web/editor-conflict");
});

test("editor with video", async ({ page, user }) => {
  const video = await createRecording(user, { name: "Interview.mp4" });
  await signInOnWeb(page, user, `/library/${(await uploadRecording(user, video)).id}`);
  await page
    .getByRole("button", { name: /^Go to/ })
    .nth(1)
    .click();
  await expect(page.locator("video")).toHaveJSProperty("seeking", false);
  await saveScreenshot(page, "web/editor-video");
});

test("editor with text only", async ({ page, user, context }) => {
  const { id } = await createTranscript(user, {
    title:
      "Appointment at the hearing clinic about the new earmoulds, the repair and the loop system at work",
    source: "conversation",
    lines: [
      "Good morning, what can I do for you?",
      ["ME", "The left one whistles whenever I chew."],
      "That usually means the mould no longer fits, so we will take a new impression today, send it away this afternoon, and write to you when it is back, which takes about three weeks.",
      ["ME", "Thank you."],
    ],
  });
  await signInOnWeb(page, user, `/library/${id}`);
  await expect(getSegmentFields(page)).toHaveCount(4);
  await saveScreenshot(page, "web/editor-long-text");

  await openPage(page, "Library");
  await context.setOffline(true);
  await page.goBack();
  await getSegmentFields(page).last().fill("Thank you very much.");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "web/editor-offline");
});

test("editor with a gap in the captions", async ({ page, user }) => {
  const { id } = await createTranscript(user, {
    title: "Train announcement",
    lines: [],
    durationMs: 20_000,
  });
  await signInOnWeb(page, user, `/library/${id}`);
  await expect(page.getByText("No captions from")).toBeVisible();
  await saveScreenshot(page, "web/editor-gap");
});

test("editor without captions", async ({ page, user }) => {
  const { id } = await createTranscript(user, { title: "Waiting room", lines: [] });
  await signInOnWeb(page, user, `/library/${id}`);
  await expect(page.getByText("No speech found")).toBeVisible();
  await saveScreenshot(page, "web/editor-no-speech");

  await user.api.http.DELETE("/transcripts/{id}", { params: { path: { id } } });
  await page.reload();
  await expect(page.getByText("not in your library")).toBeVisible();
  await saveScreenshot(page, "web/editor-not-found");
});

test("editor with the drafts of two closed tabs", async ({ page, context, user }) => {
  const { id } = await createTranscript(user, { title: "Meeting", lines: MEETING_LINES });
  await signInOnWeb(page, user, `/library/${id}`);
  await expect(getSegmentFields(page)).toHaveCount(MEETING_LINES.length);
  const tabs = [await context.newPage(), await context.newPage()];
  for (const [index, tab] of tabs.entries()) {
    await tab.goto(page.url());
    await getSegmentFields(tab).nth(index).pressSequentially("Good morning. ");
    await getSegmentFields(tab).nth(index).blur();
  }
  for (const tab of tabs) await tab.close();
  await page.reload();
  await expect(page.getByText("Another tab also left unsaved edits")).toBeVisible();
  await saveScreenshot(page, "web/editor-more-drafts");
});
