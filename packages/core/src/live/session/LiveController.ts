import { formatDateTime } from "../../format";
import { cleanText, MAX_TITLE_LENGTH } from "../../transcripts";
import { withTimeout } from "../clock";
import type { Rejection } from "../connection/protocol";
import type { LiveDependencies, LiveSettings } from "../dependencies";
import { MicrophoneError } from "../devices";
import type { LivePhase, Notice, SaveResult, StartOptions } from "../state";
import { describeNotice, describeStatus } from "../statusText";
import { createJournalEntry } from "../sync/journal";
import { Reconciler } from "../sync/Reconciler";
import { LiveFeed } from "./LiveFeed";
import { LiveSession } from "./LiveSession";

/** After this long, Save returns and the rest is sent in the background. */
const SAVE_TIMEOUT_MS = 15_000;

/** Moves the app's one session through its phases, and hands it to the reconciler at the end. */
export class LiveController {
  readonly feed: LiveFeed;
  readonly reconciler: Reconciler;
  session: LiveSession | null = null;
  /** Waits until no session is on screen. */
  private pendingNotice: Notice | null = null;
  private started: Promise<void> = Promise.resolve();
  private stopped: Promise<void> = Promise.resolve();

  constructor(
    readonly dependencies: LiveDependencies,
    private settings: LiveSettings,
  ) {
    this.feed = new LiveFeed(dependencies.devices);
    this.reconciler = new Reconciler(dependencies, () => this.reportUnsavedAudio());
  }

  get phase(): LivePhase {
    return this.feed.store.getState().phase;
  }

  setSettings(settings: LiveSettings): void {
    this.settings = settings;
  }

  /** Starts reconciliation. The returned function stops everything and keeps the journal. */
  activate(): () => void {
    this.reconciler.reconcile();
    const unsubscribe = this.dependencies.network.subscribe((isOnline) => {
      this.session?.handleNetworkChange(isOnline);
      if (isOnline) this.reconciler.reconcile();
    });
    return () => {
      unsubscribe();
      this.closeSession();
      this.reconciler.releaseAll();
    };
  }

  /** Resolves when the session is running or has failed to start, also if it was already starting. */
  start(options: StartOptions): Promise<void> {
    if (this.phase === "idle") {
      this.started = this.startSession(options, { isMicrophoneRequired: true });
    }
    return this.started;
  }

  /** Starts a session unless one exists. It runs also while the microphone is denied or in use. */
  async ensureSession(options: StartOptions): Promise<void> {
    // A start in progress can still fail.
    await this.started;
    if (this.phase === "idle") {
      this.started = this.startSession(options, { isMicrophoneRequired: false });
    }
    await this.started;
  }

  stop(): void {
    if (this.phase === "starting") this.closeSession();
    if (this.phase !== "running" || !this.session) return;
    this.stopped = this.session.stop();
    const status = describeStatus("stopped", this.feed.store.getState().status.signal, false);
    this.feed.update({ phase: "naming", status, level: 0, notice: null, isSavingAudio: false });
  }

  async save(title: string): Promise<SaveResult | null> {
    if (this.phase !== "naming" || !this.session) return null;
    const { record, transcriptId } = this.session.sync;
    this.feed.update({ phase: "saving" });
    await record.update({ title: cleanText(title, MAX_TITLE_LENGTH) || record.entry.title });

    const completion = this.stopped.then(() => this.reconciler.complete(transcriptId));
    const { clock } = this.dependencies.devices;
    const outcome = await withTimeout(clock, SAVE_TIMEOUT_MS, completion).catch(() => "pending");
    if (outcome === "pending" && !record.isStored) {
      this.feed.update({ phase: "naming", notice: describeNotice("saveFailed") });
      return null;
    }
    this.closeSession();
    if (outcome !== "deleted") return { transcriptId, isSynced: outcome === "saved" };
    this.feed.update({ notice: describeNotice("deleted") });
    return null;
  }

  async discard(): Promise<void> {
    const isJournaled = this.phase === "running" || this.phase === "naming";
    const sync = this.session?.sync;
    if (this.phase !== "saving") this.closeSession();
    if (!isJournaled || !sync) return;
    await sync.record.update({ isDiscarded: true, edits: [] });
    void this.reconciler.complete(sync.transcriptId);
  }

  /** Ends any session, and deletes every journal entry and recording. */
  async clear(): Promise<void> {
    this.closeSession();
    await this.reconciler.clear();
  }

  private async startSession(
    { source, saveAudio }: StartOptions,
    { isMicrophoneRequired }: { isMicrophoneRequired: boolean },
  ): Promise<void> {
    const title = formatDateTime(Date.now());
    const { language } = this.settings;
    const transcriptId = this.dependencies.createId();
    const entry = createJournalEntry({ transcriptId, source, language, saveAudio, title });
    const session = new LiveSession(this.dependencies, this.reconciler.createSync(entry), {
      getSettings: () => this.settings,
      onStateChange: (changes) => this.feed.update(changes),
      onAnnouncement: (text) => this.feed.announce(text),
      onAttention: (label) => this.feed.raiseAttentionAlert(label),
      onEnd: (reason) => this.end(reason),
    });
    this.session = session;
    this.feed.reset({ phase: "starting", source, isSavingAudio: saveAudio, defaultTitle: title });

    try {
      if (isMicrophoneRequired) await session.capture.start();
      else session.capture.startWithRetries();
      if (this.session === session) await this.reconciler.register(session.sync);
    } catch (error) {
      if (this.session === session) this.failStart(error);
    }
    if (this.session !== session) return this.reconciler.removeSession(session.sync);
    this.feed.update({ phase: "running" });
    session.run();
  }

  private end(reason: Rejection): void {
    // A refused transcript has no captions, so only a recording or typed lines are worth saving.
    const entry = this.session?.sync.record.entry;
    const isEmpty = reason === "unsupportedLanguage" && !entry?.saveAudio && !entry?.edits.length;
    if (isEmpty) void this.discard();
    else this.stop();
    const notice = describeNotice(reason);
    this.feed.update({ notice });
    this.feed.announce(notice.title);
    this.dependencies.devices.haptics.vibrate("warning");
  }

  private reportUnsavedAudio(): void {
    const notice = describeNotice("audioNotSaved");
    if (this.session) this.pendingNotice = notice;
    else this.feed.update({ notice });
  }

  private failStart(error: unknown): void {
    this.closeSession();
    const notice = describeNotice("startFailed");
    const detail = error instanceof MicrophoneError ? error.message : notice.detail;
    this.feed.update({ notice: { ...notice, detail } });
    this.feed.announce(`${notice.title}. ${detail}`);
  }

  private closeSession(): void {
    this.session?.close();
    this.session = null;
    this.feed.reset({ notice: this.pendingNotice });
    this.pendingNotice = null;
  }
}
