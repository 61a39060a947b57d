import { openTab } from "../../support/phone";
import { expect, test } from "./LiveScreen";

const SENTENCE = "I think the first floor needs more windows and better lights.";

test("acceptance check 2: a denied microphone is explained and Start is disabled", async ({
  page,
  live,
}) => {
  await live.signIn();
  await live.setPermissionDenied(true);
  await live.navigateTo("Live captions");

  await expect(page.getByText("Sayline needs the microphone")).toBeVisible();
  await expect(live.getButton("Start")).toBeDisabled();
  await live.getButton("Open settings").click();
  expect((await live.getLog()).settingsOpenCount).toBe(1);
});

test("Start is enabled on returning from Settings with the microphone allowed", async ({
  live,
}) => {
  await live.signIn();
  await live.setPermissionDenied(true);
  await live.navigateTo("Live captions");
  await live.getButton("Open settings").click();

  await live.setPermissionDenied(false);
  await live.setInBackground(false);
  await live.getButton("Got it").click();
  await expect(live.getButton("Start")).toBeEnabled();
});

test("acceptance check 3: grey partial text turns final in the caption colour", async ({
  live,
}) => {
  await live.open();
  await live.start();

  await Promise.all([
    live.say(SENTENCE),
    expect(live.partial).toHaveCSS("color", "rgb(161, 161, 164)"),
  ]);

  await expect(live.finals).toContainText([/windows and better lights/i]);
  await expect(live.finals).toHaveCSS("color", "rgb(255, 255, 255)");
  await expect(live.partial).toBeHidden();
});

test("acceptance check 4: Stop with the default title puts a ready transcript in the Library", async ({
  page,
  live,
}) => {
  await live.open();
  await live.start();
  await live.say(SENTENCE);

  await live.getButton("Stop").click();
  const title = await page.getByRole("textbox", { name: "Title" }).inputValue();
  await live.getButton("Save").click();

  await expect(live.dialog).toBeHidden();
  await expect(page.getByText(/better lights/i)).toBeVisible();
  expect(title).toMatch(/^\d+ \w+ \d{4}, \d\d:\d\d$/);
  expect(await live.waitForSavedTranscript()).toMatchObject({
    title,
    source: "live",
    mediaPath: null,
  });
  await live.getButton("Back").click();
  await openTab(page, "Library");
  await expect(page.getByRole("button", { name: title }).last()).toContainText("Live");
});

test("acceptance check 11: Live captions use 40 pt yellow on black", async ({ page, live }) => {
  await live.signIn();
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Contrast" }).click();
  for (let size = 28; size < 40; size++) await live.getButton("Increase size").click();
  await openTab(page, "Home");
  await live.navigateTo("Live captions");
  await live.getButton("Got it").click();
  await live.start();
  await live.sayAndWaitForFinal("Good morning.");

  await expect(live.finals).toHaveCSS("font-size", "40px");
  await expect(live.finals).toHaveCSS("color", "rgb(255, 230, 0)");
  await expect(page.getByTestId("session-frame")).toHaveCSS("background-color", "rgb(0, 0, 0)");
});

test("the accuracy notice is shown only once", async ({ page, live }) => {
  await live.open();
  await page.reload();
  await live.navigateTo("Live captions");
  await live.start();
  await expect(live.dialog).toBeHidden();
});

test("Save audio is off again for the next session", async ({ page, live }) => {
  await live.open();
  await live.enableSaveAudio();
  await live.start();
  await live.getButton("Stop").click();
  await live.getButton("Discard").click();
  await live.getButton("Discard").click();
  await expect(page.getByRole("switch", { name: "Save audio" })).not.toBeChecked();
});

test("Discard deletes the transcript after a confirmation", async ({ page, live }) => {
  await live.open();
  await live.start();
  await live.getButton("Stop").click();
  await live.getButton("Discard").click();
  await expect(page.getByText("This can't be undone")).toBeVisible();
  await live.getButton("Discard").click();
  await expect.poll(() => live.listTranscripts()).toEqual([]);
});

test("Back during a session leads to saving it", async ({ live }) => {
  await live.open();
  await live.start();
  await live.getButton("Back").click();
  await live.getButton("Stop and save").click();
  await live.getButton("Save").click();
  expect(await live.waitForSavedTranscript()).toMatchObject({ source: "live" });
});

test("the screen stays awake only while captions run", async ({ live }) => {
  await live.open();
  await live.start();
  expect((await live.getLog()).keepAwakeLockCount).toBe(1);
  await live.getButton("Stop").click();
  await expect.poll(() => live.getLog()).toMatchObject({ keepAwakeLockCount: 0 });
});
