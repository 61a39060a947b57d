import { AttentionMonitor } from "../../attention";
import { AudioCapture } from "../audio/AudioCapture";
import { AudioTimeline } from "../audio/AudioTimeline";
import { getLevel } from "../audio/level";
import { type AudioFrame, MAX_SESSION_MS } from "../audio/sampleTime";
import { CaptionLog } from "../captions/CaptionLog";
import { CaptionView } from "../captions/CaptionView";
import type { Rejection } from "../connection/protocol";
import type { LiveDependencies, LiveSettings } from "../dependencies";
import type { LiveState } from "../state";
import type { Edit } from "../sync/journal";
import type { TranscriptSync } from "../sync/TranscriptSync";
import { CaptionStream } from "./CaptionStream";
import type { Conditions } from "./conditions";
import { NoiseDetector } from "./NoiseDetector";
import { StatusReporter } from "./StatusReporter";

const TICK_INTERVAL_MS = 250;
const TIME_LIMIT_WARNING_MS = MAX_SESSION_MS - 5 * 60 * 1000;

export interface SessionListener {
  getSettings(): LiveSettings;
  onStateChange(changes: Partial<LiveState>): void;
  onAnnouncement(text: string): void;
  onAttention(label: string): void;
  /** The session cannot continue and must be stopped. */
  onEnd(reason: Rejection): void;
}

/** One session from Start to Stop: connects the microphone, the server and the captions. */
export class LiveSession {
  readonly capture: AudioCapture;
  readonly view: CaptionView;
  readonly reporter: StatusReporter;
  private readonly timeline: AudioTimeline;
  private readonly log: CaptionLog;
  private readonly stream: CaptionStream;
  private readonly noise = new NoiseDetector();
  private level = 0;
  private stage: "created" | "running" | "stopping" | "closed" = "created";
  private cancelTick = (): void => undefined;

  constructor(
    private readonly dependencies: LiveDependencies,
    readonly sync: TranscriptSync,
    private readonly listener: SessionListener,
  ) {
    const { microphone, clock, haptics } = dependencies.devices;
    const attention = new AttentionMonitor(
      () => listener.getSettings().attention,
      (label) => this.stage === "running" && listener.onAttention(label),
    );
    this.log = new CaptionLog(attention, (text) => {
      if (this.stage === "running" && !this.view.isPaused) listener.onAnnouncement(text);
    });
    this.view = new CaptionView(this.log);
    this.reporter = new StatusReporter(haptics, listener.onAnnouncement);
    this.timeline = new AudioTimeline({
      onFrame: (frame) => this.handleFrame(frame),
      onGap: (range) => this.log.gaps.addLostRanges([range]),
    });
    this.capture = new AudioCapture(microphone, clock, this.timeline);
    this.stream = new CaptionStream(dependencies, sync, this.log, {
      getNextFrameSample: () => this.timeline.frameStartSample,
      onSpeech: () => this.noise.reset(),
      onChange: () => this.publish(),
      onRejection: listener.onEnd,
    });
  }

  /** Connects to the server. Call once `capture` has started. */
  run(): void {
    this.stage = "running";
    this.tick();
  }

  /** Ends capture, and resolves once the server has sent its last finals or has failed to. */
  async stop(): Promise<void> {
    this.stage = "stopping";
    void this.capture.stop();
    this.view.setPaused(false);
    this.publish();
    this.sync.audio.recording?.flush();
    void this.sync.record.update({ endSample: this.timeline.endSample });
    await this.stream.channel.finish();
    this.close();
  }

  /** Releases the microphone, the socket and all timers. */
  close(): void {
    this.stage = "closed";
    this.cancelTick();
    void this.capture.stop();
    this.sync.audio.recording?.flush();
    this.stream.close();
  }

  handleNetworkChange(isOnline: boolean): void {
    if (this.stage !== "created") this.stream.channel.handleNetworkChange(isOnline);
  }

  /** Shows `edit` at once, and journals it until the server has it. */
  applyEdit(edit: Edit): void {
    if (edit.kind === "typedLine") this.log.addTypedLine(edit.id, edit.text, edit.startMs);
    if (edit.kind === "speakerName") this.log.nameSpeaker(edit.speakerKey, edit.label);
    if (edit.kind === "bookmark") this.log.setBookmarked(edit.segmentId, edit.isBookmarked);
    this.view.refreshSnapshot();
    this.sync.addEdit(edit);
    this.stream.sendEdits();
    this.publish();
  }

  publish(): void {
    if (this.stage === "stopping") this.listener.onStateChange(this.view.getState());
    if (this.stage !== "running") return;
    this.listener.onStateChange({
      ...this.view.getState(),
      ...this.reporter.update(this.getConditions()),
      isSavingAudio: this.sync.record.entry.saveAudio && this.stream.isServerSavingAudio,
      level: this.capture.hasSignal && !this.capture.isMuted ? this.level : 0,
      elapsedMs: Math.floor(this.capture.elapsedMs / 1000) * 1000,
    });
  }

  private handleFrame(frame: AudioFrame): void {
    this.level = getLevel(frame.pcm);
    this.noise.recordFrame(frame, this.level);
    this.stream.sendFrame(frame);
    // A background tab throttles timers but not audio, so frames also drive the deadlines.
    if (this.stage === "running") this.stream.channel.tick();
    this.publish();
  }

  private tick(): void {
    const { clock } = this.dependencies.devices;
    this.cancelTick = clock.schedule(TICK_INTERVAL_MS, () => this.tick());
    this.stream.channel.tick();
    if (this.stage !== "running") return;
    this.capture.tick();
    const { signal, isDelayed } = this.stream.channel;
    if (signal !== "good" || isDelayed) this.noise.reset();
    this.publish();
    if (this.capture.elapsedMs >= MAX_SESSION_MS) this.listener.onEnd("timeLimitReached");
  }

  private getConditions(): Conditions {
    const { signal, isAtCapacity, isDelayed } = this.stream.channel;
    const { recording } = this.sync.audio;
    const hasRecordingFailed = !!recording && (recording.hasFailed || !this.sync.record.isStored);
    return {
      signal,
      isAtCapacity,
      isDelayed,
      hasMicrophoneSignal: this.capture.hasSignal,
      isMuted: this.capture.isMuted,
      isPaused: this.view.isPaused,
      isNoisy: this.noise.isNoisy,
      isRecording: !!recording && !hasRecordingFailed,
      hasRecordingFailed,
      isQuotaReached: !!recording && !this.stream.isServerSavingAudio,
      isTimeLimitNear: this.capture.elapsedMs >= TIME_LIMIT_WARNING_MS,
    };
  }
}
