import { getData } from "@sayline/core/api";

import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { openTab, signInOnPhone, swipeLeft } from "../support/phone";
import { createTranscript } from "../support/transcripts";

const getRow = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

async function openLibrary(page, user) {
  await createTranscript(user, { title: "Bank visit", lines: ["Meet me at the Café on Monday."] });
  await createTranscript(user, { title: "Pharmacy", lines: ["One a day with food."] });
  await signInOnPhone(page, user);
  await openTab(page, "Library");
  await expect(getRow(page, "Pharmacy")).toBeVisible();
}

async function listServerTitles(user) {
  return (await getData(user.api.http.GET("/transcripts"))).items.map(({ title }) => title);
}

const getTop = async (locator) => (await locator.boundingBox())?.y;

test("search finds caption text, ignoring case and accents", async ({ page, user }) => {
  await openLibrary(page, user);

  await page.getByRole("searchbox").fill("CAFE");

  await expect(getRow(page, "Bank visit")).toContainText("at the Café on");
  await expect(getRow(page, "Pharmacy")).toBeHidden();
});

test("the list sorts by date, then by title", async ({ page, user }) => {
  await openLibrary(page, user);
  const isBankFirst = async () =>
    (await getTop(getRow(page, "Bank visit"))) < (await getTop(getRow(page, "Pharmacy")));
  expect(await isBankFirst()).toBe(false);

  await page.getByRole("button", { name: "Sort by title" }).click();

  await expect.poll(isBankFirst).toBe(true);
});

test("a swipe deletes after confirmation", async ({ page, user }) => {
  await openLibrary(page, user);

  await swipeLeft(page, getRow(page, "Pharmacy"));
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(getRow(page, "Pharmacy")).toBeHidden();
  expect(await listServerTitles(user)).toEqual(["Bank visit"]);
});

test("selected transcripts are deleted together", async ({ page, user }) => {
  await openLibrary(page, user);
  await page.getByRole("button", { name: "Select" }).click();
  await page.getByRole("button", { name: "Select all" }).click();

  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByRole("heading", { name: "No transcripts yet" })).toBeVisible();
  expect(await listServerTitles(user)).toEqual([]);
});

test("selected transcripts are exported as one archive", async ({ page, user }) => {
  await openLibrary(page, user);
  await page.getByRole("button", { name: "Select" }).click();
  await page.getByRole("checkbox", { name: "Pharmacy" }).click();
  await page.getByRole("checkbox", { name: "Bank visit" }).click();
  await page.getByRole("button", { name: "Export" }).click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /SRT/ }).click();

  expect((await download).suggestedFilename()).toMatch(/\.zip$/);
});

test("scrolling loads the next page", async ({ page, user }) => {
  for (let index = 1; index <= 33; index++)
    await createTranscript(user, { title: `Lecture ${index}:` });
  await signInOnPhone(page, user);
  await openTab(page, "Library");
  await getRow(page, "Lecture 30:").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getRow(page, "Lecture 1:")).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test("an opened transcript is readable after a restart with no server", async ({ page, user }) => {
  await openLibrary(page, user);
  await getRow(page, "Pharmacy").click();
  await expect(page.getByText("One a day with food.")).toBeVisible();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await getRow(page, "Pharmacy").click();

  await expect(page.getByText("One a day with food.")).toBeVisible();
});
