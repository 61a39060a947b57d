/** Starts the server and the clients. With `--preview`, the phone app opens in a browser. */
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";

import { concurrently, type ConcurrentlyCommandInput } from "concurrently";

import workerCommands from "../server/dev/worker_commands.json";
import { findLanAddress } from "./lanAddress";

const API_PORT = 8000;
const WEB_URL = "http://localhost:5173";
const PREVIEW_PORT = 8082;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

function prepareDatabase(): void {
  if (!existsSync("server/.venv")) {
    console.error("The server's packages are missing: run `pdm install -p server`.");
    process.exit(1);
  }
  const { status, error } = spawnSync("pdm", ["run", "python", "-m", "dev.prepare_database"], {
    cwd: "server",
    stdio: "inherit",
  });
  if (error) console.error("Cannot run pdm: install PDM and add it to PATH.");
  if (status !== 0) process.exit(1);
}

function createServerCommand(name: string, command: string): ConcurrentlyCommandInput {
  // Request logs would scroll Expo's QR code out of view.
  const env = { CORS_ORIGINS: PREVIEW_URL, LOG_LEVEL: process.env.LOG_LEVEL ?? "WARNING" };
  return { name, command: `pdm run ${command}`, cwd: "server", env };
}

function startProcesses(isPreview: boolean): void {
  const lanAddress = findLanAddress(networkInterfaces()) ?? "localhost";
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${API_PORT}`;
  const apiHost = isPreview ? "localhost" : "0.0.0.0";

  console.log(`Web pages:     ${WEB_URL}`);
  console.log(isPreview ? `Phone preview: ${PREVIEW_URL}` : `Phone's API:   ${apiUrl}`);

  // `raw` gives Expo the terminal, for its QR code and keyboard commands.
  const expoCommand = isPreview
    ? { command: `expo start --web --localhost --port ${PREVIEW_PORT} dev`, raw: true }
    : { command: "expo start", env: { EXPO_PUBLIC_API_URL: apiUrl }, raw: true };

  const { result } = concurrently(
    [
      createServerCommand(
        "api",
        `uvicorn --factory sayline.main:create_production_app --host ${apiHost} --port ${API_PORT}`,
      ),
      ...Object.entries(workerCommands).map(([name, command]) =>
        createServerCommand(name, command),
      ),
      { name: "web", command: "npm run --silent dev --workspace web -- --clearScreen false" },
      { name: "expo", ...expoCommand },
    ],
    { killOthersOn: ["success", "failure"], killTimeout: 10_000, successCondition: "first" },
  );
  result.catch(() => (process.exitCode = 1));
}

if (existsSync(".env")) process.loadEnvFile();
prepareDatabase();
startProcesses(process.argv.includes("--preview"));
