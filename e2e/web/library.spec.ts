import { listTranscripts, uploadRecording } from "../support/recordings";
import { createTranscript } from "../support/transcripts";
import { clickToDownload } from "./support/downloads";
import { getSegmentFields } from "./support/editor";
import { expect, test } from "./support/fixtures";
import { createInvalidRecording } from "./support/recordings";
import { openPage, signInOnWeb } from "./support/session";

test.describe("with three transcripts", () => {
  test.beforeEach(async ({ page, user }) => {
    const lines = [...Array<string>(80).fill("Nothing yet."), "Meet me at the Café."];
    await createTranscript(user, { title: "Bank visit", lines });
    await createTranscript(user, { title: "Allotment" });
    await createTranscript(user, { title: "Choir <b>night</b>" });
    await signInOnWeb(page, user, "/library");
  });

  test("a search shows the matching words and opens the transcript at them", async ({ page }) => {
    await page.getByRole("searchbox").fill("cafe");
    await expect(page.locator("mark")).toHaveText("Café");
    await page.getByRole("link", { name: "Bank visit" }).click();

    await expect(page.getByRole("textbox", { name: "Speaker 1 at 05:20" })).toBeInViewport();
  });

  test("Back restores the search", async ({ page }) => {
    await page.getByRole("searchbox").pressSequentially("allot");
    await page.getByRole("link", { name: "Allotment" }).click();
    await expect(getSegmentFields(page)).toHaveCount(1);
    await page.goBack();

    await expect(page.getByRole("searchbox")).toHaveValue("allot");
    await expect(page.getByRole("listitem")).toHaveCount(1);
  });

  test("sorting by title reorders the rows", async ({ page }) => {
    await page.getByLabel("Sort by").selectOption("title");

    await expect(page.getByRole("listitem").getByRole("link")).toHaveText([
      "Allotment",
      "Bank visit",
      "Choir <b>night</b>",
    ]);
  });

  test("selected transcripts export as one zip file", async ({ page }) => {
    await page.getByRole("checkbox", { name: "Select Allotment" }).check();
    await page.getByRole("checkbox", { name: "Select Bank visit" }).check();
    await page.getByRole("button", { name: "Export" }).click();
    const { name, content } = await clickToDownload(page.getByRole("button", { name: "TXT" }));

    expect(name).toMatch(/\.zip$/);
    expect(new Set(content.toString("latin1").match(/Allotment|Bank visit|Choir/g))).toEqual(
      new Set(["Allotment", "Bank visit"]),
    );
  });

  test("selected transcripts are deleted after confirmation", async ({ page, user }) => {
    await page.getByRole("checkbox", { name: "Select all", exact: true }).check();
    await page.getByRole("checkbox", { name: "Select Allotment" }).uncheck();
    await page.getByRole("button", { name: "Delete" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

    await expect(page.getByText("2 transcripts deleted")).toBeVisible();
    expect(await listTranscripts(user)).toMatchObject([{ title: "Allotment" }]);
  });

  test("an opened transcript stays readable offline", async ({ page, context }) => {
    await page.getByRole("link", { name: "Allotment" }).click();
    await expect(getSegmentFields(page)).toHaveCount(1);
    await context.setOffline(true);
    await openPage(page, "Library");
    await expect(page.getByText("Can't reach server")).toBeVisible();
    await page.getByRole("link", { name: "Allotment" }).click();

    await expect(getSegmentFields(page)).toHaveValue("Good morning.");
  });
});

test("Show more adds the next page", async ({ page, user }) => {
  for (let index = 0; index < 31; index++) {
    const body = { id: crypto.randomUUID(), source: "live", language: "en" } as const;
    await user.api.http.POST("/transcripts", { body });
  }
  await signInOnWeb(page, user, "/library");
  await expect(page.getByRole("listitem")).toHaveCount(30);
  await page.getByRole("button", { name: "Show more" }).click();

  await expect(page.getByRole("listitem")).toHaveCount(31);
});

test("Retry runs a failed file again", async ({ page, user }) => {
  const failed = await uploadRecording(user, createInvalidRecording("Voicemail.mp3"));
  await signInOnWeb(page, user, "/library");
  await expect(page.getByRole("listitem")).toContainText(failed.errorMessage!);
  await page.getByRole("button", { name: "Retry" }).click();

  await expect(page.getByText("“Voicemail” could not be captioned")).toBeVisible();
  expect(await listTranscripts(user)).toMatchObject([
    { remainingRetryCount: failed.remainingRetryCount - 1 },
  ]);
});
