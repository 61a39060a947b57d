import { randomBytes } from "node:crypto";

import type { KeyValueStore, NetworkMonitor, PlatformServices } from "../platform";

export function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeNetwork(): NetworkMonitor & { setOnline(isOnline: boolean): void } {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

type RouteHandler = (request: Request) => unknown;

/**
 * Returns a `fetch` that answers from `routes`, keyed like "GET /account". A handler returns a
 * `Response` or a JSON body. A request with no route fails like a network error.
 */
export function createFakeFetch(routes: Record<string, RouteHandler>) {
  return async (request: Request): Promise<Response> => {
    const routeKey = `${request.method} ${new URL(request.url).pathname}`;
    const handler = routes[routeKey];
    if (!handler) throw new TypeError(`No route for ${routeKey}.`);
    const result = await handler(request);
    return result instanceof Response ? result : new Response(JSON.stringify(result ?? null));
  };
}

export function createErrorResponse(status: number, code: string, details = {}): Response {
  return new Response(JSON.stringify({ code, message: code, ...details }), { status });
}

export function createTestPlatform(overrides: Partial<PlatformServices> = {}): PlatformServices {
  return {
    apiUrl: "http://localhost",
    fetch: createFakeFetch({}),
    credentials: createMemoryStore(),
    settingsStorage: createMemoryStore(),
    storage: createMemoryStore(),
    network: createFakeNetwork(),
    getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    ...overrides,
  };
}
