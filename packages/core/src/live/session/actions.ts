import { cleanText, MAX_SPEAKER_LABEL_LENGTH } from "../../transcripts";
import { MAX_SESSION_MS } from "../audio/sampleTime";
import type { LiveActions, StartOptions } from "../state";
import type { LiveController } from "./LiveController";

/** What Conversation needs from the session. */
export interface ReplyActions {
  /** Starts a session if there is none, even without a microphone. Never rejects. */
  ensureSession(options: StartOptions): Promise<void>;
  /** Does nothing unless a session is running. `text` must be clean; see `cleanText`. */
  addTypedLine(text: string): void;
  /** Resolves once the microphone has been released or restarted. Muted time is sent as zeros. */
  setMuted(isMuted: boolean): Promise<void>;
}

export function createLiveActions(controller: LiveController): LiveActions & ReplyActions {
  return {
    start: (options) => controller.start(options),
    ensureSession: (options) => controller.ensureSession(options),
    stop: () => controller.stop(),
    save: (title) => controller.save(title),
    discard: () => controller.discard(),

    setPaused(isPaused) {
      controller.session?.view.setPaused(isPaused);
      controller.session?.publish();
    },

    setInterrupted(isInterrupted) {
      void controller.session?.capture.setSuspended("interrupted", isInterrupted);
      // The system may end a backgrounded app without notice.
      controller.session?.sync.audio.recording?.flush();
      controller.session?.publish();
    },

    async setMuted(isMuted) {
      const applied = controller.session?.capture.setSuspended("muted", isMuted);
      controller.session?.publish();
      await applied;
    },

    dismissNotice() {
      if (controller.phase !== "running") controller.feed.update({ notice: null });
      controller.session?.reporter.dismissNotice();
      controller.session?.publish();
    },

    nameSpeaker(speakerKey, name) {
      const label = cleanText(name, MAX_SPEAKER_LABEL_LENGTH);
      if (label) controller.session?.applyEdit({ kind: "speakerName", speakerKey, label });
    },

    setBookmarked(segmentId, isBookmarked) {
      controller.session?.applyEdit({ kind: "bookmark", segmentId, isBookmarked });
    },

    addTypedLine(text) {
      const { session, phase, dependencies } = controller;
      if (!session || phase !== "running") return;
      const startMs = Math.min(Math.floor(session.capture.elapsedMs), MAX_SESSION_MS);
      session.applyEdit({ kind: "typedLine", id: dependencies.createId(), text, startMs });
    },
  };
}
