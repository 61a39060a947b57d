import type { Schemas } from "@sayline/core/api";

import { API_PORT } from "../../support/environment";
import { startStallingProxy } from "../../support/live/stallingProxy";
import { expect, test } from "./LiveScreen";
import { synthesizeVoice } from "./voices";

const OUTAGE_MS = 20_000;

const joinSegments = ({ segments }: Schemas["Transcript"]): string =>
  segments.map((segment) => segment.text).join(" ");

test("acceptance check 5: words spoken during a 20 s outage are inserted in order", async ({
  page,
  live,
}) => {
  const proxy = await startStallingProxy(API_PORT);
  try {
    await live.open("Live captions", `http://127.0.0.1:${proxy.port}`);
    await live.enableSaveAudio();
    await live.start();
    await live.sayAndWaitForFinal("We meet on Monday.");

    proxy.stall();
    const outage = page.waitForTimeout(OUTAGE_MS);
    await live.say("The doctor will call on Tuesday.");
    await expect(live.alerts).toContainText("Offline — captions paused");
    await live.say("Your train leaves on Thursday.");
    await outage;
    proxy.resume();
    await live.say("We come home on Sunday.");

    const listDays = (text: string) => text.match(/\w+day\b/g);
    const expectedDays = ["Monday", "Tuesday", "Thursday", "Sunday"];
    await expect
      .poll(async () => listDays((await live.readInScreenOrder()).join(" ")))
      .toEqual(expectedDays);
    await expect(live.alerts).toBeHidden();
    await live.stopAndSave();
    expect(listDays(joinSegments(await live.waitForSavedTranscript()))).toEqual(expectedDays);
  } finally {
    await proxy.close();
  }
});

test("a session recorded offline is captioned after the app restarts", async ({
  page,
  context,
  live,
  user,
}) => {
  const speech = await synthesizeVoice(user, "Please take one tablet with food.");
  await live.open();
  await live.enableSaveAudio();
  await context.setOffline(true);
  await live.getButton("Start").click();
  await expect(live.alerts).toContainText("Audio is still being saved");
  const { durationMs } = await live.playAudio(speech);
  await page.waitForTimeout(durationMs + 2000);

  await live.relaunchOnline();

  expect(joinSegments(await live.waitForSavedTranscript())).toMatch(/tablet with food/i);
});

test("Stop while offline keeps the title and finishes once online", async ({
  page,
  context,
  live,
}) => {
  await live.open();
  await live.start();
  await context.setOffline(true);
  await live.getButton("Stop").click();
  await page.getByRole("textbox", { name: "Title" }).fill("Pharmacy");
  await live.getButton("Save").click();
  await expect(page.getByText(/^Saved on this device/)).toBeVisible();

  await context.setOffline(false);
  expect(await live.waitForSavedTranscript()).toMatchObject({ title: "Pharmacy" });
});

test("Home lists a session stopped offline until the server has it", async ({
  page,
  context,
  live,
}) => {
  const banner = page.getByText("1 transcript saved on this device");
  await live.open();
  await live.start();
  await context.setOffline(true);
  await live.getButton("Stop").click();
  await live.getButton("Save").click();
  await live.getButton("Back").click();
  await expect(banner).toBeVisible();

  await context.setOffline(false);
  await expect(banner).toBeHidden();
});

test("a phone call warns with a vibration, and captions resume after it", async ({ live }) => {
  await live.open();
  await live.start();

  await live.setMicrophoneMode("stalled");
  await expect(live.alerts).toContainText("No microphone signal");
  expect((await live.getLog()).vibrations).toContain("warning");

  await live.setMicrophoneMode("normal");
  await expect(live.status).toContainText("Listening");
  await live.sayAndWaitForFinal("Good morning.");
});

test("time in the background is marked as a gap", async ({ page, live }) => {
  await live.open();
  await live.start();
  await live.setInBackground(true);
  await page.waitForTimeout(1500);
  await live.setInBackground(false);
  await expect(page.getByTestId("gap-marker")).toContainText(/No captions from \d\d:\d\d to/);
});
