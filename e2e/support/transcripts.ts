import { randomUUID } from "node:crypto";

import { getData, type Schemas } from "@sayline/core/api";

import type { TestUser } from "./users";

const SAMPLES_PER_MS = 16;

export type Line = [speakerKey: string, text: string];

type TranscriptOptions = {
  title: string;
  source?: "live" | "conversation";
  /** Each line is spoken text, or a speaker key and its text. Key "ME" makes a typed line. */
  lines?: (string | Line)[];
  lineDurationMs?: number;
  /** The length of the session. No audio is sent, so the transcript shows it as a gap. */
  durationMs?: number;
};

/** Creates a finished transcript with the given text and no media, through the public API. */
export async function createTranscript(
  { api }: TestUser,
  {
    title,
    source = "live",
    lines = ["Good morning."],
    lineDurationMs = 4000,
    durationMs = 0,
  }: TranscriptOptions,
): Promise<Schemas["Transcript"]> {
  const id = randomUUID();
  const params = { path: { id } };
  await api.http.POST("/transcripts", { body: { id, source, language: "en" } });
  await api.http.POST("/transcripts/{id}/finish", {
    params,
    body: { title, endSample: durationMs * SAMPLES_PER_MS },
  });
  const { revision } = await getData(api.http.GET("/transcripts/{id}", { params }));

  const segments = lines.map((line, index): Schemas["SegmentInput"] => {
    const [speakerKey, text] = typeof line === "string" ? ["A", line] : line;
    const isTyped = speakerKey === "ME";
    const startMs = index * lineDurationMs;
    const endMs = isTyped ? startMs : startMs + lineDurationMs;
    const origin = isTyped ? "typed" : "speech";
    return {
      id: randomUUID(),
      speakerKey,
      text,
      startMs,
      endMs,
      origin,
      edited: false,
      isBookmarked: false,
    };
  });
  const speakers = [...new Set(segments.map((segment) => segment.speakerKey))].map((key) => ({
    key,
    label: key === "ME" ? "Me" : `Speaker ${key.charCodeAt(0) - "A".charCodeAt(0) + 1}`,
  }));
  const body = { revision, saveId: randomUUID(), title, segments, speakers };
  return getData(api.http.PUT("/transcripts/{id}", { params, body }));
}

/** Saves a new revision of `transcript` with another title, as a second device would. */
export async function renameOnAnotherDevice(
  { api }: TestUser,
  transcript: Schemas["Transcript"],
  title: string,
): Promise<void> {
  const { id, revision, segments, speakers } = transcript;
  const body = { revision, saveId: randomUUID(), title, segments, speakers };
  await api.http.PUT("/transcripts/{id}", { params: { path: { id } }, body });
}
