import { expect, type Locator, type Page } from "@playwright/test";
import type { Schemas } from "@sayline/core/api";

import { API_URL } from "../../support/environment";
import { submitSignInForm } from "../../support/phone";
import { getTranscript, listTranscripts } from "../../support/recordings";
import type { TestUser } from "../../support/users";

/** Drives the computer's live captions page. */
export class CaptionsPage {
  readonly list: Locator;
  readonly finals: Locator;
  readonly partial: Locator;
  readonly dialog: Locator;

  constructor(
    readonly page: Page,
    private readonly user: TestUser,
  ) {
    this.list = page.getByRole("region", { name: "Captions" });
    this.finals = this.list.locator("[data-caption]");
    this.partial = this.list.locator("[data-partial]");
    this.dialog = page.getByRole("dialog");
  }

  getButton(name: string): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** `origin` can name a proxy in front of the server. */
  async open(origin = API_URL): Promise<void> {
    await this.page.goto(`${origin}/captions`);
    await submitSignInForm(this.page, this.user);
    await expect(this.page.getByRole("heading", { name: "Live captions" })).toBeVisible();
  }

  chooseSource(name: "Browser tab" | "Tab and microphone"): Promise<void> {
    return this.page.getByRole("radio", { name }).check();
  }

  async enableSaveAudio(): Promise<void> {
    await this.page.getByRole("switch", { name: "Save audio" }).click();
    await this.getButton("They agree").click();
  }

  async start(): Promise<void> {
    await this.getButton("Start").click();
    await this.expectSignal("Good");
  }

  expectSignal(label: "Good" | "Weak" | "Offline"): Promise<void> {
    return expect(this.page.getByText(`Connection: ${label}`)).toBeVisible();
  }

  /** Accepts the default title, and returns the transcript that the page then opens. */
  async stopAndSave(): Promise<Schemas["Transcript"]> {
    await this.getButton("Stop").click();
    await this.getButton("Save").click();
    await this.page.waitForURL(/\/library\/.+/);
    return getTranscript(this.user, this.page.url().split("/").at(-1)!);
  }

  async fetchOnlyTranscript(): Promise<Schemas["Transcript"]> {
    const items = await listTranscripts(this.user);
    expect(items).toHaveLength(1);
    return getTranscript(this.user, items[0]!.id);
  }

  countRecordedBlocks(): Promise<number> {
    return this.page.evaluate(async () => {
      const getResult = <Result>(request: IDBRequest<Result>) =>
        new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open("sayline-recordings"));
      return getResult(database.transaction("blocks").objectStore("blocks").count());
    });
  }
}

export function getText(transcript: Schemas["Transcript"]): string {
  return transcript.segments.map((segment) => segment.text).join(" ");
}
