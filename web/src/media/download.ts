import type { SaveFile } from "@sayline/core/exports";

/** The browser reads the object URL after the click, so it cannot be revoked at once. */
const REVOKE_DELAY_MS = 60_000;

export const downloadFile: SaveFile = async ({ name, mediaType, bytes }) => {
  const url = URL.createObjectURL(new Blob([bytes.slice()], { type: mediaType }));
  const link = document.createElement("a");
  link.href = url;
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
};
