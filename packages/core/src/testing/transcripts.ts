import type { Transcript } from "../library";

type Segment = Transcript["segments"][number];

const SEGMENT_DURATION_MS = 4000;

/** Returns consecutive 4-second segments with IDs "s0", "s1"… Key "ME" makes a typed line. */
export function createTestSegments(lines: [speakerKey: string, text: string][]): Segment[] {
  return lines.map(([speakerKey, text], index) => {
    const startMs = index * SEGMENT_DURATION_MS;
    const isTyped = speakerKey === "ME";
    return {
      id: `s${index}`,
      transcriptId: "t1",
      index,
      speakerKey,
      startMs,
      endMs: isTyped ? startMs : startMs + SEGMENT_DURATION_MS,
      text,
      origin: isTyped ? "typed" : "speech",
      isFinal: true,
      edited: false,
      isBookmarked: false,
    };
  });
}

/** Returns the ready transcript "t1". Each speaker's label is "Speaker" and its key. */
export function createTestTranscript(overrides: Partial<Transcript> = {}): Transcript {
  const segments =
    overrides.segments ??
    createTestSegments([
      ["A", "Good morning, everyone."],
      ["B", "Good morning."],
      ["A", "Let us start."],
    ]);
  const speakerKeys = [...new Set(segments.map(({ speakerKey }) => speakerKey))];
  return {
    id: "t1",
    userId: "test-user",
    title: "Meeting",
    source: "file",
    language: "en",
    status: "ready",
    durationMs: segments.at(-1)?.endMs ?? 0,
    mediaPath: null,
    mediaType: null,
    hasPlaybackCopy: false,
    saveAudio: false,
    sizeBytes: 0,
    speakerCount: speakerKeys.length,
    revision: 1,
    progressPercent: null,
    errorCode: null,
    errorMessage: null,
    remainingRetryCount: 3,
    upload: null,
    createdAt: "2027-01-06T09:05:00Z",
    updatedAt: "2027-01-06T09:05:00Z",
    speakers: speakerKeys.map((key) => ({ key, label: `Speaker ${key}` })),
    endSample: 0,
    uncoveredRanges: [],
    ...overrides,
    segments,
  };
}
