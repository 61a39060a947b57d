import { expect, type Locator, type Page } from "@playwright/test";

import { API_URL, PREVIEW_URL } from "./environment";
import type { TestUser } from "./users";

/** Opens the phone preview. `apiUrl` can name a proxy in front of the API. */
export async function openPhoneApp(page: Page, apiUrl = API_URL): Promise<void> {
  await page.goto(`${PREVIEW_URL}/?apiUrl=${encodeURIComponent(apiUrl)}`);
}

export async function submitSignInForm(
  page: Page,
  { email, password }: Pick<TestUser, "email" | "password">,
): Promise<void> {
  await page.getByRole("textbox", { name: "Email" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}

/** Opens the phone preview and signs in, ending on Home. */
export async function signInOnPhone(page: Page, user: TestUser, apiUrl = API_URL): Promise<void> {
  await openPhoneApp(page, apiUrl);
  await submitSignInForm(page, user);
  await expect(page.getByRole("button", { name: "Live captions" })).toBeVisible();
}

export async function openTab(page: Page, name: "Home" | "Library" | "Settings"): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  const box = (await target.boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, y, { steps: 10 });
  await page.mouse.up();
}
