import { getData } from "@sayline/core/api";

import { expect, test } from "./LiveScreen";
import { getReplyStatus, getTextBox, speakReply } from "./replies";

/** What a 375 by 667 phone has left above its keyboard. */
const KEYBOARD_OPEN_VIEWPORT = { width: 375, height: 387 };

test.beforeEach(({ live }) => live.open("Conversation"));

test("acceptance check 10: a reply is spoken, added as Me and not captioned", async ({
  page,
  live,
}) => {
  await live.start();
  await speakReply(page, "Thank you");
  await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
  expect((await live.getLog()).playbacks).toMatchObject([{ wasMicrophoneOpen: false }]);
  await expect(page.getByTestId("typed-line")).toHaveText("Thank you");

  await live.sayAndWaitForFinal("Have a good evening.");
  await live.stopAndSave();
  expect(await live.waitForSavedTranscript()).toMatchObject({
    source: "conversation",
    speakers: expect.arrayContaining([expect.objectContaining({ key: "ME", label: "Me" })]),
    segments: [
      { speakerKey: "ME", origin: "typed", text: "Thank you" },
      { origin: "speech", text: expect.not.stringMatching(/thank/i) },
    ],
  });
});

test("with Save audio on, the recording has a player and counts against the quota", async ({
  page,
  live,
  user,
}) => {
  await live.enableSaveAudio();
  await live.start();
  await speakReply(page, "Thank you");
  await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
  await live.stopAndSave();

  await expect(live.getButton("Play")).toBeVisible();
  expect(await live.waitForSavedTranscript()).toMatchObject({
    mediaPath: expect.any(String),
    uncoveredRanges: [],
  });
  expect((await getData(user.api.http.GET("/account"))).storageUsedBytes).toBeGreaterThan(0);
});

test("Speak is disabled for empty text and beyond 500 characters", async ({ page, live }) => {
  await getTextBox(page).fill("  ");
  await expect(live.getButton("Speak")).toBeDisabled();
  await getTextBox(page).fill("é".repeat(500));
  await expect(live.getButton("Speak")).toBeEnabled();
  await getTextBox(page).fill("é".repeat(501));
  await expect(live.getButton("Speak")).toBeDisabled();
});

test("a reply can be stopped and repeated without a second line", async ({ page, live }) => {
  await speakReply(
    page,
    "I would like a large coffee with milk, and a piece of the apple cake, please.",
  );
  await expect(getReplyStatus(page)).toContainText("Speaking your reply");
  await live.getButton("Stop voice").click();
  await live.getButton("Repeat").click();
  await expect.poll(async () => (await live.getLog()).playbacks).toHaveLength(2);
  await expect(page.getByTestId("typed-line")).toHaveCount(1);
});

test("a finished reply says to check the volume", async ({ page }) => {
  await speakReply(page, "Yes");
  await expect(getReplyStatus(page)).toContainText("Check that the volume is up.");
});

test("replies made offline are saved in order after the app is killed", async ({
  page,
  context,
  live,
}) => {
  await context.setOffline(true);
  for (const text of ["Where is the lift?", "I need the third floor."]) {
    await speakReply(page, text);
    await live.getButton("Close").click();
  }
  await live.relaunchOnline();

  expect((await live.waitForSavedTranscript()).segments).toMatchObject([
    { speakerKey: "ME", text: "Where is the lift?" },
    { speakerKey: "ME", text: "I need the third floor." },
  ]);
});

test("a reply that cannot be spoken is shown in large type", async ({ page, live }) => {
  await speakReply(page, "👍👍");
  await expect(page.getByTestId("large-text")).toHaveText("👍👍");
  await live.getButton("Close").click();
  await expect(page.getByTestId("typed-line")).toHaveText("👍👍");
});

test("a new quick phrase plays offline", async ({ page, context, live }) => {
  const phrase = "I am deaf";
  const synthesis = page.waitForEvent(
    "requestfinished",
    (request) => !!request.postData()?.includes(`"text":"${phrase}"`),
  );
  await live.getButton("Edit quick phrases").click();
  await page.getByRole("textbox", { name: "New phrase" }).fill(phrase);
  await live.getButton("Add phrase").click();
  await live.getButton("Close").click();
  await synthesis;

  await context.setOffline(true);
  await live.getButton(phrase).click();
  await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
});

test("the phone's own voice speaks when it is chosen", async ({ page, live }) => {
  await live.getButton("Voice").click();
  await page.getByRole("radio", { name: "Preview voice" }).click();
  await live.getButton("Close").click();
  await speakReply(page, "See you soon");
  await expect.poll(async () => (await live.getLog()).deviceUtterances).toEqual(["See you soon"]);
});

test("flipped, the reply faces the other person and the captions stay upright", async ({
  page,
  live,
}) => {
  await live.start();
  await live.getButton("Flip").click();
  await speakReply(page, "Yes");
  await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
  await live.sayAndWaitForFinal("Have a good evening.");

  const rotatedView = page.getByTestId("rotating-view");
  await expect(rotatedView).toHaveCSS("transform", "matrix(-1, 0, 0, -1, 0, 0)");
  await expect(rotatedView.getByTestId("large-text")).toHaveText("Yes");
  await expect(rotatedView.getByTestId("caption-list")).toHaveCount(0);
  await expect(live.finals).toBeInViewport({ ratio: 0.95 });
});

test("the latest caption and Speak stay in view in the space a keyboard leaves", async ({
  page,
  live,
}) => {
  await live.start();
  await live.sayAndWaitForFinal("What would you like to drink this morning?");
  await getTextBox(page).fill("Tea, please");
  await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);

  await expect(live.getButton("Flip")).toBeHidden();
  await expect(getTextBox(page)).toBeFocused();
  await expect(live.finals).toBeInViewport({ ratio: 0.95 });
  await expect(live.getButton("Speak")).toBeInViewport({ ratio: 1 });
});

test("an unsent reply is still there after leaving the screen", async ({ page, live }) => {
  await getTextBox(page).fill("Half a thought");
  await live.getButton("Back").click();
  await live.navigateTo("Conversation");
  await expect(getTextBox(page)).toHaveValue("Half a thought");
});
