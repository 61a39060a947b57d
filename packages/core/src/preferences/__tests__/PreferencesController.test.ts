import * as fc from "fast-check";

import { createApiClient } from "../../api";
import { createFakeFetch, createMemoryStore, TEST_PREFERENCES } from "../../testing";
import { PreferencesController } from "../PreferencesController";

function createSetup() {
  const server = { preferences: TEST_PREFERENCES, isReachable: true, onPatch() {} };
  const storage = createMemoryStore();
  const fetchFromServer = createFakeFetch({
    "GET /preferences": () => server.preferences,
    async "PATCH /preferences"(request) {
      server.preferences = { ...server.preferences, ...(await request.json()) };
      server.onPatch();
      return server.preferences;
    },
  });
  const fetch = (request) => (server.isReachable ? fetchFromServer(request) : Promise.reject());
  const api = createApiClient({ baseUrl: "http://localhost", getToken: () => "token", fetch });

  async function launchApp() {
    const controller = new PreferencesController(api, storage);
    await controller.start();
    // With no timers running, each test decides when a sync happens.
    controller.stop();
    return controller;
  }
  return { server, launchApp };
}

const getPreferences = (controller) => controller.store.getState().preferences;

test("the cached preferences load with no network", async () => {
  const { server, launchApp } = createSetup();
  await launchApp();
  server.isReachable = false;

  expect(getPreferences(await launchApp())).toEqual(TEST_PREFERENCES);
});

test("a change does not overwrite another section that changed on another device", async () => {
  const { server, launchApp } = createSetup();
  const controller = await launchApp();
  server.preferences = { ...server.preferences, quickPhrases: ["Hello"] };

  controller.update({ vocabulary: ["Ibuprofen"] });
  await controller.sync();

  expect(getPreferences(controller)).toMatchObject({
    quickPhrases: ["Hello"],
    vocabulary: ["Ibuprofen"],
  });
});

test("a change made during a request is not reverted by its response", async () => {
  const { server, launchApp } = createSetup();
  const controller = await launchApp();
  server.onPatch = () => controller.update({ vocabulary: ["second"] });

  controller.update({ vocabulary: ["first"] });
  await controller.sync();

  expect(controller.store.getState()).toMatchObject({
    preferences: { vocabulary: ["second"] },
    unsentSections: ["vocabulary"],
  });
});

test("the last change reaches the server through any outages and restarts", async () => {
  const steps = fc.array(fc.constantFrom("update", "sync", "restart", "toggleNetwork"), {
    size: "medium",
  });
  await fc.assert(
    fc.asyncProperty(steps, async (stepNames) => {
      const { server, launchApp } = createSetup();
      let controller = await launchApp();
      let expectedVocabulary = [];

      for (const [index, step] of stepNames.entries()) {
        if (step === "sync") await controller.sync();
        if (step === "restart") controller = await launchApp();
        if (step === "toggleNetwork") server.isReachable = !server.isReachable;
        if (step === "update") {
          expectedVocabulary = [`word ${index}`];
          controller.update({ vocabulary: expectedVocabulary });
        }
        expect(getPreferences(controller).vocabulary).toEqual(expectedVocabulary);
      }
      server.isReachable = true;
      await controller.sync();

      expect(server.preferences.vocabulary).toEqual(expectedVocabulary);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test.each([true, false])(
  "sign-out sends a change or warns (isReachable=%s)",
  async (isReachable) => {
    const { server, launchApp } = createSetup();
    const controller = await launchApp();
    server.isReachable = isReachable;

    controller.update({ vocabulary: ["Ibuprofen"] });

    expect(await controller.hasUnsentData()).toBe(!isReachable);
  },
);
