import { writeFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { API_URL } from "../../support/environment";
import { synthesizeSpeech } from "../../support/speech";
import { CaptionsPage } from "./CaptionsPage";
import { DetachableBrowser } from "./DetachableBrowser";
import { addRoomNoise, expect, test as base } from "./fixtures";
import { BRITISH_VOICE_INDEX, TRAIN } from "./sentences";

const LOOP_SECONDS = 6;

declare global {
  interface Window {
    /** The final captions that the page added while it was hidden. */
    hiddenCaptions: string[];
  }
}

/** Adds a browser whose microphone repeats one sentence. */
const test = base.extend<{ detachableBrowser: DetachableBrowser }>({
  async detachableBrowser({ launchOptions, user }, use, testInfo) {
    const wavPath = testInfo.outputPath("microphone.wav");
    const speech = await synthesizeSpeech(user, TRAIN, BRITISH_VOICE_INDEX);
    await writeFile(wavPath, addRoomNoise(speech, LOOP_SECONDS));
    const browser = await DetachableBrowser.launch(
      launchOptions.executablePath!,
      testInfo.outputPath("profile"),
      [
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        `--use-file-for-fake-audio-capture=${wavPath}`,
      ],
    );
    await use(browser);
    await browser.close();
  },
});

function recordHiddenCaptions(page: Page): Promise<void> {
  return page.evaluate(() => {
    const seenCaptions = new Set<Element>();
    window.hiddenCaptions = [];
    new MutationObserver(() => {
      for (const caption of document.querySelectorAll("[data-caption]")) {
        if (document.hidden && !seenCaptions.has(caption))
          window.hiddenCaptions.push(caption.textContent);
        seenCaptions.add(caption);
      }
    }).observe(document.body, { childList: true, subtree: true });
  });
}

test("captions continue in a background tab, with no gap", async ({ detachableBrowser, user }) => {
  const before = new CaptionsPage(await detachableBrowser.attach("about:blank"), user);
  await before.open();
  await before.start();
  await recordHiddenCaptions(before.page);

  await detachableBrowser.hideTabs();
  const countSegments = async () => (await before.fetchOnlyTranscript()).segments.length;
  const visibleCount = await countSegments();
  await expect.poll(countSegments, { timeout: 90_000 }).toBeGreaterThanOrEqual(visibleCount + 4);

  const after = new CaptionsPage(await detachableBrowser.attach(API_URL), user);
  const hiddenCaptions = await after.page.evaluate(() => window.hiddenCaptions);
  expect(hiddenCaptions.join(" ")).toMatch(/morning.*morning/i);
  await after.page.bringToFront();
  expect(await after.stopAndSave()).toMatchObject({ uncoveredRanges: [] });
});
