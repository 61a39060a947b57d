import { z } from "zod";

import type { Transcript } from "../library";
import { cleanText, MAX_SPEAKER_LABEL_LENGTH, MAX_TITLE_LENGTH } from "../transcripts";

const segmentSchema = z.object({
  id: z.string(),
  speakerKey: z.string(),
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
  origin: z.enum(["speech", "typed"]),
  edited: z.boolean(),
  isBookmarked: z.boolean(),
});

const speakerSchema = z.object({ key: z.string(), label: z.string() });

/** The editable part of a transcript. Edits copy it and share every unchanged segment. */
export const documentSchema = z.object({
  title: z.string(),
  segments: z.array(segmentSchema),
  speakers: z.array(speakerSchema),
});

export type EditorSegment = z.infer<typeof segmentSchema>;
export type EditorSpeaker = z.infer<typeof speakerSchema>;
export type EditorDocument = z.infer<typeof documentSchema>;

export const titleSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, "Enter a title.")
  .max(MAX_TITLE_LENGTH, `Use ${MAX_TITLE_LENGTH} characters or fewer.`);

export const speakerLabelSchema = z
  .string()
  .overwrite(cleanText)
  .min(1, "Enter a name.")
  .max(MAX_SPEAKER_LABEL_LENGTH, `Use ${MAX_SPEAKER_LABEL_LENGTH} characters or fewer.`);

export function createDocument({ title, segments, speakers }: Transcript): EditorDocument {
  return {
    title,
    segments: segments.map((segment) => ({
      id: segment.id,
      speakerKey: segment.speakerKey,
      startMs: segment.startMs,
      endMs: segment.endMs,
      text: segment.text,
      origin: segment.origin,
      edited: segment.edited,
      isBookmarked: segment.isBookmarked,
    })),
    speakers: speakers.map(({ key, label }) => ({ key, label })),
  };
}

/** Returns the document as it is saved: edited text is cleaned, and emptied segments are removed. */
export function normalizeDocument(document: EditorDocument): EditorDocument {
  const segments = document.segments
    .map((segment) => (segment.edited ? { ...segment, text: cleanText(segment.text) } : segment))
    .filter((segment) => segment.text !== "");
  return removeUnusedSpeakers({ ...document, segments });
}

export function removeUnusedSpeakers(document: EditorDocument): EditorDocument {
  const usedKeys = new Set(document.segments.map((segment) => segment.speakerKey));
  return { ...document, speakers: document.speakers.filter(({ key }) => usedKeys.has(key)) };
}
