import { createErrorResponse, createFakeFetch, createTestPlatform } from "../../testing";
import { hasUnsentData } from "../account";
import { AuthController } from "../AuthController";

const CREDENTIALS = { email: "user@example.com", password: "password" };

async function signIn(routes = {}) {
  const platform = createTestPlatform({
    fetch: createFakeFetch({
      "POST /auth/login": () => ({ token: "token", user: { id: "id", email: CREDENTIALS.email } }),
      ...routes,
    }),
  });
  const auth = new AuthController(platform);
  await auth.signIn(CREDENTIALS);
  return { platform, auth, account: auth.store.getState().account };
}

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
