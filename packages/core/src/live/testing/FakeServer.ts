import { isDeepStrictEqual } from "node:util";

import { ApiError, NetworkError } from "../../api";
import type { AudioChunk } from "../audio/audioSource";
import type { Edit, JournalEntry } from "../sync/journal";
import type { SavedSegment, TranscriptGateway } from "../sync/transcriptGateway";
import type { FakeClock } from "./FakeClock";
import type { FakeSocket } from "./FakeSocket";
import { FakeRecognizer, FakeTranscript } from "./FakeTranscript";

const REQUEST_TIMEOUT_MS = 15_000;

/** A model of the server for unit tests. The end-to-end tests run the real one. */
export class FakeServer implements TranscriptGateway {
  /** `silent` loses everything without an error; `refusing` fails at once. */
  network: "working" | "silent" | "refusing" = "working";
  isAtCapacity = false;
  isRecognizerStalled = false;
  isUploadStalled = false;
  /** This many `start` messages arrive after the server has stopped waiting for them. */
  lateStartCount = 0;
  isSavingAudio = true;
  duplicatesFinals = false;
  httpLatencyMs = 50;
  /** This many requests take effect but lose their response. */
  lostResponseCount = 0;
  /** The newest connection. */
  socket: FakeSocket | null = null;
  readonly transcripts = new Map<string, FakeTranscript>();

  constructor(readonly clock: FakeClock) {}

  /** The first transcript. */
  get transcript(): FakeTranscript {
    const [transcript] = this.transcripts.values();
    if (!transcript) throw new Error("The fake server has no transcript.");
    return transcript;
  }

  create({ transcriptId, title }: JournalEntry) {
    return this.respond(() => {
      if (this.transcripts.has(transcriptId)) return;
      this.transcripts.set(transcriptId, new FakeTranscript(title));
    });
  }

  get(id: string) {
    return this.respond(() => ({ ...this.find(id).coverage, segments: this.find(id).segments }));
  }

  backfill(id: string, { startSample, endSample, bytes, isLast }: AudioChunk) {
    return this.respond(() => {
      const transcript = this.find(id);
      const segments: SavedSegment[] = [];
      const recognizer = new FakeRecognizer(transcript, (segment) => segments.push(segment));
      recognizer.process(startSample, new Int16Array(bytes.slice().buffer));
      if (isLast) recognizer.flush();
      transcript.endSample = Math.max(transcript.endSample, endSample);
      return { ...transcript.coverage, segments, isSavingAudio: this.isSavingAudio };
    });
  }

  applyEdit(id: string, edit: Edit) {
    return this.respond(() => {
      const { edits } = this.find(id);
      if (!edits.some((earlier) => isDeepStrictEqual(earlier, edit))) edits.push(edit);
    });
  }

  finish(id: string, title: string, endSample: number) {
    return this.respond(() => {
      const transcript = this.find(id);
      transcript.status = "ready";
      transcript.title = title;
      transcript.endSample = Math.max(transcript.endSample, endSample);
    });
  }

  remove(id: string) {
    return this.respond(() => void this.transcripts.delete(id));
  }

  private find(id: string): FakeTranscript {
    const transcript = this.transcripts.get(id);
    if (!transcript) throw new ApiError(404, "not_found", `No transcript has id=${id}.`);
    return transcript;
  }

  private async respond<Result>(handle: () => Result): Promise<Result> {
    await this.clock.sleep(this.httpLatencyMs);
    await this.requireNetwork();
    const result = handle();
    await this.clock.sleep(this.httpLatencyMs);
    await this.requireNetwork();
    if (this.lostResponseCount === 0) return result;
    this.lostResponseCount--;
    throw new NetworkError();
  }

  private async requireNetwork(): Promise<void> {
    if (this.network === "working") return;
    if (this.network === "silent") await this.clock.sleep(REQUEST_TIMEOUT_MS);
    throw new NetworkError();
  }
}
