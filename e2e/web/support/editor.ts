import { expect, type Locator, type Page } from "@playwright/test";

export function getSegmentFields(page: Page): Locator {
  return page.getByRole("list", { name: "Captions" }).getByRole("textbox");
}

/** Returns the text field of the segment that playback has highlighted. */
export function getCurrentField(page: Page): Locator {
  return page.locator("[data-segment-id][aria-current] textarea");
}

export function getPlayerPosition(page: Page): Promise<number> {
  return page.getByRole("slider", { name: "Position" }).inputValue().then(Number);
}

export async function saveEdits(page: Page): Promise<void> {
  await page.keyboard.press("ControlOrMeta+S");
  await expect(page.getByText("All changes saved")).toBeVisible();
}

/** Presses a letter with the editor's modifier for playback and segment actions. */
export function pressActionKey(page: Page, letter: string): Promise<void> {
  return page.keyboard.press(`${process.platform === "darwin" ? "Control" : "Alt"}+${letter}`);
}
