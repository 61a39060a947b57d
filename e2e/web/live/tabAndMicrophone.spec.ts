import { createSilence } from "../../support/recordings";
import { synthesizeSpeech } from "../../support/speech";
import type { CaptionsPage } from "./CaptionsPage";
import { expect, test } from "./fixtures";
import {
  countOpenTracks,
  muteMicrophone,
  trackMicrophones,
  unmuteNewTracks,
} from "./microphoneFaults";
import { BRITISH_VOICE_INDEX, DINNER, TRAIN } from "./sentences";
import { openSharedTab, playInTab } from "./sharedTab";

const SILENCE = createSilence("", 60).buffer;

const getWarning = ({ page }: CaptionsPage) => page.getByText("No microphone signal");

/** Starts captions of a tab and the microphone, and returns the tab. */
async function startWithTab(captions: CaptionsPage) {
  await trackMicrophones(captions.page);
  await captions.open();
  const tab = await openSharedTab(captions.page);
  await captions.chooseSource("Tab and microphone");
  await captions.start();
  return tab;
}

test("a microphone that delivers zeros raises a warning while the tab is still captioned", async ({
  user,
  launchCaptions,
}) => {
  const speech = await synthesizeSpeech(user, `${TRAIN} ${DINNER}`, BRITISH_VOICE_INDEX);
  const captions = await launchCaptions({ microphoneWav: SILENCE, hasRoomNoise: false });
  const tab = await startWithTab(captions);
  await expect(getWarning(captions)).toBeVisible();

  await playInTab(tab, speech);
  await expect(captions.list).toContainText(/morning.*dinner/i);
  await expect(getWarning(captions)).toBeVisible();
});

test("a quiet room and a silent tab raise no warning", async ({ launchCaptions }) => {
  const captions = await launchCaptions({ microphoneWav: SILENCE });
  await startWithTab(captions);

  await expect(captions.page.getByText(/^Listening · 00:[1-5]\d/)).toBeVisible();
  await expect(getWarning(captions)).toBeHidden();
  expect(await captions.page.evaluate(() => window.microphoneFaults.tracks.length)).toBe(1);
});

test("a microphone that delivers zeros is reopened until it works", async ({ launchCaptions }) => {
  const captions = await launchCaptions({ microphoneWav: SILENCE });
  await startWithTab(captions);
  await muteMicrophone(captions.page);
  await expect(getWarning(captions)).toBeVisible();

  await unmuteNewTracks(captions.page);
  await expect(getWarning(captions)).toBeHidden();
  expect(await countOpenTracks(captions.page)).toBe(1);
});

test("Stop releases a microphone that was reopened", async ({ launchCaptions }) => {
  const captions = await launchCaptions({ microphoneWav: SILENCE, hasRoomNoise: false });
  await startWithTab(captions);
  await expect(getWarning(captions)).toBeVisible();

  await captions.stopAndSave();
  expect(await countOpenTracks(captions.page)).toBe(0);
});
