import { writeFile } from "node:fs/promises";

import type { Browser } from "@playwright/test";

import { WEB_CONTEXT } from "../../support/devices";
import { API_PORT } from "../../support/environment";
import { test as base } from "../../support/fixtures";
import { type StallingProxy, startStallingProxy } from "../../support/live/stallingProxy";
import { createSilence } from "../../support/recordings";
import { CaptionsPage } from "./CaptionsPage";

export { expect } from "@playwright/test";

export const SHARED_TAB_TITLE = "Shared lecture";

const WAV_HEADER_BYTES = 44;
const MICROPHONE_FILE_SECONDS = 180;

interface BrowserOptions {
  /** A 16 kHz WAV file that the fake microphone plays once, from Start. The default is a beep. */
  microphoneWav?: Buffer;
  /** False leaves the silence in `microphoneWav` as exact zeros. */
  hasRoomNoise?: boolean;
  permissions?: string[];
}

/** Adds quiet after the speech, and a noise floor: exact zeros would mean a dead microphone. */
export function addRoomNoise(wav: Buffer, totalSeconds = MICROPHONE_FILE_SECONDS): Buffer {
  const padded = createSilence("", totalSeconds).buffer;
  wav.copy(padded, WAV_HEADER_BYTES, WAV_HEADER_BYTES);
  for (let offset = WAV_HEADER_BYTES; offset < padded.length; offset += 2) {
    if (padded.readInt16LE(offset) === 0) padded.writeInt16LE((offset % 14) - 6, offset);
  }
  return padded;
}

/** Chromium takes its fake devices from the command line, so each test launches its own. */
export const test = base.extend<{
  launchCaptions(options?: BrowserOptions): Promise<CaptionsPage>;
  stallingProxy: StallingProxy & { origin: string };
}>({
  async launchCaptions({ playwright, launchOptions, user }, use, testInfo) {
    const browsers: Browser[] = [];
    await use(async ({ microphoneWav, hasRoomNoise = true, permissions = ["microphone"] } = {}) => {
      const args = [
        "--use-fake-device-for-media-stream",
        `--auto-select-tab-capture-source-by-title=${SHARED_TAB_TITLE}`,
      ];
      if (microphoneWav) {
        const wavPath = testInfo.outputPath("microphone.wav");
        await writeFile(wavPath, hasRoomNoise ? addRoomNoise(microphoneWav) : microphoneWav);
        args.push(`--use-file-for-fake-audio-capture=${wavPath}%noloop`);
      }
      // A muted browser shares silent tabs.
      const ignoreDefaultArgs = ["--mute-audio"];
      const browser = await playwright.chromium.launch({
        ...launchOptions,
        args,
        ignoreDefaultArgs,
      });
      browsers.push(browser);
      const context = await browser.newContext({ ...WEB_CONTEXT, permissions });
      return new CaptionsPage(await context.newPage(), user);
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async stallingProxy({}, use) {
    const stallingProxy = await startStallingProxy(API_PORT);
    await use({ ...stallingProxy, origin: `http://127.0.0.1:${stallingProxy.port}` });
    await stallingProxy.close();
  },
});
