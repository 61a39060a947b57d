import type { Page } from "@playwright/test";

import { chooseFile } from "../support/phoneEditor";
import { createSilence, uploadRecording } from "../support/recordings";
import { createTranscript } from "../support/transcripts";
import { expectAccessible, expectKeyboardReach, expectNoOverflow } from "./support/audits";
import { getSegmentFields } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { createInvalidRecording, createNumberedLines, replaceSegments } from "./support/recordings";
import { openPage, signInOnWeb } from "./support/session";

const LONG_NAME = "Unbroken".repeat(14);

async function auditPage(page: Page): Promise<void> {
  await expectAccessible(page);
  await expectNoOverflow(page);
  await expectKeyboardReach(page);
}

for (const path of ["/sign-in", "/register", "/reset-password"]) {
  test(`${path} with field errors passes the audit`, async ({ page }) => {
    await page.goto(path);
    await page.getByLabel("Email").press("Enter");
    await expect(page.getByText("Enter an email address")).toBeVisible();
    await auditPage(page);
  });
}

const READY_TEXT_BY_PATH = {
  "/": "No transcripts yet",
  "/captions": "Save audio",
  "/settings": "Signed in as",
  "/about": "Licences",
  "/nowhere": "Page not found",
};

for (const [path, readyText] of Object.entries(READY_TEXT_BY_PATH)) {
  test(`${path} passes the audit`, async ({ page, user }) => {
    await signInOnWeb(page, user, path);
    await expect(page.getByText(readyText).first()).toBeVisible();
    await auditPage(page);
  });
}

test("the library with a long title and a selection passes the audit", async ({ page, user }) => {
  await uploadRecording(user, createInvalidRecording(`${LONG_NAME}.mp3`));
  await signInOnWeb(page, user, "/library");
  await page.getByRole("checkbox", { name: "Select all" }).check();
  await auditPage(page);
});

test("the upload page with a job and a chosen file passes the audit", async ({ page, user }) => {
  await signInOnWeb(page, user, "/upload");
  await chooseFile(page, createSilence(`${LONG_NAME}.wav`, 1));
  await page.getByRole("button", { name: "Upload" }).click();
  await page.getByRole("button", { name: "Dismiss" }).click();
  await chooseFile(page, createSilence(`${LONG_NAME}.wav`, 1));
  await expect(page.getByLabel("Spoken language")).toBeEnabled();
  await auditPage(page);
});

test("the editor with find and export open passes the audit", async ({ page, user }) => {
  const transcript = await uploadRecording(user, createSilence(`${LONG_NAME}.wav`, 3));
  await replaceSegments(user, transcript, createNumberedLines(3, LONG_NAME));
  await signInOnWeb(page, user, `/library/${transcript.id}`);
  await getSegmentFields(page).nth(1).click();
  await page.keyboard.press("ControlOrMeta+F");
  await page.keyboard.type("Line");
  await auditPage(page);

  await page.getByRole("button", { name: "Export" }).click();
  await expectAccessible(page);
  await expectNoOverflow(page);
});

test("the skip link is the first stop, and leads past the navigation", async ({ page, user }) => {
  await signInOnWeb(page, user, "/library");
  await page.goto("/upload");
  await expect(page.getByRole("heading", { name: "Upload file" })).toBeVisible();
  for (const key of ["Tab", "Enter", "Tab"]) await page.keyboard.press(key);

  await expect(page.getByRole("button", { name: "Choose a file" })).toBeFocused();
});

test("navigation moves focus to the new page", async ({ page, user }) => {
  await signInOnWeb(page, user);
  await openPage(page, "Settings");

  await expect(page.getByRole("main")).toBeFocused();
});

test("a menu and its dialog work by keyboard and return focus", async ({ page, user }) => {
  await createTranscript(user, { title: "Meeting" });
  await signInOnWeb(page, user, "/library");
  const menuButton = page.getByRole("button", { name: "Actions for Meeting" });
  await menuButton.press("Enter");
  await expect(page.getByRole("menuitem", { name: "Export" })).toBeFocused();
  await page.keyboard.press("ArrowDown");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog").getByRole("button", { name: "Cancel" })).toBeFocused();
  await page.keyboard.press("Escape");

  await expect(menuButton).toBeFocused();
});
