import type { Page } from "@playwright/test";

import { WEB_CONTEXT } from "../../support/devices";
import { saveScreenshot } from "../../support/screenshots";

/** Saves screenshots of the page as it is, in dark mode, and 360 px wide. */
export async function saveVariants(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, `web/${name}`);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, `web/${name}-dark`);
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize({ width: 360, height: 800 });
  await saveScreenshot(page, `web/${name}-360`);
  await page.setViewportSize(WEB_CONTEXT.viewport);
}
