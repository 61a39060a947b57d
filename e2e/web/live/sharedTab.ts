import type { Page } from "@playwright/test";

import { SHARED_TAB_TITLE } from "./fixtures";

/** Opens the tab that the browser selects when the page asks to share one. */
export async function openSharedTab(page: Page): Promise<Page> {
  const tab = await page.context().newPage();
  await tab.setContent(`<title>${SHARED_TAB_TITLE}</title><audio controls></audio>`);
  await page.bringToFront();
  return tab;
}

export async function playInTab(tab: Page, wav: Buffer): Promise<void> {
  await tab.bringToFront();
  await tab.locator("audio").evaluate((audio: HTMLAudioElement, base64) => {
    audio.src = `data:audio/wav;base64,${base64}`;
    return audio.play();
  }, wav.toString("base64"));
}

/** Makes the browser answer as it does when the user turns off "Also share tab audio". */
export async function shareWithoutAudio(page: Page): Promise<void> {
  await page.evaluate(() => {
    const getDisplayMedia = navigator.mediaDevices.getDisplayMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getDisplayMedia = (options) =>
      getDisplayMedia({ ...options, audio: false });
  });
}
