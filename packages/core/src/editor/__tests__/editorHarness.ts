import type { Schemas } from "../../api";
import type { Transcript } from "../../library";
import {
  createErrorResponse,
  createFakeFetch,
  createTestAccount,
  createTestTranscript,
} from "../../testing";
import { openDraft } from "../drafts";
import { createTranscriptEditor } from "../editor";

/** Opens an editor on a server that checks `revision` and `saveId` as the API does. */
export function createEditorHarness(overrides: Partial<Transcript> = {}) {
  const server = {
    transcript: createTestTranscript(overrides),
    lastSaveId: "",
    nextFault: null as "dropRequest" | "dropResponse" | null,
    onSave: () => {},
  };

  async function handleSave(request: Request) {
    const { revision, saveId, segments, ...fields }: Schemas["TranscriptSave"] =
      await request.json();
    const fault = server.nextFault;
    server.nextFault = null;
    server.onSave();
    if (fault === "dropRequest") throw new TypeError("Network request failed");
    if (saveId === server.lastSaveId) return server.transcript;
    if (revision !== server.transcript.revision) {
      return createErrorResponse(409, "revision_conflict");
    }
    server.lastSaveId = saveId;
    server.transcript = {
      ...server.transcript,
      ...fields,
      segments: segments.map((item, index) => ({
        ...item,
        index,
        transcriptId: "t1",
        isFinal: true,
      })),
      revision: revision + 1,
    };
    if (fault === "dropResponse") throw new TypeError("Network request failed");
    return server.transcript;
  }

  const account = createTestAccount({
    fetch: createFakeFetch({
      "GET /transcripts/t1": () => server.transcript,
      "PUT /transcripts/t1": handleSave,
    }),
  });
  const dependencies = { ...account, onServerUpdate: () => undefined };

  const openTabIds = new Set<string>();

  /** Opens the editor in a new browser tab on the same storage. */
  async function openTab() {
    const tabs = { currentId: account.createId(), listOpenIds: async () => [...openTabIds] };
    openTabIds.add(tabs.currentId);
    const tabDependencies = { ...dependencies, tabs };
    const { draft, hasMoreDrafts } = await openDraft(tabDependencies, "t1");
    const editor = createTranscriptEditor(server.transcript, draft, tabDependencies);
    return { editor, hasMoreDrafts, close: () => openTabIds.delete(tabs.currentId) };
  }

  return {
    openTab,
    server,
    account,
    editor: createTranscriptEditor(server.transcript, null, dependencies),
    reopenEditor: async () =>
      createTranscriptEditor(
        server.transcript,
        (await openDraft(account, "t1")).draft,
        dependencies,
      ),
    saveOnAnotherDevice(changes: Partial<Transcript>): void {
      server.transcript = {
        ...server.transcript,
        ...changes,
        revision: server.transcript.revision + 1,
      };
      server.lastSaveId = "another-device";
    },
  };
}

export function getTexts({ segments }: { segments: { text: string }[] }): string[] {
  return segments.map(({ text }) => text);
}
