/** The server answered with an error body: `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = "ApiError";
  }
}

/** The request produced no response: the network failed, it timed out, or it was aborted. */
export class NetworkError extends Error {
  constructor(cause?: unknown) {
    super("The request produced no response.", { cause });
    this.name = "NetworkError";
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns true if the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  return !(error instanceof ApiError) || error.status >= 500 || [408, 429].includes(error.status);
}
