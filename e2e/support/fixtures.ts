import { test as base } from "@playwright/test";

import { registerUser, type TestUser } from "./users";

export { expect } from "@playwright/test";

/** Adds `user`, a new account for each test. */
export const test = base.extend<{ user: TestUser }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  user: async ({}, use) => use(await registerUser()),
});
