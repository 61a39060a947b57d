import { SMALL_PHONE_VIEWPORT } from "../support/devices";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { openTab, signInOnPhone } from "../support/phone";
import { doubleTextSize, PHONE_SCREENSHOT_CONTEXT, saveScreenshot } from "../support/screenshots";
import { createTranscript } from "../support/transcripts";

test.use(PHONE_SCREENSHOT_CONTEXT);

const LIST_URL = `${API_URL}/transcripts?*`;

async function createLibrary(user) {
  const transcripts = [
    ["Residents' meeting about the lift, the bins and next year's budget", "live", 5_042_000],
    ["Bank visit", "conversation", 697_000],
    ["Voicemail", "live", 1000],
    ["History lecture", "live", 2_910_000],
    ["Interview", "live", 3_765_000],
    ["Pharmacy", "conversation", 252_000],
    ["Team planning", "live", 1_930_000],
  ];
  for (const [title, source, durationMs] of transcripts) {
    const line =
      source === "live" ? "Good morning." : "We will check again in about six weeks, then decide.";
    await createTranscript(user, { title, source, durationMs, lines: [line] });
  }
}

/** Holds three rows in the file states, which a real job passes through too quickly to capture. */
async function showFileStates(page) {
  const states = {
    Interview: {},
    "History lecture": { status: "processing", progressPercent: 62 },
    Voicemail: { status: "failed", remainingRetryCount: 3 },
  };
  await page.route(LIST_URL, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items = json.items.map((item) =>
      item.title in states ? { ...item, source: "file", ...states[item.title] } : item,
    );
    await route.fulfill({ response, json });
  });
}

async function saveBothTabs(page, stateName) {
  await openTab(page, "Home");
  await saveScreenshot(page, `phone/home-${stateName}`);
  await openTab(page, "Library");
  await saveScreenshot(page, `phone/library-${stateName}`);
}

test("empty, loading and failed", async ({ page, user }) => {
  await signInOnPhone(page, user);
  await expect(page.getByText("No transcripts yet")).toBeVisible();
  await saveBothTabs(page, "empty");

  await page.route(LIST_URL, () => undefined);
  await page.reload();
  await saveBothTabs(page, "loading");

  const headers = { "Access-Control-Allow-Origin": "*" };
  await page.route(LIST_URL, (route) => route.fulfill({ status: 400, headers }));
  await page.reload();
  await saveBothTabs(page, "error");
});

test("with transcripts", async ({ page, user }) => {
  await createLibrary(user);
  await showFileStates(page);
  await signInOnPhone(page, user);
  await expect(page.getByText("Team planning")).toBeVisible();
  await saveBothTabs(page, "list");

  await page.getByRole("searchbox").fill("six weeks");
  await expect(page.getByText("six weeks").first()).toBeVisible();
  await saveScreenshot(page, "phone/library-search");
  await page.getByRole("searchbox").fill("dentist");
  await expect(page.getByText("Nothing found")).toBeVisible();
  await saveScreenshot(page, "phone/library-search-empty");
  await page.getByRole("button", { name: "Clear search" }).click();

  await page.getByRole("button", { name: "Select" }).click();
  await page.getByRole("checkbox", { name: "Pharmacy" }).click();
  await page.getByRole("checkbox", { name: "Interview" }).click();
  await saveScreenshot(page, "phone/library-select");
  await page.getByRole("button", { name: "Delete" }).click();
  await saveScreenshot(page, "phone/library-delete");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await page.emulateMedia({ colorScheme: "dark" });
  await saveBothTabs(page, "dark");
  await page.emulateMedia({ colorScheme: "light" });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await saveBothTabs(page, "small");
  await page.setViewportSize(PHONE_SCREENSHOT_CONTEXT.viewport);
  await doubleTextSize(page);
  await saveBothTabs(page, "large-text");
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("offline", async ({ page, user }) => {
  await createLibrary(user);
  await signInOnPhone(page, user);
  await page.getByRole("button", { name: "Team planning" }).click();
  await expect(page.getByText("Good morning.")).toBeVisible();

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("Team planning")).toBeVisible();
  await saveBothTabs(page, "offline");
});
