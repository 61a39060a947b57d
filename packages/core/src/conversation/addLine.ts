import type { ReplyActions } from "../live/session/actions";

/** Resolves once `text` is in the session's journal. A line needs a transcript, so this may start one. */
export async function addLine(
  actions: ReplyActions,
  text: string,
  saveAudio: boolean,
): Promise<void> {
  await actions.ensureSession({ source: "conversation", saveAudio });
  actions.addTypedLine(text);
}
