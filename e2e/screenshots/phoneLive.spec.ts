import type { Page } from "@playwright/test";
import { getData } from "@sayline/core/api";

import { expect, test as base } from "../phone/live/LiveScreen";
import { getReplyStatus, getTextBox, speakReply } from "../phone/live/replies";
import { ScriptedSocket } from "../support/live/scriptedSocket";
import { LANDSCAPE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../support/devices";
import { doubleTextSize, PHONE_SCREENSHOT_CONTEXT, saveScreenshot } from "../support/screenshots";
import { synthesizeSpeech } from "../support/speech";

const test = base.extend<{ socket: ScriptedSocket; save: (name: string) => Promise<void> }>({
  socket: [async ({ page }, use) => use(await ScriptedSocket.attach(page)), { auto: true }],
  save: ({ page }, use) => use((name) => saveScreenshot(page, `phone/${name}`)),
});

const KEYBOARD_OPEN_VIEWPORT = { width: 390, height: 460 };

test.use(PHONE_SCREENSHOT_CONTEXT);

function sendAppointment(socket: ScriptedSocket): void {
  socket.sendFinal("Come in and take a seat. How have you been since last time?", "A");
  socket.sendFinal("Much better, thank you. I am sleeping through the night again.", "B");
  socket.sendFinal("The results came back this morning, and everything looks normal.", "A");
  socket.sendFinal("That is a relief. Should I keep taking the tablets?", "B");
  socket.sendFinal("Yes, one a day with food.", "A");
  socket.sendPartial("We will check again in about six weeks and then");
}

/** Captions have a size setting of their own and do not follow the system's. */
async function doubleInterfaceTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[dir=auto]")) {
      if (getComputedStyle(element).fontFamily.includes("atkinson")) element.dataset.scaled = "";
    }
  });
  await doubleTextSize(page);
}

test("before a live session", async ({ page, live, save }) => {
  await live.signIn();
  await live.setPermissionDenied(true);
  await live.navigateTo("Live captions");
  await save("live-microphone-denied");
  await live.setPermissionDenied(false);
  await live.setInBackground(false);
  await save("live-accuracy-notice");
  await live.getButton("Got it").click();
  await save("live-idle");
  await page.getByRole("switch", { name: "Save audio" }).click();
  await save("live-consent");
  await live.getButton("They agree").click();
  await live.start();
  await save("live-waiting");
});

test("reading live captions", async ({ page, live, socket, save, user }) => {
  const attention = { words: ["Sam"], alertOnSpeechResume: false };
  await user.api.http.PATCH("/preferences", { body: { attention } });
  await live.open();
  await live.start();
  sendAppointment(socket);
  await live.playAudio(await synthesizeSpeech(user, "We will check again in about six weeks."));
  await page.waitForTimeout(600);
  await save("live-captions");

  await live.longPress(live.finals.filter({ hasText: "one a day" }));
  await live.getButton("Bookmark").click();
  await save("live-confirm-caption");
  await live.getButton("Close").click();
  await page.getByTestId("speaker-label").filter({ hasText: "Speaker 1" }).last().click();
  await page.getByRole("textbox", { name: "Name" }).fill("Doctor");
  await save("live-name-speaker");
  await live.getButton("Save name").click();
  socket.sendFinal("Any questions, Sam?", "A");
  await save("live-attention");
  await expect(live.alerts).toBeHidden();

  await live.getButton("Pause").click();
  socket.sendFinal("Not today, thank you.", "B");
  await save("live-paused");
  await live.getButton("Resume").click();
  await page.waitForTimeout(600);
  await live.list.hover();
  await page.mouse.wheel(0, -300);
  await save("live-scrolled-back");
  await live.getButton("Jump to latest").click();
  await live.getButton("Text").click();
  await save("live-text-style");
  await live.getButton("Close").click();
  await live.getButton("Back").click();
  await save("live-leave");
  await live.getButton("Stop and save").click();
  await save("live-title");
  await live.getButton("Discard").click();
  await save("live-discard");
});

test("live caption warnings", async ({ live, socket, save }) => {
  await live.open();
  await live.enableSaveAudio();
  await live.start();
  sendAppointment(socket);

  socket.lagMs = 3000;
  await expect(live.status).toContainText("Delayed");
  await save("live-delayed");
  socket.lagMs = 0;
  socket.sendFinal("We will check again in six weeks.", "A");
  socket.send({ type: "unclear" });
  await live.setMicrophoneMode("zeros");
  await expect(live.alerts).toContainText("No microphone signal");
  await save("live-no-microphone-signal");
  await live.setMicrophoneMode("noise");
  await expect(live.alerts).toContainText("Noisy");
  await save("live-noisy");
  await live.setMicrophoneMode("normal");
  socket.isSavingAudio = false;
  await expect(live.alerts).toContainText("Storage is full");
  await save("live-storage-full");
  await live.getButton("Dismiss").click();
  socket.isResponding = false;
  await expect(live.signal).toContainText("Weak");
  await save("live-weak");
});

test("live captions offline, in high contrast", async ({ context, live, socket, save, user }) => {
  const { display } = await getData(user.api.http.GET("/preferences"));
  const contrast = {
    backgroundTheme: "contrast",
    textColor: "#ffe600",
    backgroundColor: "#000000",
  } as const;
  await user.api.http.PATCH("/preferences", {
    body: { display: { ...display, ...contrast, fontSizePt: 40 } },
  });
  await live.open();
  await live.enableSaveAudio();
  await live.start();
  socket.sendFinal("Yes, one a day with food.");
  socket.sendFinal("We will check again in about six weeks.");
  await expect(live.finals).toHaveCount(2);
  socket.isResponding = false;
  await context.setOffline(true);
  await expect(live.signal).toContainText("Offline");
  await save("live-offline");
  await live.stopAndSave();
  await save("live-saved-offline");
});

