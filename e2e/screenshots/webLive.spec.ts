import { ScriptedSocket } from "../support/live/scriptedSocket";
import { WEB_CONTEXT } from "../support/devices";
import { saveScreenshot } from "../support/screenshots";
import type { CaptionsPage } from "../web/live/CaptionsPage";
import { expect, test } from "../web/live/fixtures";
import { muteMicrophone, trackMicrophones } from "../web/live/microphoneFaults";
import { openSharedTab, shareWithoutAudio } from "../web/live/sharedTab";
import { saveVariants } from "../web/support/variants";

const NARROW_VIEWPORT = { width: 360, height: 800 };

async function startVisit(captions: CaptionsPage): Promise<ScriptedSocket> {
  const socket = await ScriptedSocket.attach(captions.page);
  await captions.open();
  await captions.enableSaveAudio();
  await captions.start();
  await captions.page.mouse.move(0, 0);
  return socket;
}

async function sendVisit(captions: CaptionsPage, socket: ScriptedSocket): Promise<void> {
  socket.sendFinal("The results came back this morning, and everything looks normal.");
  socket.sendFinal("That is a relief. Should I keep taking them?", "B");
  socket.sendFinal("Yes, one a day with food. If you feel dizzy, halve the dose and call us.");
  socket.sendPartial("We will check again in about six weeks and then");
  await expect(captions.partial).toBeVisible();
}

test("before a session", async ({ launchCaptions }) => {
  const captions = await launchCaptions({ permissions: [] });
  const { page } = captions;
  await captions.open();
  await saveVariants(page, "live-setup");

  await page.getByRole("switch", { name: "Save audio" }).click();
  await saveScreenshot(page, "web/live-consent");
  await captions.getButton("Don't record").click();
  await captions.getButton("Got it").click();

  await captions.getButton("Start").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "web/live-microphone-blocked");

  await openSharedTab(page);
  await shareWithoutAudio(page);
  await captions.chooseSource("Browser tab");
  await captions.getButton("Start").click();
  await expect(page.getByRole("alert")).toContainText("no sound");
  await saveScreenshot(page, "web/live-no-tab-audio");

  await page.addInitScript(() => Reflect.deleteProperty(window, "AudioWorkletNode"));
  await page.reload();
  await expect(page.getByText("can't capture sound")).toBeVisible();
  await saveScreenshot(page, "web/live-unsupported");
});

test("reading", async ({ user, launchCaptions }) => {
  const attention = { words: ["prescription"], alertOnSpeechResume: false };
  await user.api.http.PATCH("/preferences", { body: { attention } });
  const captions = await launchCaptions();
  const { page } = captions;
  const socket = await startVisit(captions);
  await saveScreenshot(page, "web/live-waiting");
  await sendVisit(captions, socket);
  await saveScreenshot(page, "web/live-captions");
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, "web/live-captions-360");
  await page.setViewportSize(WEB_CONTEXT.viewport);

  await captions.finals.last().click();
  await captions.getButton("Bookmark").click();
  await saveScreenshot(page, "web/live-confirm-caption");
  await captions.getButton("Name speaker").click();
  await page.keyboard.type("Doctor");
  await saveScreenshot(page, "web/live-name-speaker");
  await page.keyboard.press("Enter");

  await captions.getButton("Pause").click();
  socket.sendFinal("We will check again in about six weeks, and then decide.");
  await saveScreenshot(page, "web/live-paused");
  await captions.getButton("Resume").click();

  await page.emulateMedia({ reducedMotion: "reduce" });
  socket.sendFinal("Do I need a new prescription?", "B");
  await saveScreenshot(page, "web/live-attention");
  await expect(page.getByText("Someone said")).toBeHidden();

  await captions.getButton("Text").click();
  await page.getByRole("radio", { name: "Light", exact: true }).check();
  await saveScreenshot(page, "web/live-style-panel");
  await page.getByRole("radio", { name: "Contrast" }).check();
  await page.keyboard.press("Escape");

  await sendVisit(captions, socket);
  await sendVisit(captions, socket);
  await captions.getButton("Full screen").click();
  await expect(page.locator(":fullscreen")).toHaveCount(1);
  await captions.list.evaluate((list) => list.scrollTo(0, 0));
  await expect(captions.getButton("Jump to latest")).toBeVisible();
  await saveScreenshot(page, "web/live-full-screen-scrolled");
});

test("the floating window", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await startVisit(captions);
  await sendVisit(captions, socket);
  const opened = captions.page.context().waitForEvent("page");
  await captions.getButton("Float").click();
  const floatingPage = await opened;
  await floatingPage.setViewportSize({ width: 640, height: 300 });
  await saveScreenshot(floatingPage, "web/live-floating-window");
});

test("problems and saving", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const { page } = captions;
  const saveNotice = async (text: string, name: string) => {
    await expect(page.getByText(text).first()).toBeVisible();
    await expect(page.locator("[data-flash]")).toBeHidden();
    await saveScreenshot(page, `web/${name}`);
  };
  const socket = await startVisit(captions);
  await sendVisit(captions, socket);

  socket.isSavingAudio = false;
  await saveNotice("Storage is full", "live-storage-full");
  socket.isSavingAudio = true;
  socket.lagMs = 3000;
  await saveNotice("Captions are delayed", "live-delayed");
  socket.isResponding = false;
  await page.context().setOffline(true);
  await saveNotice("Offline — captions paused", "live-offline");

  await captions.getButton("Stop").click();
  await saveScreenshot(page, "web/live-title");
  await captions.getButton("Save").click();
  await expect(captions.getButton("Start")).toBeVisible();
  await saveScreenshot(page, "web/live-saved-offline");
});

test("a tab that is no longer shared", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await ScriptedSocket.attach(captions.page);
  await captions.open();
  const tab = await openSharedTab(captions.page);
  await captions.chooseSource("Browser tab");
  await captions.start();
  await sendVisit(captions, socket);
  await tab.close();
  await expect(captions.page.getByText(/^No sound/)).toBeVisible();
  await saveScreenshot(captions.page, "web/live-tab-ended");
});

test("a dead microphone beside a shared tab", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  const socket = await ScriptedSocket.attach(captions.page);
  await trackMicrophones(captions.page);
  await captions.open();
  await openSharedTab(captions.page);
  await captions.chooseSource("Tab and microphone");
  await captions.start();
  await sendVisit(captions, socket);
  await muteMicrophone(captions.page);
  await expect(captions.page.getByText("No microphone signal")).toBeVisible();
  await saveScreenshot(captions.page, "web/live-microphone-lost");
});
