import { LANDSCAPE_PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "../../support/devices";
import { ScriptedSocket } from "../../support/live/scriptedSocket";
import { expect, test as base } from "./LiveScreen";
import { fillSession, sendSentences } from "./sentences";

const LONG_SESSION_CAPTION_COUNT = 200;

const test = base.extend<{ socket: ScriptedSocket }>({
  socket: async ({ page, live }, use) => {
    const socket = await ScriptedSocket.attach(page);
    await live.open();
    await live.start();
    await use(socket);
  },
});

test("the view stays put after scrolling up, until Jump to latest", async ({
  page,
  live,
  socket,
}) => {
  const getSentence = (number: number) => live.finals.filter({ hasText: `sentence ${number} of` });
  sendSentences(socket, 1, 30);
  await expect(getSentence(30)).toBeInViewport({ ratio: 0.95 });
  await live.list.hover();
  await page.mouse.wheel(0, -600);
  await expect(live.getButton("Jump to latest")).toBeVisible();
  await getSentence(20).hover();
  const boxBefore = await getSentence(20).boundingBox();

  sendSentences(socket, 31, 40);
  await expect
    .poll(async () => (await live.getLog()).announcements.join())
    .toContain("sentence 40");
  expect(await getSentence(20).boundingBox()).toEqual(boxBefore);

  await live.getButton("Jump to latest").click();
  await expect(getSentence(40)).toBeInViewport({ ratio: 0.95 });
  await expect(live.getButton("Jump to latest")).toBeHidden();
});

test("a long session shows its last caption, mounts few rows and keeps the first reachable", async ({
  page,
  live,
  socket,
}) => {
  await fillSession(page, socket, LONG_SESSION_CAPTION_COUNT);
  expect(await live.finals.count()).toBeLessThan(60);

  await live.list.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1_000_000);
    await expect(page.getByText("sentence 1 of")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test("the newest words stay in view when the phone is turned", async ({ page, live, socket }) => {
  sendSentences(socket, 1, 30);
  socket.sendPartial("And the last words");
  await expect(live.partial).toBeInViewport({ ratio: 0.95 });
  await page.setViewportSize(LANDSCAPE_PHONE_VIEWPORT);
  await expect(live.partial).toBeInViewport({ ratio: 0.95 });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await expect(live.partial).toBeInViewport({ ratio: 0.95 });
  await expect(live.getButton("Jump to latest")).toBeHidden();
});

test("Pause freezes the view and Resume shows what was said meanwhile", async ({
  page,
  live,
  socket,
}) => {
  socket.sendFinal("Before the pause.");
  await expect(live.finals).toHaveCount(1);
  await live.getButton("Pause").click();
  socket.sendFinal("During the pause.");
  await expect(page.getByText("1 new caption waiting")).toBeVisible();
  await expect(live.finals).toHaveCount(1);

  await live.getButton("Resume").click();
  await expect(live.finals).toHaveText(["Before the pause.", "During the pause."]);
});

test("the caption style changes without stopping the session", async ({ live, socket }) => {
  await live.getButton("Text").click();
  await live.getButton("Increase size").click();
  socket.sendFinal("Still listening.");
  await live.getButton("Close").click();
  await expect(live.finals).toHaveCSS("font-size", "29px");
  await expect(live.status).toContainText("Listening");
});

test("the screen reader gets each final once and no partial", async ({ live, socket }) => {
  socket.sendPartial("Take two");
  await expect(live.partial).toBeVisible();
  socket.sendFinal("Take two tablets.");
  await expect(live.finals).toBeVisible();
  const { announcements } = await live.getLog();
  expect(announcements.filter((text) => text.includes("Take two"))).toEqual([
    expect.stringContaining("Take two tablets."),
  ]);
});
