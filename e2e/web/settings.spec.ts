import { getData } from "@sayline/core/api";

import { expect, test } from "./support/fixtures";
import { signInOnWeb } from "./support/session";

test.beforeEach(({ page, user }) => signInOnWeb(page, user, "/settings"));

test("the preview shows size 40 in the high-contrast theme after a reload", async ({ page }) => {
  await page.getByRole("radio", { name: "Contrast" }).check();
  await page.getByRole("slider", { name: "Size" }).fill("40");
  await page.reload();

  const preview = page.getByRole("figure", { name: "Preview" });
  await expect(preview).toHaveCSS("font-size", "40px");
  await expect(preview).toHaveCSS("color", "rgb(255, 230, 0)");
  await expect(preview).toHaveCSS("background-color", "rgb(0, 0, 0)");
});

test("colours with low contrast show a warning", async ({ page }) => {
  await page.getByRole("radio", { name: "Navy" }).check();

  await expect(page.getByText("hard to tell apart")).toBeVisible();
});

test("attention words and vocabulary reach the server", async ({ page, user }) => {
  await page.getByLabel("Name or word").fill("Fire alarm");
  await page.keyboard.press("Enter");
  await page.getByLabel("Name or term").fill("Llandudno");
  await page.keyboard.press("Enter");

  await expect
    .poll(() => getData(user.api.http.GET("/preferences")))
    .toMatchObject({ attention: { words: ["Fire alarm"] }, vocabulary: ["Llandudno"] });
});

test("all four caption fonts load from the pages' own origin", async ({ page }) => {
  const countLoadedFonts = () =>
    page.evaluate(() => [...document.fonts].filter(({ status }) => status === "loaded").length);

  await expect.poll(countLoadedFonts).toBe(4);
});