test("live captions that cannot start", async ({ context, live, socket, save }) => {
  await live.open();
  await live.setMicrophoneMode("unavailable");
  await live.getButton("Start").click();
  await expect(live.alerts).toContainText("could not start");
  await save("live-start-failed");

  await live.setMicrophoneMode("normal");
  await live.enableSaveAudio();
  socket.isResponding = false;
  await context.setOffline(true);
  await live.getButton("Start").click();
  await expect(live.status).toContainText(/Recording · 00:0[2-9]/);
  await save("live-start-offline");
});

test("missed words being filled in", async ({ page, context, live, socket, save }) => {
  await live.open();
  await live.enableSaveAudio();
  await live.start();
  socket.sendFinal("The results came back this morning, and everything looks normal.", "A");
  socket.sendFinal("That is a relief. Should I keep taking the tablets?", "B");
  await expect(live.finals).toHaveCount(2);
  socket.isResponding = false;
  await context.setOffline(true);
  await expect(live.status).toContainText(/00:0[7-9]/);

  await page.route(/\/backfill/, () => undefined);
  socket.isResponding = true;
  await context.setOffline(false);
  await expect(page.getByTestId("gap-marker")).toContainText("Filling in");
  await page.waitForTimeout(1000);
  socket.sendFinal("We will check again in about six weeks.", "A");
  await save("live-filling-in");
});

test("live captions on other screens", async ({ page, live, socket, save }) => {
  await live.open();
  await live.start();
  sendAppointment(socket);
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await save("live-landscape");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await live.getButton("Text").click();
  await page.getByRole("radio", { name: "Light" }).click();
  await live.getButton("Close").click();
  await save("live-320-light");
  await page.setViewportSize(PHONE_SCREENSHOT_CONTEXT.viewport);
  await doubleInterfaceTextSize(page);
  await save("live-large-text");
});

test("a conversation", async ({ page, live, socket, save }) => {
  const textBox = getTextBox(page);
  const replyStatus = getReplyStatus(page);
  await live.open("Conversation");
  await save("conversation-idle");
  await live.start();
  socket.sendFinal("Hello, what can I get for you today?");
  await textBox.fill("A flat white with oat milk, please.");
  await live.getButton("Speak").click();
  await expect(replyStatus).toContainText("Speaking");
  await save("conversation-speaking");
  await expect(replyStatus).toContainText("was spoken");
  socket.sendFinal("Of course. Is that to have here or to take away?");
  await textBox.fill("To take away, thanks.");
  await save("conversation");
  await live.getButton("Flip").click();
  await save("conversation-flipped");
  await live.getButton("Flip back").click();
  await live.getButton("Show in large type").click();
  await save("conversation-large-type");
  await live.getButton("Close").click();
  await live.getButton("Voice").click();
  await save("conversation-voices");
  await live.getButton("Close").click();
  await live.getButton("Edit quick phrases").click();
  await save("conversation-quick-phrases");
  await live.getButton("Close").click();

  await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await save("conversation-above-keyboard");
  await page.setViewportSize(PHONE_SCREENSHOT_CONTEXT.viewport);
  await live.getButton("Flip").click();
  await page.setViewportSize(KEYBOARD_OPEN_VIEWPORT);
  await save("conversation-flipped-above-keyboard");
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await live.getButton("Flip back").click();
  await save("conversation-landscape");
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await save("conversation-320");
  await page.setViewportSize(PHONE_SCREENSHOT_CONTEXT.viewport);
  await page.emulateMedia({ colorScheme: "dark" });
  await save("conversation-dark");
  await page.emulateMedia({ colorScheme: "light" });
  await doubleInterfaceTextSize(page);
  await save("conversation-large-text");
});

test("conversation failures", async ({ page, context, live, socket, save }) => {
  await live.signIn();
  await live.setPermissionDenied(true);
  await live.navigateTo("Conversation");
  await save("conversation-microphone-denied");
  await live.setPermissionDenied(false);
  await live.setInBackground(false);
  await live.getButton("Got it").click();
  await live.start();
  socket.sendFinal("Where would you like to go?");
  await expect(live.finals).toBeVisible();
  socket.isResponding = false;
  await context.setOffline(true);
  await speakReply(page, "To the main station, please.");
  await expect(page.getByTestId("large-text")).toBeVisible();
  await save("conversation-speech-failed");
  await live.getButton("Close").click();
  await save("conversation-offline");
});

test("a conversation with the microphone denied", async ({ page, live, save }) => {
  await live.signIn();
  await live.setPermissionDenied(true);
  await live.navigateTo("Conversation");
  await speakReply(page, "I am deaf. Could you write that down?");
  await expect(getReplyStatus(page)).toContainText("was spoken");
  await save("conversation-without-microphone");
});

test("a reply that is stopped or slow", async ({ page, live, socket, save }) => {
  await live.open("Conversation");
  await live.start();
  socket.sendFinal("Which day suits you best?");
  await speakReply(page, "Thursday afternoon would be best for me, if the doctor is free then.");
  await expect(getReplyStatus(page)).toContainText("Speaking");
  await live.getButton("Stop voice").click();
  await save("conversation-stopped");

  await page.route("**/tts", () => undefined);
  await speakReply(page, "Or Friday morning.");
  await save("conversation-preparing");
  await expect(page.getByTestId("large-text")).toBeVisible();
  await save("conversation-speech-timeout");
});
