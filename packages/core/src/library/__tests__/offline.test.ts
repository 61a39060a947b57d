import { createErrorResponse, createFakeFetch, createTestAccount } from "../../testing";
import { loadTranscript } from "../transcriptQueries";
import { loadListPage } from "../useTranscriptList";

const TRANSCRIPT = {
  id: "one",
  title: "Café order",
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
