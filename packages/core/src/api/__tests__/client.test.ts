import { createErrorResponse, createFakeFetch } from "../../testing";
import { createApiClient, describeError, isTransientError, NetworkError } from "..";

function createClient(handler, options = {}) {
  return createApiClient({
    baseUrl: "http://localhost",
    getToken: () => "token",
    fetch: createFakeFetch(handler ? { "GET /account": handler } : {}),
    ...options,
  });
}

const getError = (api) => api.http.GET("/account").catch((error) => error);

test("sends the token as a bearer header", async () => {
  const api = createClient((request) => ({ email: request.headers.get("Authorization") }));

  const { data } = await api.http.GET("/account");

  expect(data.email).toBe("Bearer token");
});

test("throws the code and details of an error body", async () => {
  const api = createClient(() => createErrorResponse(413, "quota_exceeded", { overageBytes: 2e6 }));

  const error = await getError(api);

  expect(error).toMatchObject({ status: 413, code: "quota_exceeded" });
  expect(describeError(error)).toContain("2 MB more");
});

test("treats a proxy's HTML error page as a transient failure", async () => {
  const error = await getError(createClient(() => new Response("<html>", { status: 502 })));

  expect(isTransientError(error)).toBe(true);
  expect(describeError(error)).toContain("not available");
});

test("reports a request with no response as unreachable", async () => {
  const error = await getError(createClient(null));

  expect(error).toBeInstanceOf(NetworkError);
  expect(describeError(error)).toContain("Can't reach server");
});

test("aborts a request when its timeout expires", async () => {
  const timeout = new AbortController();
  jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(timeout.signal);
  const fetch = (_request, { signal }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener("abort", reject);
      timeout.abort();
    });

  expect(await getError(createClient(null, { fetch }))).toBeInstanceOf(NetworkError);
});
