import type { components } from "./generated/schema";

export {
  type ApiClient,
  type ApiClientOptions,
  createApiClient,
  getCompleteBytes,
  getData,
} from "./client";
export { describeError } from "./describeError";
export { ApiError, hasErrorCode, isTransientError, NetworkError } from "./errors";

export type Schemas = components["schemas"];
