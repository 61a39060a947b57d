import type { SaveFile } from "@sayline/core/exports";

/** The browser reads the object URL after the click, so it cannot be revoked at once. */
const REVOKE_DELAY_MS = 60_000;

/** Downloads a same-origin `url`. The response's Content-Disposition overrides `fileName`. */
export function downloadUrl(url: string, fileName: string) {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}

export const downloadFile: SaveFile = async ({ name, mediaType, bytes }) => {
  const url = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }));
  downloadUrl(url, name);
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
};
