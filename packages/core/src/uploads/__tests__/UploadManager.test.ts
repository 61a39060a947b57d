import { createHash } from "node:crypto";

import * as fc from "fast-check";

import { createErrorResponse } from "../../testing";
import { describeUpload } from "../status";
import { UploadManager } from "../UploadManager";
import { advanceUntil, createUploadHarness, type Fault } from "./uploadHarness";

function createContent(byteCount: number): Buffer {
  return createHash("shake128", { outputLength: byteCount }).digest();
}

const CONTENT = createContent(1_000_000);

/** Returns an upload that has sent its first chunk and is waiting to send the next. */
async function startInterruptedUpload() {
  const harness = createUploadHarness(CONTENT, ["none", "none", "dropRequest"]);
  const transcriptId = await harness.startUpload();
  await advanceUntil(() => harness.getUploads()[0]?.state === "waiting");
  return { ...harness, transcriptId };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("any sequence of drops and restarts delivers each byte once, to one transcript", async () => {
  const fault = fc.constantFrom<Fault>(
    "none",
    "dropRequest",
    "dropResponse",
    "unavailable",
    "restart",
  );
  const property = fc.asyncProperty(
    fc.integer({ min: 1, max: 2_000_000 }),
    fc.array(fault, { maxLength: 20, size: "max" }),
    async (byteCount, faults) => {
      const content = createContent(byteCount);
      const harness = createUploadHarness(content, [...faults]);
      await harness.startUpload();
      await advanceUntil(() => harness.getUploads().length === 0);

      expect(harness.server.received.equals(content)).toBe(true);
      expect(harness.server.creationCount).toBe(1);
      expect(harness.files.size).toBe(0);
      expect(await harness.account.storage.getAllKeys()).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 20_270_110, numRuns: 100 });
});

test("continues from the offset that a 409 names", async () => {
  const harness = createUploadHarness(CONTENT);
  // A request from before a drop lands after the client has read the offset.
  harness.listener.onAccepted.mockImplementation(() => {
    harness.server.received = Buffer.from(CONTENT.subarray(0, 1000));
  });
  await harness.startUpload();
  await advanceUntil(() => harness.getUploads().length === 0);
  expect(harness.server.received.equals(CONTENT)).toBe(true);
});

test("shows the progress so far while it waits for the network", async () => {
  const { getUploads } = await startInterruptedUpload();
  expect(describeUpload(getUploads()[0]!)).toMatchObject({
    label: "Upload paused",
    progress: 0.262144,
  });
});

test("resumes as soon as the network returns", async () => {
  const harness = createUploadHarness(CONTENT);
  harness.network.setOnline(false);
  await harness.startUpload();
  await jest.advanceTimersByTimeAsync(20_000);
  harness.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);
  expect(harness.listener.onAccepted).toHaveBeenCalledTimes(1);
});

test("fails once, with the amount over, if the server refuses the quota", async () => {
  const refusal = createErrorResponse(413, "quota_exceeded", { overageBytes: 3_000_000 });
  const harness = createUploadHarness(CONTENT, [refusal]);
  await harness.startUpload();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(describeUpload(harness.getUploads()[0]!).message).toContain("3 MB more");
  expect(harness.listener.onFailed).toHaveBeenCalledTimes(1);
});

test("fails if the stored file has become shorter", async () => {
  const harness = await startInterruptedUpload();
  harness.files.set(harness.transcriptId, CONTENT.subarray(0, 300_000));
  await advanceUntil(() => harness.getUploads()[0]?.state === "failed");
  expect(describeUpload(harness.getUploads()[0]!).message).toContain("can no longer be read");
});

test("a cancellation made offline reaches the server after a restart", async () => {
  const harness = await startInterruptedUpload();
  harness.network.setOnline(false);
  await harness.getManager().cancelUpload(harness.transcriptId);
  await harness.restartApp();
  harness.network.setOnline(true);
  await advanceUntil(() => harness.getUploads().length === 0);
  expect(harness.server.isDeleted).toBe(true);
  expect(harness.files.size).toBe(0);
});

test("does not recreate a transcript that another device deleted", async () => {
  const harness = await startInterruptedUpload();
  harness.server.isDeleted = true;
  await harness.restartApp();
  await advanceUntil(() => harness.getUploads().length === 0);
  expect(harness.server.creationCount).toBe(1);
});

test("leaves no journal entry if the file cannot be retained", async () => {
  const harness = createUploadHarness(CONTENT);
  harness.file.retain = () => Promise.reject(new Error("No space left"));
  await expect(harness.startUpload()).rejects.toThrow("No space left");
  expect(await harness.account.storage.getAllKeys()).toEqual([]);
});

test("sign-out warns about an unfinished upload, then deletes its file", async () => {
  const { getManager, files } = await startInterruptedUpload();
  expect(await getManager().hasUnsentData()).toBe(true);
  await getManager().clear();
  expect(files.size).toBe(0);
});

test("sign-out also finds the upload that another tab began", async () => {
  const { account, fileSource, files } = await startInterruptedUpload();
  const otherManager = new UploadManager(account, fileSource);
  expect(await otherManager.hasUnsentData()).toBe(true);
  await otherManager.clear();
  expect(files.size).toBe(0);
});

test("reports no failure when another tab has sent the file and removed it", async () => {
  const harness = createUploadHarness(CONTENT);
  harness.listener.onAccepted.mockImplementation(() => {
    harness.server.received = CONTENT;
    harness.files.clear();
  });
  await harness.startUpload();
  await advanceUntil(() => harness.getUploads().length === 0);
  expect(harness.listener.onFailed).not.toHaveBeenCalled();
});
