import { synthesizeSpeech } from "../../support/speech";
import { type CaptionsPage, getText } from "./CaptionsPage";
import { expect, test } from "./fixtures";

const SPEECH =
  "The train leaves in the morning. Please bring a warm coat. We will have dinner later.";
const KEYWORDS = ["morning", "coat", "dinner"];
/** One block holds a second of audio; the three sentences take less than this. */
const SPEECH_BLOCK_COUNT = 10;

const findKeywords = (text: string) => text.toLowerCase().match(/morning|coat|dinner/g);

test.describe("with Save audio on and a network that goes silent", () => {
  let captions: CaptionsPage;

  test.beforeEach(async ({ user, launchCaptions, stallingProxy }) => {
    captions = await launchCaptions({ microphoneWav: await synthesizeSpeech(user, SPEECH) });
    await captions.open(stallingProxy.origin);
    await captions.enableSaveAudio();
    await captions.start();
    stallingProxy.stall();
  });

  test("the missed words are filled in once and in order", async ({ stallingProxy }) => {
    await expect(captions.page.getByRole("alert")).toContainText("Offline — captions paused");
    await expect.poll(() => captions.countRecordedBlocks()).toBeGreaterThan(SPEECH_BLOCK_COUNT);
    stallingProxy.resume();

    const readKeywords = async () => findKeywords((await captions.finals.allInnerTexts()).join());
    await expect.poll(readKeywords).toEqual(KEYWORDS);
    const transcript = await captions.stopAndSave();
    expect(findKeywords(getText(transcript))).toEqual(KEYWORDS);
    expect(transcript).toMatchObject({ uncoveredRanges: [], mediaPath: expect.any(String) });
    expect(await captions.countRecordedBlocks()).toBe(0);
  });

  test("a session whose tab was closed is finished at the next visit", async ({
    stallingProxy,
  }) => {
    await expect.poll(() => captions.countRecordedBlocks()).toBeGreaterThan(SPEECH_BLOCK_COUNT);

    const nextPage = await captions.page.context().newPage();
    await captions.page.close();
    stallingProxy.resume();
    await nextPage.goto(stallingProxy.origin);

    await expect.poll(async () => (await captions.fetchOnlyTranscript()).status).toBe("ready");
    expect(findKeywords(getText(await captions.fetchOnlyTranscript()))).toEqual(KEYWORDS);
  });
});

test("opening a second tab leaves the running session alone", async ({ launchCaptions }) => {
  const captions = await launchCaptions();
  await captions.open();
  await captions.start();

  const secondPage = await captions.page.context().newPage();
  await secondPage.goto("/captions");
  await expect(secondPage.getByRole("button", { name: "Start" })).toBeVisible();
  await secondPage.waitForLoadState("networkidle");

  expect((await captions.fetchOnlyTranscript()).status).toBe("recording");
});

test("Start with no network says so, records, and captions it later", async ({
  user,
  launchCaptions,
}) => {
  const captions = await launchCaptions({ microphoneWav: await synthesizeSpeech(user, SPEECH) });
  await captions.open();
  await captions.enableSaveAudio();
  await captions.page.waitForLoadState("networkidle");
  await captions.page.context().setOffline(true);

  await captions.getButton("Start").click();
  await captions.expectSignal("Offline");
  await expect.poll(() => captions.countRecordedBlocks()).toBeGreaterThan(SPEECH_BLOCK_COUNT);
  await captions.page.context().setOffline(false);

  await expect(captions.list).toContainText(/coat.*dinner/i);
});
