import { cacheTranscript } from "../../library/offlineCache";
import {
  createErrorResponse,
  createFakeFetch,
  createTestPlatform,
  createTestTranscript,
} from "../../testing";
import { hasUnsentData } from "../account";
import { AuthController } from "../AuthController";

const CREDENTIALS = { email: "user@example.com", password: "password" };

async function signIn(routes = {}, overrides = {}) {
  const platform = createTestPlatform({
    ...overrides,
    fetch: createFakeFetch({
      "POST /auth/login": () => ({ token: "token", user: { id: "id", email: CREDENTIALS.email } }),
      ...routes,
    }),
  });
  const auth = new AuthController(platform);
  await auth.signIn(CREDENTIALS);
  return { platform, auth, account: auth.store.getState().account };
}

const rejectToken = () => createErrorResponse(401, "unauthorized");

async function sendRejectedRequest(account) {
  await account.api.http.GET("/account").catch(() => undefined);
  await jest.advanceTimersByTimeAsync(0);
}

/** Registers device data until the session ends, as a mounted provider does. */
function mountFeature({ auth, account }) {
  const feature = { hasUnsentData: () => false, clear: jest.fn() };
  account.deviceData.add(feature);
  auth.store.subscribe(() => account.deviceData.delete(feature));
  return feature;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function restartApp(platform) {
  const auth = new AuthController(platform);
  await auth.restoreSession();
  return auth.store.getState();
}

test("a session survives a restart with no network", async () => {
  const { platform } = await signIn();

  const state = await restartApp({ ...platform, fetch: createFakeFetch({}) });

  expect(state.account.api.getToken()).toBe("token");
});

test("an unreadable keychain leads to sign-in", async () => {
  const credentials = { getItem: () => Promise.reject(new Error("Could not decrypt.")) };

  expect(await restartApp(createTestPlatform({ credentials }))).toEqual({ status: "signedOut" });
});

test("sign-out revokes the token and discards it", async () => {
  const logout = jest.fn();
  const { platform, auth, account } = await signIn({ "POST /auth/logout": logout });

  await auth.signOut(account);

  expect(logout).toHaveBeenCalledTimes(1);
  expect((await restartApp(platform)).status).toBe("signedOut");
});

test("sign-out clears the device even if the server is unreachable", async () => {
  const { platform, auth, account } = await signIn();
  const clear = jest.fn();
  account.deviceData.add({ hasUnsentData: () => false, clear });
  await account.storage.setItem("draft", "text");

  await auth.signOut(account);

  expect(clear).toHaveBeenCalled();
  expect(await platform.storage.getAllKeys()).toEqual([]);
});

test("a write that finishes after sign-out leaves nothing on the device", async () => {
  const { platform, auth, account } = await signIn();
  await auth.signOut(account);

  await account.storage.setItem("transcript", "text");

  expect(await platform.storage.getAllKeys()).toEqual([]);
});

test("a revoked token signs out but keeps unsent data for the next sign-in", async () => {
  const { auth, account } = await signIn({
    "GET /account": () => createErrorResponse(401, "unauthorized"),
  });
  await account.storage.setItem("journal", "unsent");

  await account.api.http.GET("/account").catch(() => undefined);
  expect(auth.store.getState()).toEqual({ status: "signedOut", reason: "sessionEnded" });

  await auth.signIn(CREDENTIALS);
  expect(await auth.store.getState().account.storage.getItem("journal")).toBe("unsent");
});

test("a failed account deletion keeps the session and the device data", async () => {
  const { auth, account } = await signIn();
  await account.storage.setItem("draft", "text");

  await expect(auth.deleteAccount(account)).rejects.toThrow();

  expect(auth.store.getState().status).toBe("signedIn");
  expect(await account.storage.getItem("draft")).toBe("text");
});

test("unsent data of any feature is reported", async () => {
  const { account } = await signIn();
  account.deviceData.add({ hasUnsentData: () => false, clear() {} });
  account.deviceData.add({ hasUnsentData: async () => true, clear() {} });

  expect(await hasUnsentData(account)).toBe(true);
});

test("a revoked token removes the offline copies of transcripts", async () => {
  const { platform, account } = await signIn({ "GET /account": rejectToken });
  await cacheTranscript(account.storage, createTestTranscript());

  await sendRejectedRequest(account);

  expect(await platform.storage.getAllKeys()).toEqual([]);
});

test("a revoked token leaves the newer token of another tab stored", async () => {
  const { platform, account } = await signIn({ "GET /account": rejectToken });
  const fetch = createFakeFetch({
    "POST /auth/login": () => ({ token: "newer", user: { id: "id", email: CREDENTIALS.email } }),
  });
  await new AuthController({ ...platform, fetch }).signIn(CREDENTIALS);

  await sendRejectedRequest(account);

  expect((await restartApp(platform)).status).toBe("signedIn");
});

test("deletion clears the device although another request is rejected first", async () => {
  const session = await signIn({
    "GET /account": rejectToken,
    "DELETE /account": () => sendRejectedRequest(session.account),
  });
  const feature = mountFeature(session);

  await session.auth.deleteAccount(session.account);

  expect(feature.clear).toHaveBeenCalled();
});

test("a deletion whose response was lost clears the device at the next rejection", async () => {
  const { platform, auth, account } = await signIn({ "GET /account": rejectToken });
  await account.storage.setItem("draft", "text");
  await auth.deleteAccount(account).catch(() => undefined);

  await sendRejectedRequest(account);

  expect(await platform.storage.getAllKeys()).toEqual([]);
});

test("a deletion with a revoked token is not reported as done", async () => {
  const { auth, account } = await signIn({ "DELETE /account": rejectToken });

  await expect(auth.deleteAccount(account)).rejects.toThrow();

  expect(auth.store.getState()).toEqual({ status: "signedOut", reason: "sessionEnded" });
});

test("sign-out does not wait for a server that never answers", async () => {
  const { auth, account } = await signIn({ "POST /auth/logout": () => new Promise(() => {}) });

  void auth.signOut(account);
  await jest.advanceTimersByTimeAsync(3000);

  expect(auth.store.getState().status).toBe("signedOut");
});

test("sign-out in one tab clears and signs out the other", async () => {
  const listeners = [];
  const signOutChannel = {
    publish: (userId) => listeners.forEach((listener) => listener(userId)),
    subscribe: (listener) => void listeners.push(listener),
  };
  const { platform, auth, account } = await signIn({}, { signOutChannel });
  const otherAuth = new AuthController(platform);
  await otherAuth.restoreSession();
  const feature = mountFeature({ auth: otherAuth, account: otherAuth.store.getState().account });

  await auth.signOut(account);
  await jest.advanceTimersByTimeAsync(0);

  expect(feature.clear).toHaveBeenCalled();
  expect(otherAuth.store.getState().status).toBe("signedOut");
});
