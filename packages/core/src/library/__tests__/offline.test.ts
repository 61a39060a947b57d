import { createErrorResponse, createFakeFetch, createTestAccount } from "../../testing";
import { cacheTranscript } from "../offlineCache";
import { loadTranscript } from "../transcriptQueries";
import { loadListPage } from "../useTranscriptList";

const TRANSCRIPT = {
  id: "one",
  title: "Café order",
  revision: 1,
  createdAt: "2027-01-06T09:00:00Z",
  segments: [{ text: "A flat white, please." }],
  speakers: [],
};
const ROUTE = "GET /transcripts/one";

async function openTranscriptThenDisconnect() {
  const routes = { [ROUTE]: () => TRANSCRIPT };
  const account = createTestAccount({ fetch: createFakeFetch(routes) });
  await loadTranscript(account, "one");
  delete routes[ROUTE];
  return { account, routes };
}

const listTitles = async (account, query = "") =>
  (await loadListPage(account, { query, sort: "date", offset: 0 })).items.map(({ title }) => title);

test("an opened transcript is readable offline", async () => {
  const { account } = await openTranscriptThenDisconnect();

  expect(await loadTranscript(account, "one")).toEqual({ transcript: TRANSCRIPT, isOffline: true });
});

test("a transcript that was never opened fails offline", async () => {
  await expect(loadTranscript(createTestAccount(), "one")).rejects.toThrow("no response");
});

test("offline search ignores case and accents", async () => {
  const { account } = await openTranscriptThenDisconnect();

  expect(await listTitles(account, "CAFE")).toEqual(["Café order"]);
  expect(await listTitles(account, "tea")).toEqual([]);
});

test("a transcript deleted on another device leaves the cache", async () => {
  const { account, routes } = await openTranscriptThenDisconnect();
  routes[ROUTE] = () => createErrorResponse(404, "not_found");

  await expect(loadTranscript(account, "one")).rejects.toMatchObject({ code: "not_found" });

  expect(await account.storage.getAllKeys()).toEqual([]);
});

test("a response from before a save does not replace the saved offline copy", async () => {
  const { account } = await openTranscriptThenDisconnect();
  await cacheTranscript(account.storage, { ...TRANSCRIPT, revision: 2 });

  await cacheTranscript(account.storage, TRANSCRIPT);

  expect((await loadTranscript(account, "one")).transcript.revision).toBe(2);
});

async function loadListWithoutTranscript(page, getTranscript) {
  const { account, routes } = await openTranscriptThenDisconnect();
  routes["GET /transcripts"] = () => page;
  routes[ROUTE] = getTranscript;
  await listTitles(account);
  await new Promise((resolve) => setTimeout(resolve));
  return account.storage.getAllKeys();
}

test("a deleted transcript leaves the cache when the list skips it", async () => {
  const getTranscript = () => createErrorResponse(404, "not_found");

  expect(await loadListWithoutTranscript({ items: [], nextOffset: null }, getTranscript)).toEqual(
    [],
  );
});

test("a transcript that the list skips stays cached if the server still has it", async () => {
  const keys = await loadListWithoutTranscript({ items: [], nextOffset: null }, () => TRANSCRIPT);

  expect(keys).toContain("transcripts.v1/one");
});

test("a transcript that belongs on a later page is not requested", async () => {
  const getTranscript = jest.fn();
  const items = [{ id: "two", title: "Newer", createdAt: "2027-01-07T09:00:00Z" }];

  await loadListWithoutTranscript({ items, nextOffset: 1 }, getTranscript);

  expect(getTranscript).not.toHaveBeenCalled();
});
