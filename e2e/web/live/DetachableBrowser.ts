import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { type Browser, chromium, expect, type Page } from "@playwright/test";

const CHROMIUM_ARGS = [
  "--headless",
  "--no-sandbox",
  "--no-first-run",
  "--disable-background-networking",
  "--disable-component-update",
  "--remote-debugging-port=0",
  "--window-size=1280,900",
];

/**
 * A Chromium that keeps running while Playwright is detached. An attached page always counts as
 * visible and is never throttled, so only a detached one can be a background tab.
 */
export class DetachableBrowser {
  private connection: Browser | null = null;

  private constructor(
    private readonly process: ChildProcess,
    private readonly endpoint: string,
  ) {}

  static async launch(
    executablePath: string,
    profileDirectory: string,
    args: string[],
  ): Promise<DetachableBrowser> {
    const process = spawn(
      executablePath,
      [...CHROMIUM_ARGS, ...args, `--user-data-dir=${profileDirectory}`, "about:blank"],
      { stdio: "ignore" },
    );
    const readPort = () =>
      readFile(path.join(profileDirectory, "DevToolsActivePort"), "utf8").then(parseInt, () => 0);
    await expect.poll(readPort).toBeGreaterThan(0);
    return new DetachableBrowser(process, `http://127.0.0.1:${await readPort()}`);
  }

  /** Returns the tab whose address starts with `urlPrefix`. */
  async attach(urlPrefix: string): Promise<Page> {
    this.connection = await chromium.connectOverCDP(this.endpoint);
    const pages = this.connection.contexts().flatMap((context) => context.pages());
    const page = pages.find((candidate) => candidate.url().startsWith(urlPrefix));
    if (!page) throw new Error(`No tab matches urlPrefix=${urlPrefix}.`);
    return page;
  }

  /** Detaches Playwright, and opens an empty tab in front of the others. */
  async hideTabs(): Promise<void> {
    await this.connection?.close();
    await fetch(`${this.endpoint}/json/new`, { method: "PUT" });
  }

  async close(): Promise<void> {
    if (this.process.kill()) await once(this.process, "exit");
  }
}
