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
    const textStyles = [
      ...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span, input, textarea"),
    ]
      .filter(
        (element) => !element.closest("[role=tab], [data-testid=caption-preview], [data-scaled]"),
      )
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of textStyles) {
      if (fontFamily.includes("FontAwesome")) continue;
      element.dataset.scaled = "";
      element.style.fontSize = `calc(${fontSize} * 2)`;
      if (lineHeight !== "normal") element.style.lineHeight = `calc(${lineHeight} * 2)`;
    }
  });
}
