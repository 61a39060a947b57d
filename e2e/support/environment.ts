/** Addresses and directories of one end-to-end run. Runs with different `E2E_PORT`s can overlap. */
import path from "node:path";

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

/** The clients to build. `E2E_CLIENTS=web` or `phone` shortens a run that needs only one. */
export const CLIENTS = (process.env.E2E_CLIENTS ?? "phone,web").split(",");

export const API_PORT = Number(process.env.E2E_PORT ?? 18_000);
export const PREVIEW_PORT = API_PORT + 1;

/** The API also serves the built web pages, as it does in production. */
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const RUN_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "test-results", String(API_PORT));

export const RESULTS_DIRECTORY = path.join(RUN_DIRECTORY, "results");
export const MAIL_DIRECTORY = path.join(RUN_DIRECTORY, "mail");
export const WEB_DIRECTORY = path.join(RUN_DIRECTORY, "web");

// Expo exports only to a directory inside its project.
export const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "dev/dist", String(API_PORT));
