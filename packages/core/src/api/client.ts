import createClient, { type Client } from "openapi-fetch";
import { z } from "zod";

import { ApiError, NetworkError } from "./errors";
import type { paths } from "./generated/schema";

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 120_000;

/** Both clients throw `ApiError` for an error status and `NetworkError` for no response. */
export type ApiClient = {
  baseUrl: string;
  getToken: () => string | null;
  http: Client<paths>;
  /** For large bodies (upload chunks, backfill, exports), with a longer timeout. */
  transferHttp: Client<paths>;
};

export type ApiClientOptions = {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server rejects the token that a request carried. */
  onUnauthorized?: () => void;
  fetch?: (request: Request, init: RequestInit) => Promise<Response>;
};

const errorBodySchema = z.looseObject({ code: z.string(), message: z.string() });

async function readApiError(response: Response): Promise<ApiError> {
  // A reverse proxy answers with HTML while the API is down.
  const body = errorBodySchema.safeParse(await response.json().catch(() => null));
  if (!body.success) {
    const code = response.status >= 500 ? "service_unavailable" : "unexpected_response";
    return new ApiError(response.status, code, `HTTP ${response.status} with no error body.`);
  }
  const { code, message, ...details } = body.data;
  return new ApiError(response.status, code, message, details);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { baseUrl, getToken, onUnauthorized, fetch = globalThis.fetch } = options;

  async function sendRequest(request: Request, timeoutMs: number): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set("Authorization", `Bearer ${token}`);

    // Android's HTTP client has no timeout of its own.
    const signal = AbortSignal.any([request.signal, AbortSignal.timeout(timeoutMs)]);
    const response = await fetch(request, { signal }).catch((cause: unknown) => {
      throw new NetworkError(cause);
    });
    if (response.ok) return response;

    const error = await readApiError(response);
    if (token && error.code === "unauthorized") onUnauthorized?.();
    throw error;
  }

  const createHttpClient = (timeoutMs: number): Client<paths> =>
    createClient<paths>({ baseUrl, fetch: (request) => sendRequest(request, timeoutMs) });

  return {
    baseUrl,
    getToken,
    http: createHttpClient(REQUEST_TIMEOUT_MS),
    transferHttp: createHttpClient(TRANSFER_TIMEOUT_MS),
  };
}

/** Returns the body of an `ApiClient` call, which has already thrown if the call failed. */
export async function getData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  return (await request).data as Data;
}

/**
 * Returns the body of a call made with `parseAs: "arrayBuffer"`. Throws `NetworkError` if it is
 * incomplete: on Android, `fetch` resolves with the bytes that arrived before a connection failed.
 */
export function getCompleteBytes({
  data,
  response,
}: {
  data?: ArrayBuffer;
  response: Response;
}): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(data ?? new ArrayBuffer(0));
  const expectedLength = Number(response.headers.get("Content-Length"));
  if (bytes.length < expectedLength && !response.headers.has("Content-Encoding")) {
    throw new NetworkError(new Error(`Received ${bytes.length} of ${expectedLength} bytes.`));
  }
  return bytes;
}
