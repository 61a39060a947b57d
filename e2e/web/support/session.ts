import { expect, type Page } from "@playwright/test";

import { API_URL } from "../../support/environment";
import { submitSignInForm } from "../../support/phone";
import type { TestUser } from "../../support/users";

/** Opens `path` signed out, signs in, and waits until the pages have returned to it. */
export async function signInOnWeb(page: Page, user: TestUser, path = "/"): Promise<void> {
  await page.goto(API_URL + path);
  await submitSignInForm(page, user);
  await expect(page.getByRole("navigation", { name: "Main" })).toBeVisible();
}

export async function openPage(page: Page, name: string): Promise<void> {
  await page.getByRole("navigation", { name: "Main" }).getByRole("link", { name }).click();
}
