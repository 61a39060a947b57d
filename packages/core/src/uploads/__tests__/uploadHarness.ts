import type { Schemas } from "../../api";
import {
  createErrorResponse,
  createFakeNetwork,
  createTestAccount,
  createTestTranscript,
} from "../../testing";
import type { FileSource, PickedFile } from "../files";
import { UploadManager } from "../UploadManager";

export type Fault = "none" | "dropRequest" | "dropResponse" | "unavailable" | "restart" | Response;

/** One device and a server that takes one upload. Each request consumes one of `faults`. */
export function createUploadHarness(content: Buffer, faults: Fault[] = []) {
  const server = { id: "", isDeleted: false, received: Buffer.alloc(0), creationCount: 0 };
  const files = new Map<string, Buffer>();
  const network = createFakeNetwork();
  const listener = { onAccepted: jest.fn(), onEnded: jest.fn(), onFailed: jest.fn() };

  const getUpload = () => ({
    id: "u1",
    bytesSent: server.received.length,
    bytesTotal: content.length,
  });

  async function handleRequest(request: Request): Promise<Response> {
    if (request.method === "POST") {
      const { id }: Schemas["TranscriptCreate"] = await request.json();
      if (id !== server.id || server.isDeleted) server.creationCount += 1;
      Object.assign(server, { id, isDeleted: false });
    }
    if (server.id === "" || server.isDeleted) return createErrorResponse(404, "not_found");
    if (request.method === "DELETE") server.isDeleted = true;
    if (request.method !== "PUT") {
      const status = server.received.length < content.length ? "uploading" : "queued";
      return Response.json(createTestTranscript({ id: server.id, status, upload: getUpload() }));
    }
    const chunk = Buffer.from(await request.arrayBuffer());
    const offset = server.received.length;
    const expectedRange = `bytes ${offset}-${offset + chunk.length - 1}/${content.length}`;
    if (request.headers.get("Content-Range") !== expectedRange) {
      return createErrorResponse(409, "upload_offset_mismatch", { bytesSent: offset });
    }
    server.received = Buffer.concat([server.received, chunk]);
    return Response.json(getUpload());
  }

  async function fetch(request: Request): Promise<Response> {
    if (!network.isOnline() || request.signal.aborted) throw new TypeError("Request failed");
    const fault = faults.shift() ?? "none";
    if (fault instanceof Response) return fault;
    if (fault === "unavailable") return createErrorResponse(503, "service_unavailable");
    if (fault === "dropRequest") throw new TypeError("Request failed");
    const response = await handleRequest(request);
    if (fault === "restart") await restartApp();
    if (fault !== "none") throw new TypeError("Request failed");
    return response;
  }

  const account = createTestAccount({ fetch, network });
  const fileSource: FileSource = {
    readRange: async (key, start, end) => new Uint8Array(files.get(key)!.subarray(start, end)),
    remove: async (key) => void files.delete(key),
  };
  const file: PickedFile = {
    name: "Call.mp3",
    sizeBytes: content.length,
    durationMs: null,
    retain: async (key) => void files.set(key, content),
    discard: () => undefined,
  };
  let manager = new UploadManager(account, fileSource);

  async function restartApp(): Promise<void> {
    manager.stop();
    manager = new UploadManager(account, fileSource);
    await manager.start(listener);
  }

  return {
    server,
    files,
    file,
    fileSource,
    network,
    listener,
    account,
    restartApp,
    getManager: () => manager,
    getUploads: () => manager.list.getUploads(),
    async startUpload(): Promise<string> {
      await restartApp();
      return manager.addUpload(file, { language: "en", expectedSpeakerCount: null });
    },
  };
}

/** Requires Jest's fake timers. Advances them until `isDone` holds. */
export async function advanceUntil(isDone: () => boolean): Promise<void> {
  for (let step = 0; step < 1000 && !isDone(); step += 1) await jest.advanceTimersByTimeAsync(500);
  expect(isDone()).toBe(true);
}
