import type { Locator, Page } from "@playwright/test";

export function getTextBox(page: Page): Locator {
  return page.getByRole("textbox", { name: "Your reply" });
}

export function getReplyStatus(page: Page): Locator {
  return page.getByTestId("reply-status");
}

export async function speakReply(page: Page, text: string): Promise<void> {
  await getTextBox(page).fill(text);
  await page.getByRole("button", { name: "Speak", exact: true }).click();
}
