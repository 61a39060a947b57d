import { synthesizeSpeech } from "../../support/speech";
import { openPage } from "../support/session";
import { getText } from "./CaptionsPage";
import { expect, test } from "./fixtures";
import { BRITISH_VOICE_INDEX, DINNER, TRAIN } from "./sentences";
import { openSharedTab, playInTab, shareWithoutAudio } from "./sharedTab";

test("speech through the microphone becomes captions and is saved", async ({
  user,
  launchCaptions,
}) => {
  const speech = await synthesizeSpeech(user, `${TRAIN} ${DINNER}`, BRITISH_VOICE_INDEX);
  const captions = await launchCaptions({ microphoneWav: speech });
  await captions.open();
  await captions.page.getByLabel("Microphone to use").selectOption({ index: 1 });
  await captions.start();

  await expect(captions.partial).toBeVisible();
  await expect(captions.finals.last()).toContainText(/dinner/i);
  expect(await captions.countRecordedBlocks()).toBe(0);

  const transcript = await captions.stopAndSave();
  expect(transcript).toMatchObject({ source: "live", status: "ready", mediaPath: null });
  expect(getText(transcript)).toMatch(/morning.*dinner/i);
});

test("a shared tab and the microphone are captioned together", async ({ user, launchCaptions }) => {
  const microphoneSpeech = await synthesizeSpeech(user, TRAIN, BRITISH_VOICE_INDEX);
  const tabSpeech = await synthesizeSpeech(user, DINNER, BRITISH_VOICE_INDEX);
  const captions = await launchCaptions({ microphoneWav: microphoneSpeech });
  await captions.open();
  const tab = await openSharedTab(captions.page);
  await captions.chooseSource("Tab and microphone");
  await captions.start();

  await expect(captions.finals.first()).toContainText(/morning/i);
  await playInTab(tab, tabSpeech);
  await expect(captions.finals.last()).toContainText(/dinner/i);
});

test("a tab is captioned while it is in front, until it closes", async ({
  user,
  launchCaptions,
}) => {
  const speech = await synthesizeSpeech(user, DINNER, BRITISH_VOICE_INDEX);
  const captions = await launchCaptions({ permissions: [] });
  await captions.open();
  const tab = await openSharedTab(captions.page);
  await captions.chooseSource("Browser tab");
  await captions.start();

  await playInTab(tab, speech);
  await expect(captions.finals.first()).toContainText(/dinner/i);

  await tab.close();
  await expect(captions.page.getByText("The tab is no longer shared")).toBeVisible();
});

test("another tab can be shared after the first has closed", async ({ user, launchCaptions }) => {
  const speech = await synthesizeSpeech(user, DINNER, BRITISH_VOICE_INDEX);
  const captions = await launchCaptions();
  await captions.open();
  const firstTab = await openSharedTab(captions.page);
  await captions.chooseSource("Browser tab");
  await captions.start();
  await firstTab.close();
  await expect(captions.page.getByText(/^No sound/)).toBeVisible();

  const secondTab = await openSharedTab(captions.page);
  await captions.getButton("Share a tab").click();
  await expect(captions.page.getByText(/^Listening/)).toBeVisible();
  await playInTab(secondTab, speech);
  await expect(captions.finals.first()).toContainText(/dinner/i);
});

test("a tab shared without sound gives a message that says how to share it", async ({
  launchCaptions,
}) => {
  const captions = await launchCaptions();
  await captions.open();
  await openSharedTab(captions.page);
  await shareWithoutAudio(captions.page);
  await captions.chooseSource("Browser tab");
  await captions.getButton("Start").click();

  await expect(captions.page.getByRole("alert")).toContainText("turn on “Also share tab audio”");
});

test("a blocked microphone gives a message that says how to allow it", async ({
  launchCaptions,
}) => {
  const captions = await launchCaptions({ permissions: [] });
  await captions.open();
  await captions.getButton("Start").click();

  await expect(captions.page.getByRole("alert")).toContainText("The microphone is blocked");
});

test("a browser without tab audio says so", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  await captions.page.addInitScript(() => {
    navigator.mediaDevices.getSupportedConstraints = () => ({});
  });
  await captions.open();

  await expect(captions.page.getByRole("radio", { name: "Browser tab" })).toBeDisabled();
  await expect(captions.page.getByText("This browser can’t share a tab’s sound")).toBeVisible();
});

test("captions continue while the user is on another page", async ({ user, launchCaptions }) => {
  const speech = await synthesizeSpeech(user, `${TRAIN} ${DINNER}`, BRITISH_VOICE_INDEX);
  const captions = await launchCaptions({ microphoneWav: speech });
  await captions.open();
  await captions.start();

  await openPage(captions.page, "Settings");
  await expect.poll(async () => getText(await captions.fetchOnlyTranscript())).toMatch(/dinner/i);
  await openPage(captions.page, "Live captions");
  await expect(captions.list).toContainText(/morning.*dinner/i);
});
