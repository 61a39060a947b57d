import { type ApiClient, getCompleteBytes } from "../api";

export const EXPORT_FORMATS = [
  { format: "txt", label: "Text (TXT)", description: "To read, print or send" },
  { format: "srt", label: "Subtitles (SRT)", description: "For video players and editors" },
  { format: "vtt", label: "Web subtitles (WebVTT)", description: "For video on a web page" },
] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number]["format"];
export type ExportFile = { name: string; mediaType: string; bytes: Uint8Array<ArrayBuffer> };

/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
export type SaveFile = (file: ExportFile) => Promise<void>;

/** Reads the file name of a Content-Disposition header, preferring its RFC 8187 form. */
export function parseFileName(contentDisposition: string): string {
  const encodedName = /filename\*=utf-8''([^;]+)/i.exec(contentDisposition)?.[1];
  if (encodedName) return decodeURIComponent(encodedName);
  const plainName = /filename="([^"]+)"/i.exec(contentDisposition)?.[1];
  if (plainName) return plainName;
  throw new Error(`Content-Disposition has no filename: "${contentDisposition}".`);
}

function requestExport({ transferHttp }: ApiClient, ids: readonly string[], fmt: ExportFormat) {
  const [id] = ids;
  const parseAs = "arrayBuffer";
  return id !== undefined && ids.length === 1
    ? transferHttp.GET("/transcripts/{id}/export", {
        params: { path: { id }, query: { fmt } },
        parseAs,
      })
    : transferHttp.GET("/exports", { params: { query: { id: [...ids], fmt } }, parseAs });
}

/** Downloads one transcript as a file, or several as a zip archive. */
export async function downloadExport(
  api: ApiClient,
  transcriptIds: readonly string[],
  format: ExportFormat,
): Promise<ExportFile> {
  const { data, response } = await requestExport(api, transcriptIds, format);
  return {
    name: parseFileName(response.headers.get("Content-Disposition") ?? ""),
    mediaType: (response.headers.get("Content-Type") ?? "").replace(/;.*/, ""),
    bytes: getCompleteBytes({ data, response }),
  };
}
