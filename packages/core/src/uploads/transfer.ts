import { type ApiClient, getData, hasErrorCode } from "../api";
import type { Transcript } from "../library";
import type { FileSource } from "./files";
import type { JournalEntry } from "./journal";

/** Chunks start small, so that a slow link finishes each one, and grow while they are quick. */
const MIN_CHUNK_BYTES = 256 * 1024;
const MAX_CHUNK_BYTES = 8 * 1024 * 1024;
const QUICK_CHUNK_MS = 1500;

export class FileReadError extends Error {
  constructor(key: string, start: number, end: number, cause?: unknown) {
    super(`Could not read bytes ${start} to ${end} of upload file ${key}.`, { cause });
    this.name = "FileReadError";
  }
}

/** Creates the transcript, or fetches it if it exists. Its `upload` holds the offset to send. */
export function openUpload({ http }: ApiClient, entry: JournalEntry): Promise<Transcript> {
  const { transcriptId: id, fileName: name, sizeBytes, expectedSpeakerCount, language } = entry;
  if (entry.isRegistered)
    return getData(http.GET("/transcripts/{id}", { params: { path: { id } } }));
  const file = { name, sizeBytes, expectedSpeakerCount };
  return getData(http.POST("/transcripts", { body: { id, source: "file", language, file } }));
}

/** Returns true if `error` arose because the transcript `id` takes no more bytes. */
export async function hasUploadEnded(api: ApiClient, id: string, error: unknown): Promise<boolean> {
  if (!(error instanceof FileReadError)) {
    return hasErrorCode(error, "not_found") || hasErrorCode(error, "upload_expired");
  }
  // Another tab removes the file once it has sent the last byte or cancelled the upload.
  return getData(api.http.GET("/transcripts/{id}", { params: { path: { id } } })).then(
    ({ status }) => status !== "uploading",
    (cause: unknown) => hasErrorCode(cause, "not_found"),
  );
}

async function readChunk(fileSource: FileSource, key: string, start: number, end: number) {
  const bytes = await fileSource.readRange(key, start, end).catch((cause: unknown) => {
    throw new FileReadError(key, start, end, cause);
  });
  if (bytes.length !== end - start) throw new FileReadError(key, start, end);
  return bytes;
}

export type TransferOptions = {
  api: ApiClient;
  fileSource: FileSource;
  transcriptId: string;
  upload: NonNullable<Transcript["upload"]>;
  signal: AbortSignal;
  onProgress: (bytesSent: number) => void;
};

/** Sends the bytes that the server lacks. Rejects at the first failed request. */
export async function sendRemainingBytes(options: TransferOptions): Promise<void> {
  const { api, fileSource, transcriptId, upload, signal, onProgress } = options;
  let offset = upload.bytesSent;
  let chunkBytes = MIN_CHUNK_BYTES;

  while (offset < upload.bytesTotal) {
    const end = Math.min(offset + chunkBytes, upload.bytesTotal);
    const bytes = await readChunk(fileSource, transcriptId, offset, end);
    const startTime = Date.now();
    try {
      const request = api.transferHttp.PUT("/uploads/{id}", {
        params: {
          path: { id: upload.id },
          header: { "Content-Range": `bytes ${offset}-${end - 1}/${upload.bytesTotal}` },
        },
        headers: { "Content-Type": "application/octet-stream" },
        // OpenAPI types a binary body as a string, so the bytes go through the serializer.
        body: "",
        bodySerializer: () => bytes,
        signal,
      });
      offset = (await getData(request)).bytesSent;
    } catch (error) {
      if (!hasErrorCode(error, "upload_offset_mismatch")) throw error;
      offset = Number(error.details.bytesSent);
    }
    onProgress(offset);
    if (Date.now() - startTime < QUICK_CHUNK_MS) {
      chunkBytes = Math.min(chunkBytes * 2, MAX_CHUNK_BYTES);
    }
  }
}
