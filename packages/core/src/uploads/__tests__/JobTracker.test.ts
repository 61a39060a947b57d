import type { Transcript } from "../../library";
import {
  createErrorResponse,
  createFakeFetch,
  createTestAccount,
  createTestTranscript,
} from "../../testing";
import { JobTracker } from "../JobTracker";

function createTracker() {
  const server = { status: "processing" as Transcript["status"] | "deleted" };
  const getTranscript = () =>
    server.status === "deleted"
      ? createErrorResponse(404, "not_found")
      : createTestTranscript({ status: server.status });
  const fetch = createFakeFetch({
    "GET /transcripts": () => ({ items: server.status === "processing" ? [getTranscript()] : [] }),
    "GET /transcripts/t1": getTranscript,
  });
  const tracker = new JobTracker(createTestAccount({ fetch }).api);
  const listener = jest.fn();
  tracker.subscribe(listener);
  return { server, tracker, listener };
}

test.each(["ready", "failed"] as const)(
  "reports a %s job once and stops polling",
  async (status) => {
    const { server, tracker, listener } = createTracker();
    await tracker.pollJobs();
    server.status = status;
    await Promise.all([tracker.pollJobs(), tracker.pollJobs()]);
    await tracker.pollJobs();
    expect(listener.mock.calls).toEqual([["t1", expect.objectContaining({ status })]]);
    expect(tracker.hasPendingJobs()).toBe(false);
  },
);

test("reports a watched job that finished before the first poll", async () => {
  const { server, tracker, listener } = createTracker();
  tracker.watchJob("t1");
  server.status = "ready";
  await tracker.pollJobs();
  expect(listener).toHaveBeenCalledTimes(1);
});

test("reports a deleted job with no transcript and stops polling", async () => {
  const { server, tracker, listener } = createTracker();
  await tracker.pollJobs();
  server.status = "deleted";
  await tracker.pollJobs();
  expect(listener.mock.calls).toEqual([["t1", null]]);
  expect(tracker.hasPendingJobs()).toBe(false);
});
