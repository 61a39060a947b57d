import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { waitForResetCode } from "../support/mail";
import { openPhoneApp, openTab, signInOnPhone, submitSignInForm } from "../support/phone";
import { createTranscript } from "../support/transcripts";
import { createEmail } from "../support/users";

test("acceptance check 1: a new account has no transcripts and uses 0 B", async ({ page }) => {
  await openPhoneApp(page);
  await page.getByRole("button", { name: "Create an account" }).click();
  await page.getByRole("textbox", { name: "Email" }).fill(createEmail());
  await page.getByRole("textbox", { name: "Password" }).fill("a long password");
  await page.getByRole("button", { name: "Create account" }).click();

  await expect(page.getByText("No transcripts yet")).toBeVisible();
  await openTab(page, "Library");
  await expect(page.getByRole("heading", { name: "No transcripts yet" })).toBeVisible();
  await expect(page.getByText("0 B of 5 GB used")).toBeVisible();
});

test("a wrong password shows an error", async ({ page, user }) => {
  await openPhoneApp(page);

  await submitSignInForm(page, { email: user.email, password: "wrong password" });

  await expect(page.getByText("Wrong email or password.")).toBeVisible();
});

test("an unreachable server keeps the form", async ({ page, user }) => {
  await openPhoneApp(page);
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await submitSignInForm(page, user);

  await expect(page.getByText("Can't reach server")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Email" })).toHaveValue(user.email);
  await expect(page.getByRole("textbox", { name: "Password" })).toHaveValue(user.password);
});

test("sign-out lasts through a restart", async ({ page, user }) => {
  await signInOnPhone(page, user);
  await openTab(page, "Settings");

  await page.getByRole("button", { name: "Sign out" }).click();
  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
  await page.reload();

  await expect(page.getByRole("button", { name: "Sign in" })).toBeVisible();
});

test("a mailed code sets a new password and ends other sessions", async ({ page, user }) => {
  await openPhoneApp(page);
  await page.getByRole("textbox", { name: "Email" }).fill(user.email);
  await page.getByRole("button", { name: "Forgot password?" }).click();
  await page.getByRole("button", { name: "Send code" }).click();

  await page.getByRole("textbox", { name: "Code" }).fill(await waitForResetCode(user.email));
  await page.getByRole("textbox", { name: "New password" }).fill("a new password");
  await page.getByRole("button", { name: "Save password" }).click();

  await expect(page.getByRole("button", { name: "Live captions" })).toBeVisible();
  await expect(user.api.http.GET("/account")).rejects.toMatchObject({ status: 401 });
});

test("acceptance check 12: deleting all data signs out for good", async ({ page, user }) => {
  await createTranscript(user, { title: "Pharmacy" });
  await signInOnPhone(page, user);
  await openTab(page, "Settings");
  await page.getByRole("button", { name: "Delete all my data" }).click();
  await expect(page.getByRole("button", { name: "Delete everything" })).toBeDisabled();

  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  await page.getByRole("button", { name: "Delete everything" }).click();

  await expect(page.getByText("Your account and all its data have been deleted.")).toBeVisible();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toContain(
    user.id,
  );
  await submitSignInForm(page, user);
  await expect(page.getByText("Wrong email or password.")).toBeVisible();
});
