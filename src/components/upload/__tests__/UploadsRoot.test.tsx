import type { Transcript } from "@sayline/core/library";
import {
  createErrorResponse,
  createFakeFetch,
  createTestAccount,
  createTestTranscript,
} from "@sayline/core/testing";
import { act, screen } from "@testing-library/react-native";

import type { AppServices } from "@/services/ServicesContext";
import { renderScreen } from "@/testing/renderScreen";

import { JobView } from "../JobView";
import { UploadsRoot } from "../UploadsRoot";

const SERVICES = { media: { shareSheet: {} }, live: {} } as AppServices;

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Shows a job that is processing. Tests change `server` to move it on. */
async function openJob() {
  const server = {
    job: { status: "processing", progressPercent: 10 } as Partial<Transcript> | null,
    isReachable: true,
    pollCount: 0,
  };
  const fetch = createFakeFetch({
    "GET /transcripts": () => {
      if (!server.isReachable) throw new TypeError("Network request failed");
      server.pollCount += 1;
      return {
        items: server.job?.status === "processing" ? [createTestTranscript(server.job)] : [],
      };
    },
    "GET /transcripts/t1": () =>
      server.job ? createTestTranscript(server.job) : createErrorResponse(404, "not_found"),
  });
  renderScreen(
    <UploadsRoot>
      <JobView transcriptId="t1" onDeleted={jest.fn()} />
    </UploadsRoot>,
    { account: createTestAccount({ fetch }), services: SERVICES },
  );
  await screen.findByText("Processing 10%");
  return server;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("polls every 3 seconds while a job is pending", async () => {
  const server = await openJob();
  server.pollCount = 0;
  await advanceTime(9000);
  expect(server.pollCount).toBe(3);
});

test("shows the progress of the latest poll", async () => {
  const server = await openJob();
  server.job = { status: "processing", progressPercent: 62 };
  await advanceTime(3000);
  expect(await screen.findByText("Processing 62%")).toBeTruthy();
});

test.each([
  ["ready", "“Meeting” is ready"],
  ["failed", "“Meeting” could not be captioned"],
] as const)("shows a toast for a %s job", async (status, expectedMessage) => {
  const server = await openJob();
  server.job = { status };
  await advanceTime(3000);
  expect(await screen.findByText(expectedMessage)).toBeTruthy();
});

test("stops polling once no job is pending", async () => {
  const server = await openJob();
  server.job = { status: "ready" };
  await advanceTime(3000);
  server.pollCount = 0;
  await advanceTime(30_000);
  expect(server.pollCount).toBe(0);
});

test("says that the state may be out of date while polls fail", async () => {
  const server = await openJob();
  server.isReachable = false;
  await advanceTime(3000);
  expect(await screen.findByText(/may be out of date/)).toBeTruthy();
});

test("says so if the job was deleted on another device", async () => {
  const server = await openJob();
  server.job = null;
  await advanceTime(3000);
  expect(await screen.findByText(/no longer in your library/)).toBeTruthy();
});

test("offers only Delete after the last retry", async () => {
  const server = await openJob();
  server.job = { status: "failed", remainingRetryCount: 0 };
  await advanceTime(3000);
  expect(await screen.findByText(/It can only be deleted now/)).toBeTruthy();
  expect(screen.queryByLabelText("Retry")).toBeNull();
});
