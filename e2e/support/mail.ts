import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { MAIL_DIRECTORY } from "./environment";

function findResetCode(email: string): string | undefined {
  return readdirSync(MAIL_DIRECTORY)
    .map((name) => readFileSync(path.join(MAIL_DIRECTORY, name), "utf8"))
    .find((mail) => mail.includes(email))
    ?.replaceAll(email, "")
    .match(/\b\d{8}\b/)?.[0];
}

/** Waits for the test server's SMTP inbox to receive a reset code for `email`. */
export async function waitForResetCode(email: string): Promise<string> {
  await expect.poll(() => findResetCode(email)).toBeDefined();
  return findResetCode(email)!;
}
