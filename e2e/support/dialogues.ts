import type { Line } from "./transcripts";

/** Has a misheard name twice, and a first line of two sentences. */
export const MEETING_LINES: Line[] = [
  ["A", "Welcome, Shivon. Please sit down."],
  ["B", "Thank you."],
  ["A", "Shall we start, Shivon?"],
];
