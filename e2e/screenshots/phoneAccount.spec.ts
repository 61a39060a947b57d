import { SMALL_PHONE_VIEWPORT } from "../support/devices";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { openPhoneApp, submitSignInForm } from "../support/phone";
import { doubleTextSize, PHONE_SCREENSHOT_CONTEXT, saveScreenshot } from "../support/screenshots";

test.use(PHONE_SCREENSHOT_CONTEXT);

test.beforeEach(async ({ page }) => {
  await openPhoneApp(page);
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("sign in", async ({ page }) => {
  const credentials = { email: "name@example.com", password: "wrong password" };
  await saveScreenshot(page, "phone/sign-in");

  await submitSignInForm(page, credentials);
  await expect(page.getByText("Wrong email or password.")).toBeVisible();
  await saveScreenshot(page, "phone/sign-in-wrong-password");

  await page.emulateMedia({ colorScheme: "dark" });
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await submitSignInForm(page, credentials);
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot(page, "phone/sign-in-offline-dark");
});

test("new account", async ({ page }) => {
  await page.getByRole("button", { name: "Create an account" }).click();
  await saveScreenshot(page, "phone/register");

  await page.getByRole("button", { name: "Create account" }).click();
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await saveScreenshot(page, "phone/register-invalid");

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await doubleTextSize(page);
  await saveScreenshot(page, "phone/register-small-large-text");
});

test("password reset", async ({ page }) => {
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill("name@example.com");
  await saveScreenshot(page, "phone/reset-password");

  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByText("Check your email")).toBeVisible();
  await saveScreenshot(page, "phone/reset-password-code");
});
