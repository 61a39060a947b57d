import { ScriptedSocket } from "../../support/live/scriptedSocket";
import { listTranscripts } from "../../support/recordings";
import { synthesizeSpeech } from "../../support/speech";
import { expectAccessible, expectNoOverflow } from "../support/audits";
import type { CaptionsPage } from "./CaptionsPage";
import { expect, test } from "./fixtures";

async function startScripted(captions: CaptionsPage): Promise<ScriptedSocket> {
  const socket = await ScriptedSocket.attach(captions.page);
  await captions.open();
  await captions.start();
  return socket;
}

test("the view stays put after scrolling up, until Jump to latest", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  for (let index = 0; index < 40; index++) socket.sendFinal(`Sentence ${index}.`);
  await expect(captions.getButton("Sentence 39.")).toBeInViewport();

  await captions.list.evaluate((list) => list.scrollTo(0, 300));
  await expect(captions.getButton("Jump to latest")).toBeVisible();
  socket.sendFinal("The newest sentence.");
  await expect(captions.finals).toHaveCount(41);
  expect(await captions.list.evaluate((list) => list.scrollTop)).toBe(300);

  await captions.getButton("Jump to latest").click();
  await expect(captions.finals.last()).toBeInViewport();
});

test("a long session follows the latest caption and can still reach the first", async ({
  launchCaptions,
}) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  for (let index = 0; index < 120; index++) {
    socket.sendFinal(`Sentence ${index}.`);
    if (index % 10 === 9) await expect(captions.getButton(`Sentence ${index}.`)).toBeInViewport();
  }

  await captions.getButton("Show earlier captions").click();
  await expect(captions.getButton("Sentence 20.")).toBeInViewport();
  await expect(captions.finals.first()).toHaveText("Sentence 0.");
});

test("Pause holds new captions back until Resume", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  await captions.getButton("Pause").click();
  socket.sendFinal("Held back.");
  await expect(captions.page.getByText("1 new caption waiting")).toBeVisible();
  await expect(captions.finals).toHaveCount(0);

  await captions.getButton("Resume").click();
  await expect(captions.finals).toHaveText(["Held back."]);
});

test("the caption style changes without stopping", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  await captions.getButton("Text").click();
  await captions.page.getByRole("radio", { name: "Contrast" }).check();
  socket.sendFinal("Yellow on black.");

  await expect(captions.finals).toHaveCSS("color", "rgb(255, 230, 0)");
});

test("a listed word is highlighted and flashes the page", async ({ user, launchCaptions }) => {
  const attention = { words: ["tablets"], alertOnSpeechResume: false };
  await user.api.http.PATCH("/preferences", { body: { attention } });
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  socket.sendFinal("Keep taking the tablets.");

  await expect(captions.page.locator("[data-flash=attention]")).toBeVisible();
  await expect(captions.list.locator("mark")).toHaveText("tablets");
});

test("a screen reader gets finals and no partials", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  socket.sendPartial("Good");
  socket.sendFinal("Good morning.");
  socket.sendPartial("How are");

  await expect(captions.partial).toHaveText("How are");
  await expect(captions.page.getByRole("log")).toHaveText("Speaker 1: Good morning.");
});

test("the floating window shows new captions", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  await captions.getButton("Float").click();
  await expect(captions.getButton("Float")).toHaveAttribute("aria-pressed", "true");
  socket.sendFinal("Over the call.");

  const readFloatingText = () =>
    captions.page.evaluate<string>("documentPictureInPicture.window.document.body.innerText");
  await expect.poll(readFloatingText).toContain("Over the call.");
});

test("a browser without a floating window says so", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  await captions.page.addInitScript(() => {
    Object.defineProperty(window, "documentPictureInPicture", { value: undefined });
  });
  await startScripted(captions);
  await captions.getButton("Float").click();

  await expect(captions.page.getByText("This browser can't float captions")).toBeVisible();
});

test("the title prompt works in full screen", async ({ user, launchCaptions }) => {
  const captions = await launchCaptions();
  await startScripted(captions);
  await captions.getButton("Full screen").click();
  await expect(captions.page.locator(":fullscreen")).toHaveCount(1);

  await captions.getButton("Stop").click();
  await captions.getButton("Discard").click();
  await captions.page
    .getByRole("dialog", { name: "Discard" })
    .getByText("Discard", { exact: true })
    .click();

  await expect(captions.getButton("Start")).toBeVisible();
  await expect.poll(() => listTranscripts(user)).toEqual([]);
});

test("the running page is accessible from 360 to 1920 px", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startScripted(captions);
  socket.sendFinal("Good morning.");
  socket.sendFinal("x".repeat(200), "B");
  socket.sendPartial("And then");
  await captions.getButton("Text").click();
  await expectAccessible(captions.page);
  await expectNoOverflow(captions.page);

  await captions.finals.last().click();
  await expectAccessible(captions.page);
  await expectNoOverflow(captions.page);
});

test("a caption is copied, bookmarked and its speaker named by keyboard alone", async ({
  user,
  launchCaptions,
}) => {
  const speech = await synthesizeSpeech(user, "We will have dinner.");
  const permissions = ["microphone", "clipboard-read", "clipboard-write"];
  const captions = await launchCaptions({ microphoneWav: speech, permissions });
  const { page } = captions;
  const pressKeys = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await captions.open();
  await captions.getButton("Start").press("Enter");
  await expect(captions.finals).toContainText(/dinner/i);

  await pressKeys("Tab", "ArrowUp", "Enter");
  await expect(page.getByRole("dialog", { name: "Did you say this?" })).toContainText(/dinner/i);
  await pressKeys("Enter");
  await expect(captions.getButton("Copied")).toBeFocused();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/dinner/i);

  await pressKeys("Tab", "Enter", "Tab", "Enter");
  await page.keyboard.type("Doctor");
  await pressKeys("Enter");
  await expect(captions.list).toContainText("Doctor");

  await pressKeys("Tab", "Tab", "Tab", "Enter");
  await page.keyboard.type("Check-up");
  await pressKeys("Enter");
  await page.waitForURL(/\/library\/.+/);
  expect(await captions.fetchOnlyTranscript()).toMatchObject({
    title: "Check-up",
    segments: [{ isBookmarked: true }],
    speakers: [{ label: "Doctor" }],
  });
});
