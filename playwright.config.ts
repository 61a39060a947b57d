import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import { PHONE_CONTEXT, WEB_CONTEXT } from "./e2e/support/devices";
import * as environment from "./e2e/support/environment";

const { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL, PREVIEW_DIRECTORY } = environment;
const { CLIENTS, MAIL_DIRECTORY, RESULTS_DIRECTORY, WEB_DIRECTORY } = environment;

const STARTUP_TIMEOUT_MS = 600_000;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium || command -v chromium-browser || command -v google-chrome")
    .toString()
    .trim();

const buildWeb = `npm run build --workspace web -- --outDir "${WEB_DIRECTORY}" --emptyOutDir --logLevel warn`;
const startApi = `cd server && exec pdm run python -m dev.test_server --port ${API_PORT} --mail-directory "${MAIL_DIRECTORY}"`;
const buildPreview = `npx expo export --platform web --no-minify --output-dir "${PREVIEW_DIRECTORY}" dev`;
const servePreview = `npx vite preview --outDir "${PREVIEW_DIRECTORY}" --host 127.0.0.1 --port ${PREVIEW_PORT} --strictPort`;

const hasWeb = CLIENTS.includes("web");

const apiServer = {
  command: hasWeb ? `${buildWeb} && ${startApi}` : startApi,
  url: `${API_URL}/ready`,
  env: { LOG_LEVEL: "WARNING", CORS_ORIGINS: PREVIEW_URL, ...(hasWeb && { WEB_DIRECTORY }) },
  timeout: STARTUP_TIMEOUT_MS,
  gracefulShutdown: { signal: "SIGTERM", timeout: 30_000 },
} as const;

const previewServer = {
  command: `${buildPreview} && ${servePreview}`,
  url: PREVIEW_URL,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  outputDir: RESULTS_DIRECTORY,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  // Audio plays in real time, so the real recognizer gets slightly different input on each run.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: !!process.env.CI,
  reporter: "list",
  use: {
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: "phone", testDir: "e2e/phone", use: PHONE_CONTEXT },
    { name: "web", testDir: "e2e/web", use: WEB_CONTEXT },
    { name: "screenshots", testDir: "e2e/screenshots" },
    { name: "benchmarks", testDir: "e2e/benchmarks", workers: 1 },
  ],
  webServer: CLIENTS.includes("phone") ? [apiServer, previewServer] : [apiServer],
});
