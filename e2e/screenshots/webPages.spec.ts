import type { Page } from "@playwright/test";

import { WEB_CONTEXT } from "../support/devices";
import { expect, test } from "../support/fixtures";
import { submitSignInForm } from "../support/phone";
import { chooseFile } from "../support/phoneEditor";
import {
  createRecording,
  createSilence,
  JOB_TIMEOUT_MS,
  uploadRecording,
} from "../support/recordings";
import { saveScreenshot } from "../support/screenshots";
import { createTranscript } from "../support/transcripts";
import { createInvalidRecording } from "../web/support/recordings";
import { openPage, signInOnWeb } from "../web/support/session";
import { saveVariants } from "../web/support/variants";

test.use(WEB_CONTEXT);

const STALL_OFFSET_BYTES = 5_000_000;
const LIST_URL = /\/transcripts\?.*sort=/;

const getRow = (page: Page, title: string) => page.getByRole("link", { name: title });

test("account pages", async ({ page, user }) => {
  await page.goto("/sign-in");
  await expect(page.getByRole("heading", { name: "Sign in" })).toBeVisible();
  await saveVariants(page, "sign-in");
  await submitSignInForm(page, { ...user, password: "wrong password" });
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "web/sign-in-error");

  await page.getByRole("link", { name: "Create an account" }).click();
  await page.getByRole("button", { name: "Create account" }).click();
  await saveScreenshot(page, "web/register-errors");

  await page.goto("/reset-password");
  await page.getByLabel("Email").fill(user.email);
  await page.getByRole("button", { name: "Send code" }).click();
  await expect(page.getByLabel("Code")).toBeVisible();
  await saveScreenshot(page, "web/reset-password");
});

test("home and library", async ({ page, user, context }) => {
  await createTranscript(user, {
    title:
      "Residents' meeting about the roof repairs, the new bicycle store and next year's service charge",
    durationMs: 5_042_000,
  });
  await createTranscript(user, {
    title: "Pharmacy",
    source: "conversation",
    lines: ["Take one tablet in the morning, with food, for the next six weeks."],
    durationMs: 252_000,
  });
  await uploadRecording(user, createInvalidRecording("Voicemail.mp3"));
  await uploadRecording(user, await createRecording(user));
  await createTranscript(user, { title: "Morning meeting", durationMs: 1_930_000 });

  await signInOnWeb(page, user);
  await expect(getRow(page, "Pharmacy")).toBeVisible();
  await saveVariants(page, "home");

  await openPage(page, "Library");
  await expect(page.getByText("Storage")).toBeVisible();
  await saveVariants(page, "library");

  await page.getByRole("searchbox").fill("morning");
  await expect(page.locator("mark").first()).toBeVisible();
  await saveScreenshot(page, "web/library-search");
  await page.getByRole("checkbox", { name: "Select all" }).check();
  await page.getByRole("button", { name: "Delete" }).click();
  await saveScreenshot(page, "web/library-delete");
  await page.keyboard.press("Escape");
  await page.getByRole("searchbox").fill("zebra");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await saveScreenshot(page, "web/library-no-match");

  await page.getByRole("searchbox").clear();
  await getRow(page, "Pharmacy").click();
  await expect(page.getByRole("heading", { name: "Pharmacy" })).toBeVisible();
  await context.setOffline(true);
  await openPage(page, "Library");
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot(page, "web/library-offline");
});

test("library without rows", async ({ page, user }) => {
  await signInOnWeb(page, user, "/library");
  await expect(page.getByText("No transcripts yet")).toBeVisible();
  await saveScreenshot(page, "web/library-empty");

  await page.route(LIST_URL, () => undefined);
  await page.reload();
  await expect(page.getByText("Loading transcripts")).toBeAttached();
  await saveScreenshot(page, "web/library-loading");

  await page.route(LIST_URL, (route) => route.fulfill({ status: 400 }));
  await page.reload();
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "web/library-error");
});

test("upload", async ({ page, user, context }) => {
  await signInOnWeb(page, user, "/upload");
  await saveScreenshot(page, "web/upload");
  await chooseFile(page, createInvalidRecording("Agenda.pdf"));
  await expect(page.getByRole("alert")).toBeVisible();
  await saveScreenshot(page, "web/upload-refused");

  await chooseFile(page, createSilence("History lecture.wav", 420));
  await expect(page.getByLabel("Speakers")).toBeVisible();
  await saveVariants(page, "upload-options");

  await page.route("**/uploads/*", (route) => {
    const range = route.request().headers()["content-range"];
    if (Number(range?.match(/\d+/)?.[0]) < STALL_OFFSET_BYTES) void route.continue();
  });
  await page.getByRole("button", { name: "Upload" }).click();
  await expect(page.getByText(/Uploading [3-9]\d/)).toBeVisible();
  await saveScreenshot(page, "web/upload-progress");
  await page.unrouteAll();
  await context.setOffline(true);
  await expect(page.getByText("Upload paused")).toBeVisible();
  await saveScreenshot(page, "web/upload-offline");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await context.setOffline(false);

  await chooseFile(page, await createRecording(user));
  await page.getByRole("button", { name: "Upload" }).click();
  await expect(page.getByText("“Interview” is ready")).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await saveScreenshot(page, "web/upload-ready");
  await page.reload();

  await chooseFile(page, createInvalidRecording("Voicemail.mp3"));
  await page.getByRole("button", { name: "Upload" }).click();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await saveScreenshot(page, "web/upload-failed");
});

test("settings and about", async ({ page, user }) => {
  await user.api.http.PATCH("/preferences", {
    body: {
      attention: { words: ["Fire alarm", "Gate 12"], alertOnSpeechResume: true },
      vocabulary: ["Amoxicillin", "Kubernetes", "Llandudno"],
    },
  });
  await signInOnWeb(page, user, "/settings");
  await expect(page.getByLabel("Language")).toBeEnabled();
  await saveVariants(page, "settings");

  await page.getByRole("radio", { name: "Custom" }).check();
  await page.getByRole("radio", { name: "Pink" }).check();
  await saveScreenshot(page, "web/settings-low-contrast");
  await page.getByRole("radio", { name: "Dark" }).check();
  await page.getByRole("button", { name: "Delete all my data" }).click();
  await saveScreenshot(page, "web/settings-delete-account");

  await page.goto("/about");
  await expect(page.getByText("Licences")).toBeVisible();
  await saveScreenshot(page, "web/about");
  await page.goto("/nowhere");
  await expect(page.getByText("Page not found")).toBeVisible();
  await saveScreenshot(page, "web/not-found");
});
