import type { Locator, Page } from "@playwright/test";

import type { TestFile } from "./recordings";

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

export function getSegmentRow(page: Page, text: string): Locator {
  return page.getByTestId("segment").filter({ hasText: text });
}

/** Opens a transcript from the recent list on Home. */
export async function openTranscript(page: Page, title: string): Promise<void> {
  await page.getByRole("button", { name: title }).click();
}

/** Opens the text field of the line that starts at `time`, given as mm:ss. */
export async function openLineField(page: Page, time: string): Promise<Locator> {
  await page.getByLabel(`Edit line at ${time}`).click();
  return page.getByRole("textbox", { name: `Text at ${time}` });
}

export async function editLine(page: Page, time: string, text: string): Promise<void> {
  await (await openLineField(page, time)).fill(text);
  await getButton(page, "Done").click();
}

export async function openMenuItem(page: Page, name: RegExp): Promise<void> {
  await getButton(page, "More").click();
  await getButton(page, name).click();
}

export async function renameSpeaker(page: Page, label: string, newLabel: string): Promise<void> {
  await openMenuItem(page, /^Speakers/);
  await page.getByRole("dialog").getByRole("button", { name: label }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(newLabel);
  await getButton(page, "Rename").click();
}

/** Chooses `file` on the Upload file screen. */
export async function chooseFile(page: Page, file: TestFile): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await getButton(page, /^Choose (a|another) file$/).click();
  await (await chooser).setFiles(file);
}

/** Goes from Home to the Upload file screen, and starts uploading `file`. */
export async function startUpload(page: Page, file: TestFile): Promise<void> {
  await getButton(page, "Upload file").click();
  await chooseFile(page, file);
  await getButton(page, "Upload").click();
}

/** Fails every upload chunk after the first. Returns a function that lets them through again. */
export async function dropLaterChunks(page: Page): Promise<() => Promise<void>> {
  await page.route("**/uploads/*", (route) =>
    route.request().headers()["content-range"]?.startsWith("bytes 0-")
      ? route.continue()
      : route.abort(),
  );
  return () => page.unroute("**/uploads/*");
}
