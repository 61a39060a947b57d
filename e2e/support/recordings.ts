import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { expect } from "@playwright/test";
import { getData, type Schemas } from "@sayline/core/api";

import { REPOSITORY_DIRECTORY } from "./environment";
import { synthesizeSpeech } from "./speech";
import type { TestUser } from "./users";

export const JOB_TIMEOUT_MS = 150_000;

/** The shape that Playwright's `setFiles` takes. */
export type TestFile = { name: string; mimeType: string; buffer: Buffer };

export const INTERVIEW_TURNS = [
  "So how did the two of you first start working together?",
  "It was an accident, really. We were both stuck at the same station for five hours.",
  "Five hours is a long time to talk to a stranger.",
  "By the end of it we had the whole plan written on the back of a ticket.",
  "Do you still have that ticket somewhere in the building?",
  "It is framed on the office wall, right next to the front door.",
  "Let us move on to the first year. What was the hardest part?",
  "Finding people who believed in the idea as much as we did.",
];

type RecordingOptions = { name?: string; turnCount?: number; minSeconds?: number };

/** Returns two synthetic voices taking turns. A `name` that ends in .mp4 gives a video. */
export async function createRecording(
  user: TestUser,
  { name = "Interview.m4a", turnCount = 4, minSeconds = 0 }: RecordingOptions = {},
): Promise<TestFile> {
  const directory = await mkdtemp(path.join(tmpdir(), "sayline-recording-"));
  try {
    const wavPaths: string[] = [];
    for (const [index, text] of INTERVIEW_TURNS.slice(0, turnCount).entries()) {
      wavPaths.push(path.join(directory, `${index}.wav`));
      // The encoder slows the second voice by this factor.
      const speed = index % 2 === 0 ? 1 : 1.25;
      await writeFile(wavPaths[index]!, await synthesizeSpeech(user, text, index % 2, speed));
    }
    const outputPath = path.join(directory, name);
    const scriptPath = path.join(__dirname, "encode_recording.py");
    await promisify(execFile)(
      "pdm",
      ["run", "python", scriptPath, outputPath, String(minSeconds), ...wavPaths],
      { cwd: path.join(REPOSITORY_DIRECTORY, "server") },
    );
    return { name, mimeType: "application/octet-stream", buffer: await readFile(outputPath) };
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns a WAV file of silence, which takes 32,000 bytes a second. */
export function createSilence(name: string, seconds: number): TestFile {
  const dataLength = seconds * 32_000;
  const buffer = Buffer.alloc(44 + dataLength);
  buffer.write("RIFF");
  buffer.writeUInt32LE(36 + dataLength, 4);
  buffer.write("WAVEfmt ", 8);
  buffer.writeUInt32LE(16, 16); // Format chunk length.
  buffer.writeUInt16LE(1, 20); // PCM.
  buffer.writeUInt16LE(1, 22); // Channels.
  buffer.writeUInt32LE(16_000, 24); // Sample rate.
  buffer.writeUInt32LE(32_000, 28); // Byte rate.
  buffer.writeUInt16LE(2, 32); // Bytes per frame.
  buffer.writeUInt16LE(16, 34); // Bits per sample.
  buffer.write("data", 36);
  buffer.writeUInt32LE(dataLength, 40);
  return { name, mimeType: "audio/wav", buffer };
}

export function getTranscript({ api }: TestUser, id: string): Promise<Schemas["Transcript"]> {
  return getData(api.http.GET("/transcripts/{id}", { params: { path: { id } } }));
}

export async function listTranscripts({ api }: TestUser): Promise<Schemas["TranscriptSummary"][]> {
  return (await getData(api.http.GET("/transcripts"))).items;
}

/** Uploads a file of at most 8 MiB through the API, and waits until it is ready or has failed. */
export async function uploadRecording(
  user: TestUser,
  { name, buffer }: TestFile,
): Promise<Schemas["Transcript"]> {
  const id = randomUUID();
  const file = { name, sizeBytes: buffer.length };
  const { upload } = await getData(
    user.api.http.POST("/transcripts", { body: { id, source: "file", language: "en", file } }),
  );
  await user.api.transferHttp.PUT("/uploads/{id}", {
    params: {
      path: { id: upload!.id },
      header: { "Content-Range": `bytes 0-${buffer.length - 1}/${buffer.length}` },
    },
    headers: { "Content-Type": "application/octet-stream" },
    body: "",
    bodySerializer: () => new Uint8Array(buffer),
  });
  await expect
    .poll(async () => (await getTranscript(user, id)).status, { timeout: JOB_TIMEOUT_MS })
    .toMatch(/ready|failed/);
  return getTranscript(user, id);
}
