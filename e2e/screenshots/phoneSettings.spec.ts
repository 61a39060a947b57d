import { LANDSCAPE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../support/devices";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { openTab, signInOnPhone } from "../support/phone";
import { doubleTextSize, PHONE_SCREENSHOT_CONTEXT, saveScreenshot } from "../support/screenshots";

test.use(PHONE_SCREENSHOT_CONTEXT);

const pressButton = (page, name) => page.getByRole("button", { name }).click();

test.beforeEach(async ({ page, user }) => {
  await signInOnPhone(page, user);
  await openTab(page, "Settings");
});

test("layouts", async ({ page }) => {
  await saveScreenshot(page, "phone/settings");
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, "phone/settings-dark");
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveScreenshot(page, "phone/settings-small");
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await saveScreenshot(page, "phone/settings-landscape");
  await page.setViewportSize(PHONE_SCREENSHOT_CONTEXT.viewport);
  await doubleTextSize(page);
  await saveScreenshot(page, "phone/settings-large-text");
});

test("caption style", async ({ page }) => {
  await page.getByRole("radio", { name: "Contrast" }).click();
  await pressButton(page, "Font");
  await page.getByRole("radio", { name: "JetBrains" }).scrollIntoViewIfNeeded();
  await page.getByRole("radio", { name: "Lexend" }).click();
  await saveScreenshot(page, "phone/settings-font");

  await pressButton(page, "Font");
  await pressButton(page, "Background colour");
  await page.getByRole("radio", { name: "Black" }).scrollIntoViewIfNeeded();
  await page.getByRole("radio", { name: "Cream" }).click();
  await saveScreenshot(page, "phone/settings-low-contrast");
});

test("offline change", async ({ page }) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.getByRole("radio", { name: "Custom" }).click();
  await expect(page.getByText("Your changes are saved on this device.")).toBeVisible();
  await saveScreenshot(page, "phone/settings-offline");
});

test("speech and account", async ({ page }) => {
  await pressButton(page, "Language");
  await saveScreenshot(page, "phone/settings-language");
  await pressButton(page, "Close");

  await page.getByRole("button", { name: "Delete all my data" }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, "phone/settings-account");
  await pressButton(page, "Delete all my data");
  await saveScreenshot(page, "phone/settings-delete-account");
  await pressButton(page, "Cancel");

  await pressButton(page, "About Sayline");
  await saveScreenshot(page, "phone/about");
});

test("word lists", async ({ page }) => {
  await pressButton(page, "Attention words");
  await saveScreenshot(page, "phone/attention-words-empty");
  await pressButton(page, "Back");

  await pressButton(page, "Personal vocabulary");
  for (const word of ["Ibuprofen", "Llandudno", "cochlear implant", "ibuprofen"]) {
    await page.getByRole("textbox").fill(word);
    await pressButton(page, "Add");
  }
  await saveScreenshot(page, "phone/vocabulary");
});
