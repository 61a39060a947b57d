import { expect, type Locator, type Page } from "@playwright/test";
import { getData, type Schemas } from "@sayline/core/api";

import {
  type MicrophoneMode,
  PERMISSION_DENIED_KEY,
  type PreviewLog,
} from "../../../dev/live/controls";
import { test as base } from "../../support/fixtures";
import { signInOnPhone } from "../../support/phone";
import type { TestUser } from "../../support/users";
import { synthesizeVoice, type TestVoice } from "./voices";

type ScreenName = "Live captions" | "Conversation";

const LONG_PRESS_MS = 800;

/** Drives Live captions and Conversation in the preview, and the stand-ins behind them. */
export class LiveScreen {
  readonly finals: Locator;
  readonly partial: Locator;
  readonly list: Locator;
  readonly status: Locator;
  readonly signal: Locator;
  readonly alerts: Locator;
  readonly dialog: Locator;

  constructor(
    private readonly page: Page,
    private readonly user: TestUser,
  ) {
    this.list = page.getByTestId("caption-list");
    this.finals = this.list.getByTestId("final-caption");
    this.partial = this.list.getByTestId("partial-caption");
    this.status = page.getByTestId("session-status");
    this.signal = page.getByTestId("signal-badge");
    this.alerts = page.getByTestId("session-alert");
    this.dialog = page.getByRole("dialog");
  }

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  async signIn(apiUrl?: string): Promise<void> {
    await signInOnPhone(this.page, this.user, apiUrl);
    await this.page.evaluate(() => window.livePreview.removePanel());
  }

  async navigateTo(name: ScreenName): Promise<void> {
    await this.page.getByRole("button", { name }).first().click();
  }

  /** Signs in, opens the screen and dismisses the accuracy notice. */
  async open(name: ScreenName = "Live captions", apiUrl?: string): Promise<void> {
    await this.signIn(apiUrl);
    await this.navigateTo(name);
    await this.getButton("Got it").click();
  }

  async enableSaveAudio(): Promise<void> {
    await this.page.getByRole("switch", { name: "Save audio" }).click();
    await this.getButton("They agree").click();
  }

  async start(): Promise<void> {
    await this.getButton("Start").click();
    await expect(this.signal).toContainText("Good");
  }

  async stopAndSave(): Promise<void> {
    await this.getButton("Stop").click();
    await this.getButton("Save").click();
    await expect(this.dialog).toBeHidden();
  }

  /** Ends the app with no Stop, restores the network, and opens the app again. */
  async relaunchOnline(): Promise<void> {
    const appUrl = this.page.url();
    await this.page.goto("about:blank");
    await this.page.context().setOffline(false);
    await this.page.goto(appUrl);
  }

  playAudio(file: Buffer): Promise<{ startedAtMs: number; durationMs: number }> {
    return this.page.evaluate(
      (base64) =>
        window.livePreview.playAudio(
          Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer,
        ),
      file.toString("base64"),
    );
  }

  /** Plays `text` into the microphone in a server voice, and resolves when the speech ends. */
  async say(text: string, voice?: TestVoice): Promise<void> {
    const wav = await synthesizeVoice(this.user, text, voice);
    const { durationMs } = await this.playAudio(wav);
    await this.page.waitForTimeout(durationMs);
  }

  /** Like `say`, then waits for the final caption that holds the last word. */
  async sayAndWaitForFinal(text: string, voice?: TestVoice): Promise<void> {
    await this.say(text, voice);
    const lastWord = text.match(/(\w+)\W*$/)![1]!;
    await expect(this.finals.filter({ hasText: lastWord })).toBeVisible();
  }

  /** Returns the text of the matching rows from top to bottom; recycling reorders their elements. */
  readInScreenOrder(rows: Locator = this.finals): Promise<string[]> {
    return rows.evaluateAll((elements) =>
      elements
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((element) => element.textContent),
    );
  }

  longPress(target: Locator): Promise<void> {
    return target.click({ delay: LONG_PRESS_MS });
  }

  getLog(): Promise<PreviewLog> {
    return this.page.evaluate(() => window.livePreview.log);
  }

  setMicrophoneMode(mode: MicrophoneMode): Promise<void> {
    return this.page.evaluate((value) => window.livePreview.setMicrophoneMode(value), mode);
  }

  setInBackground(isInBackground: boolean): Promise<void> {
    return this.page.evaluate((value) => window.livePreview.setInBackground(value), isInBackground);
  }

  setPermissionDenied(isDenied: boolean): Promise<void> {
    return this.page.evaluate(
      ([key, value]) => (value ? localStorage.setItem(key, "true") : localStorage.removeItem(key)),
      [PERMISSION_DENIED_KEY, isDenied] as const,
    );
  }

  async listTranscripts(): Promise<Schemas["TranscriptSummary"][]> {
    return (await getData(this.user.api.http.GET("/transcripts"))).items;
  }

  /** Waits until the account's only transcript is ready on the server, and returns it. */
  async waitForSavedTranscript(): Promise<Schemas["Transcript"]> {
    await expect.poll(() => this.listTranscripts()).toMatchObject([{ status: "ready" }]);
    const [summary] = await this.listTranscripts();
    const params = { path: { id: summary!.id } };
    return getData(this.user.api.http.GET("/transcripts/{id}", { params }));
  }
}

export const test = base.extend<{ live: LiveScreen }>({
  live: ({ page, user }, use) => use(new LiveScreen(page, user)),
});

export { expect };
