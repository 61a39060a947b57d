import { randomUUID } from "node:crypto";

import { getData, type Schemas } from "@sayline/core/api";

import type { TestFile } from "../../support/recordings";
import type { TestUser } from "../../support/users";

export function createInvalidRecording(name: string): TestFile {
  return { name, mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7 ".repeat(100)) };
}

/** Replaces the text of a transcript with `lines` of a speaker key and text, evenly spaced. */
export function replaceSegments(
  { api }: TestUser,
  { id, revision, title, durationMs }: Schemas["Transcript"],
  lines: [speakerKey: "A" | "B", text: string][],
): Promise<Schemas["Transcript"]> {
  const lineDurationMs = Math.floor(durationMs / lines.length);
  const segments = lines.map(([speakerKey, text], index) => ({
    id: randomUUID(),
    speakerKey,
    text,
    startMs: index * lineDurationMs,
    endMs: (index + 1) * lineDurationMs,
    origin: "speech" as const,
    edited: false,
    isBookmarked: false,
  }));
  const speakers = [
    { key: "A", label: "Host" },
    { key: "B", label: "Speaker 2" },
  ];
  const body = { revision, saveId: randomUUID(), title, segments, speakers };
  return getData(api.http.PUT("/transcripts/{id}", { params: { path: { id } }, body }));
}

/** Returns "Line 0" onward, each followed by `suffix`, with two speakers taking turns. */
export function createNumberedLines(count: number, suffix = ""): ["A" | "B", string][] {
  return Array.from({ length: count }, (_, index) => [
    index % 2 ? "B" : "A",
    `Line ${index}${suffix}`,
  ]);
}
