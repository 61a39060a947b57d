import { expect, test } from "./LiveScreen";
import { getReplyStatus, speakReply } from "./replies";

test.describe("with the microphone denied", () => {
  test.beforeEach(async ({ live }) => {
    await live.signIn();
    await live.setPermissionDenied(true);
    await live.navigateTo("Conversation");
  });

  test("replies are spoken and saved as Me, in order", async ({ page, live }) => {
    await speakReply(page, "Good morning");
    await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
    await live.getButton("Thank you").click();
    await live.stopAndSave();

    expect(await live.waitForSavedTranscript()).toMatchObject({
      source: "conversation",
      segments: [
        { speakerKey: "ME", text: "Good morning" },
        { speakerKey: "ME", text: "Thank you" },
      ],
    });
  });

  test("a reply made offline is saved after the app is killed", async ({ page, context, live }) => {
    await context.setOffline(true);
    await speakReply(page, "Good morning");
    await live.getButton("Close").click();
    await live.relaunchOnline();

    expect((await live.waitForSavedTranscript()).segments).toMatchObject([
      { speakerKey: "ME", text: "Good morning" },
    ]);
  });

  test("captions begin once Settings has allowed it", async ({ page, live }) => {
    await speakReply(page, "One moment");
    await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
    await expect(live.alerts).toContainText("The microphone is off");
    await live.getButton("Open settings").click();
    expect((await live.getLog()).settingsOpenCount).toBe(1);

    await live.setInBackground(true);
    await live.setPermissionDenied(false);
    await live.setInBackground(false);
    await expect(live.status).toContainText("Listening");
    await live.sayAndWaitForFinal("Have a good evening.");
  });
});

test("with Save audio on and the microphone in use, a reply is saved with no recording", async ({
  page,
  live,
}) => {
  await live.open("Conversation");
  await live.enableSaveAudio();
  await live.setMicrophoneMode("unavailable");
  await speakReply(page, "Good morning");
  await expect(getReplyStatus(page)).toContainText("Your reply was spoken");
  await expect(live.alerts).toContainText("No microphone signal");
  await live.stopAndSave();

  expect(await live.waitForSavedTranscript()).toMatchObject({
    mediaPath: null,
    segments: [{ speakerKey: "ME", text: "Good morning" }],
  });
});
