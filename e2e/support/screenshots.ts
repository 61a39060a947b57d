import path from "node:path";

import type { Page } from "@playwright/test";

import { PHONE_CONTEXT } from "./devices";
import { REPOSITORY_DIRECTORY } from "./environment";

const ANIMATION_TIMEOUT_MS = 400;

export const PHONE_SCREENSHOT_CONTEXT = { ...PHONE_CONTEXT, deviceScaleFactor: 1.5 };

/** Writes screenshots/`name`.png; `name` starts with "phone/" or "web/". */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: path.join(REPOSITORY_DIRECTORY, "screenshots", `${name}.png`) });
}

/** Doubles the text now on the page, as the phone's text size setting does. Icons do not scale. */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(() => {
    const elements = document.querySelectorAll<HTMLElement>(
      "[dir=auto]:not([data-scaled]), input:not([data-scaled]), textarea:not([data-scaled])",
    );
    for (const element of elements) {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (fontFamily.includes("FontAwesome") || element.closest("[role=tab]")) continue;
      element.dataset.scaled = "";
      element.style.fontSize = `calc(${fontSize} * 2)`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });
}
