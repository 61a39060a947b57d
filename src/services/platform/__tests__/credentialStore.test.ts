import { createCredentialStore } from "../credentialStore";

test("the token is stored for this device only", async () => {
  const secureStore = { setItemAsync: jest.fn(), WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6 };

  await createCredentialStore(secureStore).setItem("credentials.v1", "token");

  expect(secureStore.setItemAsync).toHaveBeenCalledWith("credentials.v1", "token", {
    keychainAccessible: 6,
  });
});
