import { submitSignInForm } from "../support/phone";
import { waitForResetCode } from "../support/mail";
import { createTranscript } from "../support/transcripts";
import { createEmail } from "../support/users";
import { getSegmentFields } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { openPage, signInOnWeb } from "./support/session";

test("a new account starts with an empty library and no storage used", async ({ page }) => {
  await page.goto("/register");
  await page.getByLabel("Email").fill(createEmail());
  await page.getByLabel("Password", { exact: true }).fill("a long password");
  await page.getByRole("button", { name: "Create account" }).click();
  await openPage(page, "Library");

  await expect(page.getByText("No transcripts yet")).toBeVisible();
  await expect(page.getByText("0 B of 5 GB used")).toBeVisible();
});

test("a wrong password shows an error and keeps the form", async ({ page, user }) => {
  await page.goto("/sign-in");
  await submitSignInForm(page, { ...user, password: "not the password" });

  await expect(page.getByRole("alert")).toHaveText("Wrong email or password.");
  await expect(page.getByLabel("Email")).toHaveValue(user.email);
});

test("the mailed code sets a new password, even after a reload", async ({ page, user }) => {
  const password = "a brand new password";
  await page.goto("/reset-password");
  await page.getByLabel("Email").fill(user.email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Code")).toBeFocused();
  await page.reload();
  await page.getByLabel("Code").fill(await waitForResetCode(user.email));
  await page.getByLabel("New password").fill(password);
  await page.getByRole("button", { name: "Set new password" }).click();

  await expect(page.getByRole("heading", { name: "Home" })).toBeVisible();
  const login = await page.request.post("/auth/login", { data: { email: user.email, password } });
  expect(login.status()).toBe(200);
});

test("sign-in returns to the address that was asked for", async ({ page, user }) => {
  await signInOnWeb(page, user, "/library?sort=title");

  await expect(page).toHaveURL("/library?sort=title");
  await expect(page).toHaveTitle("Library · Sayline");
});

test("signing out leaves no transcript or token in the browser", async ({
  page,
  context,
  user,
}) => {
  const { id } = await createTranscript(user, { title: "Private matter" });
  await signInOnWeb(page, user, `/library/${id}`);
  await expect(getSegmentFields(page)).toHaveCount(1);
  const readStorage = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  expect(await readStorage()).toContain("Private matter");

  await openPage(page, "Settings");
  await page.getByRole("button", { name: "Sign out" }).click();

  await expect(page).toHaveURL("/sign-in");
  expect(await readStorage()).not.toMatch(/Private matter|token/);
  expect(await context.cookies()).toEqual([]);
});

test("signing out also signs out the other tab", async ({ page, context, user }) => {
  const { id } = await createTranscript(user, { title: "Private matter" });
  await signInOnWeb(page, user, "/settings");
  const otherPage = await context.newPage();
  await otherPage.goto(new URL(`/library/${id}`, page.url()).href);
  await getSegmentFields(otherPage).fill("An unsaved edit");
  const readStorage = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(readStorage).toContain("An unsaved edit");

  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(otherPage).toHaveURL("/sign-in");
  expect(await readStorage()).not.toContain("An unsaved edit");
});

test("after Delete all my data, signing in fails", async ({ page, user }) => {
  await signInOnWeb(page, user, "/settings");
  await page.getByRole("button", { name: "Delete all my data" }).click();
  await expect(page.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await page.getByRole("button", { name: "Delete everything" }).click();
  await expect(page.getByText("all its data have been deleted")).toBeVisible();

  await submitSignInForm(page, user);
  await expect(page.getByRole("alert")).toHaveText("Wrong email or password.");
});
