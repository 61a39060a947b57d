import { expect, type Page } from "@playwright/test";

import type { ScriptedSocket } from "../../support/live/scriptedSocket";

/** A larger burst delays the progress messages behind it until the client abandons the socket. */
const BATCH_SIZE = 40;

export function sendSentences(socket: ScriptedSocket, first: number, last: number): void {
  for (let number = first; number <= last; number++) {
    socket.sendFinal(`This is sentence ${number} of the talk.`);
  }
}

/** Sends sentences 1 to `sentenceCount`, and resolves when the last one is in view. */
export async function fillSession(
  page: Page,
  socket: ScriptedSocket,
  sentenceCount: number,
): Promise<void> {
  for (let first = 1; first <= sentenceCount; first += BATCH_SIZE) {
    const last = Math.min(first + BATCH_SIZE - 1, sentenceCount);
    sendSentences(socket, first, last);
    await expect(page.getByText(`sentence ${last} of`)).toBeInViewport();
  }
}
