import { type ApiClient, getData, type Schemas } from "../../api";
import type { AudioChunk } from "../audio/audioSource";
import type { Coverage } from "./backfill";
import type { Edit, JournalEntry } from "./journal";

export type SavedSegment = Pick<
  Schemas["Segment"],
  "id" | "speakerKey" | "text" | "startMs" | "endMs"
>;

type CoveredSegments = Coverage & { segments: SavedSegment[] };

/** The HTTP calls of a live session. Each is idempotent, and throws ApiError or NetworkError. */
export interface TranscriptGateway {
  create(entry: JournalEntry): Promise<void>;
  get(transcriptId: string, signal?: AbortSignal): Promise<CoveredSegments>;
  backfill(
    transcriptId: string,
    chunk: AudioChunk,
    signal?: AbortSignal,
  ): Promise<CoveredSegments & { isSavingAudio: boolean }>;
  applyEdit(transcriptId: string, edit: Edit): Promise<unknown>;
  finish(transcriptId: string, title: string, endSample: number): Promise<void>;
  remove(transcriptId: string): Promise<void>;
}

export function createTranscriptGateway({ http, transferHttp }: ApiClient): TranscriptGateway {
  return {
    async create({ transcriptId, source, language, title, saveAudio }) {
      const body = { id: transcriptId, source, language, title, saveAudio };
      await http.POST("/transcripts", { body });
    },

    get: (id, signal) =>
      getData(transferHttp.GET("/transcripts/{id}", { params: { path: { id } }, signal })),

    backfill: (id, { startSample, isLast, bytes }, signal) =>
      getData(
        transferHttp.POST("/transcripts/{id}/backfill", {
          params: { path: { id }, query: { sampleOffset: startSample, isLastChunk: isLast } },
          headers: { "Content-Type": "application/octet-stream" },
          // OpenAPI types a binary body as a string.
          body: "",
          bodySerializer: () => bytes,
          signal,
        }),
      ),

    applyEdit(id, edit) {
      switch (edit.kind) {
        case "typedLine":
          return http.PUT("/transcripts/{id}/typed-lines/{lineId}", {
            params: { path: { id, lineId: edit.id } },
            body: { text: edit.text, startMs: edit.startMs },
          });
        case "speakerName":
          return http.PUT("/transcripts/{id}/speakers/{key}", {
            params: { path: { id, key: edit.speakerKey } },
            body: { label: edit.label },
          });
        case "bookmark":
          return http.PUT("/transcripts/{id}/segments/{segmentId}/bookmark", {
            params: { path: { id, segmentId: edit.segmentId } },
            body: { isBookmarked: edit.isBookmarked },
          });
      }
    },

    async finish(id, title, endSample) {
      const body = { title, endSample };
      await http.POST("/transcripts/{id}/finish", { params: { path: { id } }, body });
    },

    async remove(id) {
      await http.DELETE("/transcripts/{id}", { params: { path: { id } } });
    },
  };
}
