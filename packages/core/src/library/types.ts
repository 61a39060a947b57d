import type { Schemas } from "../api";

export type Transcript = Schemas["Transcript"];
export type TranscriptSummary = Schemas["TranscriptSummary"];
export type TranscriptListItem = Schemas["TranscriptPage"]["items"][number];
export type LibrarySort = "date" | "title";
