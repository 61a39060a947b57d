import { getData } from "@sayline/core/api";

import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { openTab, signInOnPhone } from "../support/phone";

const getServerPreferences = (user) => getData(user.api.http.GET("/preferences"));

test.beforeEach(async ({ page, user }) => {
  await signInOnPhone(page, user);
  await openTab(page, "Settings");
});

test("acceptance check 11: the preview shows 40 pt yellow on black", async ({ page, user }) => {
  await page.getByRole("radio", { name: "Contrast" }).click();
  for (let size = 28; size < 40; size++)
    await page.getByRole("button", { name: "Increase size" }).click();

  const preview = page.getByTestId("caption-preview");
  await expect(preview).toHaveCSS("background-color", "rgb(0, 0, 0)");
  await expect(preview.getByText("Captions look")).toHaveCSS("color", "rgb(255, 230, 0)");
  await expect(preview.getByText("Captions look")).toHaveCSS("font-size", "40px");
  await expect
    .poll(async () => (await getServerPreferences(user)).display)
    .toMatchObject({ fontSizePt: 40, backgroundTheme: "contrast" });
});

test("colours that are too alike show a warning", async ({ page }) => {
  await page.getByRole("button", { name: "Text colour" }).click();

  await page.getByRole("radio", { name: "Navy" }).click();

  await expect(page.getByText("These colours are hard to tell apart.")).toBeVisible();
});

test("a change made offline reaches the server after a restart", async ({ page, user }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole("radio", { name: "Light" }).click();
  await expect(page.getByText("Your changes are saved on this device.")).toBeVisible();

  await page.unrouteAll();
  await page.reload();

  await expect
    .poll(async () => (await getServerPreferences(user)).display.backgroundTheme)
    .toBe("light");
});

test("a vocabulary word is stored on the server", async ({ page, user }) => {
  await page.getByRole("button", { name: "Personal vocabulary" }).click();

  await page.getByRole("textbox", { name: "Name or term" }).fill("Ibuprofen");
  await page.getByRole("button", { name: "Add" }).click();

  await expect
    .poll(async () => (await getServerPreferences(user)).vocabulary)
    .toEqual(["Ibuprofen"]);
});
