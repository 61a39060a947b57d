import { expect, test } from "./LiveScreen";

test("two voices get two labels, and a name given during the session is saved", async ({
  page,
  live,
}) => {
  const labels = page.getByTestId("speaker-label");
  await live.open();
  await live.start();
  await live.sayAndWaitForFinal(
    "Thank you for coming to the meeting today, we have a few questions for you.",
    "american",
  );
  await live.sayAndWaitForFinal(
    "I think the first floor needs more windows and better lights.",
    "deep",
  );
  await expect(labels).toContainText(["Speaker 1", "Speaker 2"]);

  await labels.first().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Doctor");
  await live.getButton("Save name").click();
  await expect(labels).toContainText(["Doctor", "Speaker 2"]);

  await live.stopAndSave();
  const { speakers } = await live.waitForSavedTranscript();
  expect(speakers.map((speaker) => speaker.label)).toEqual(["Doctor", "Speaker 2"]);
});

test("an attention word is highlighted and vibrates once", async ({ live, user }) => {
  const attention = { words: ["doctor"], alertOnSpeechResume: false };
  await user.api.http.PATCH("/preferences", { body: { attention } });
  await live.open();
  await live.start();
  await live.sayAndWaitForFinal("The doctor is ready to see you in the next room.");

  await expect(live.finals.getByTestId("attention-word")).toHaveText(/doctor/i);
  const { vibrations } = await live.getLog();
  expect(vibrations.filter((kind) => kind === "attention")).toHaveLength(1);
});

test("speech after ten quiet seconds vibrates when that option is on", async ({ live, user }) => {
  const attention = { words: [], alertOnSpeechResume: true };
  await user.api.http.PATCH("/preferences", { body: { attention } });
  await live.open();
  await live.start();
  await expect(live.status).toContainText(/00:1[1-9]/);
  await live.sayAndWaitForFinal("Good morning.");
  expect((await live.getLog()).vibrations).toContain("attention");
});

test("a name in the personal vocabulary is preferred in captions", async ({ live, user }) => {
  await user.api.http.PATCH("/preferences", { body: { vocabulary: ["Kaitlyn"] } });
  await live.open();
  await live.start();

  // The vocabulary makes a spelling likely, not certain, so the sentence may need repeating.
  await expect(async () => {
    await live.say("Please give the letter to Caitlin tomorrow.", "american");
    await expect(live.list).toContainText("Kaitlyn", { timeout: 4000 });
  }).toPass();
});

test.describe("a long-pressed caption", () => {
  test.use({ permissions: ["clipboard-write"] });

  test.beforeEach(async ({ live }) => {
    await live.open();
    await live.start();
    await live.sayAndWaitForFinal("Come back on Friday.");
    await live.longPress(live.finals);
  });

  test("is shown full-screen for the speaker, and can be copied", async ({ page, live }) => {
    await expect(page.getByRole("heading", { name: "Did you say this?" })).toBeVisible();
    await expect(page.getByTestId("large-text")).toContainText("Friday");
    await live.getButton("Copy").click();
    await expect(live.getButton("Copied")).toBeVisible();
    expect((await live.getLog()).copiedTexts).toEqual([await live.finals.textContent()]);
  });

  test("can be bookmarked in the saved transcript", async ({ page, live }) => {
    await live.getButton("Bookmark").click();
    await live.getButton("Close").click();
    await expect(page.getByRole("img", { name: "Bookmarked" })).toBeVisible();
    await live.stopAndSave();
    expect((await live.waitForSavedTranscript()).segments).toMatchObject([{ isBookmarked: true }]);
  });
});
