import { synthesizeSpeech } from "../support/speech";
import { expect, test } from "./live/fixtures";
import { openPage } from "./support/session";

test("the header shows on another page that running captions went offline", async ({
  user,
  launchCaptions,
}) => {
  const captions = await launchCaptions({ microphoneWav: await synthesizeSpeech(user, "Hello.") });
  const { page } = captions;
  await captions.open();
  await captions.start();
  await openPage(page, "Settings");
  await page.context().setOffline(true);

  await expect(page.getByRole("navigation", { name: "Main" })).toContainText("No captions");
});
