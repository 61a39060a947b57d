import { NetworkError } from "../../api";
import { createFakeFetch, createTestAccount } from "../../testing";
import { downloadExport, parseFileName } from "../download";

test("prefers the UTF-8 file name to its ASCII fallback", () => {
  const header = `attachment; filename="__.srt"; filename*=UTF-8''%E4%BC%9A%E8%AD%B0%3B.srt`;
  expect(parseFileName(header)).toBe("会議;.srt");
});

test("throws for a header with no file name", () => {
  expect(() => parseFileName("attachment")).toThrow("no filename");
});

test.each([
  [["t1"], "/transcripts/t1/export", "?fmt=vtt"],
  [["t1", "t2"], "/exports", "?id=t1&id=t2&fmt=vtt"],
])("downloads %j from %s", async (transcriptIds, path, expectedQuery) => {
  const headers = {
    "Content-Disposition": 'attachment; filename="Export"',
    "Content-Type": "text/vtt; charset=utf-8",
  };
  const fetch = createFakeFetch({
    [`GET ${path}`]: (request) => new Response(new URL(request.url).search, { headers }),
  });
  const file = await downloadExport(createTestAccount({ fetch }).api, transcriptIds, "vtt");
  expect(file).toMatchObject({ name: "Export", mediaType: "text/vtt" });
  expect(new TextDecoder().decode(file.bytes)).toBe(expectedQuery);
});

test("rejects a body that is shorter than its Content-Length", async () => {
  const headers = { "Content-Disposition": 'attachment; filename="Export"', "Content-Length": "9" };
  const fetch = createFakeFetch({
    "GET /transcripts/t1/export": () => new Response("Half", { headers }),
  });
  const download = downloadExport(createTestAccount({ fetch }).api, ["t1"], "txt");
  await expect(download).rejects.toBeInstanceOf(NetworkError);
});
