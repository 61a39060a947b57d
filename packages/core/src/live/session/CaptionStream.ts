import { type AudioFrame, toMs } from "../audio/sampleTime";
import type { CaptionLog } from "../captions/CaptionLog";
import { LiveChannel } from "../connection/LiveChannel";
import type { MessageOf, Rejection, ServerMessage } from "../connection/protocol";
import type { LiveDependencies } from "../dependencies";
import { getUncoveredTailStart } from "../sync/backfill";
import { RetryingTask } from "../sync/RetryingTask";
import type { TranscriptSync } from "../sync/TranscriptSync";

export interface StreamListener {
  /** Returns the offset at which the next frame will start. */
  getNextFrameSample(): number;
  onSpeech(): void;
  onChange(): void;
  onRejection(rejection: Rejection): void;
}

/** Sends audio and edits to the server and feeds the log, recovering what each outage missed. */
export class CaptionStream {
  readonly channel: LiveChannel;
  /** False while the server cannot store audio, because of the quota or a full disk. */
  isServerSavingAudio = true;
  private readonly edits: RetryingTask;
  private readonly backfill: RetryingTask;
  /** A request sent into a dead network would hold up the next backfill until it timed out. */
  private backfillAbort = new AbortController();
  private captionedMs = 0;
  /** The first offset of the current connection; null while there is none. */
  private resumeSample: number | null = null;

  constructor(
    dependencies: LiveDependencies,
    private readonly sync: TranscriptSync,
    private readonly log: CaptionLog,
    private readonly listener: StreamListener,
  ) {
    const { devices, getRandom } = dependencies;
    this.edits = new RetryingTask(() => sync.sendEdits(), devices.clock, getRandom);
    this.backfill = new RetryingTask(() => this.recoverMissedAudio(), devices.clock, getRandom);
    this.channel = new LiveChannel(dependencies, sync, {
      onMessage: (message) => this.handleMessage(message),
      onDisconnect: () => this.handleDisconnect(),
      onRejection: (rejection) => listener.onRejection(rejection),
    });
  }

  sendFrame(frame: AudioFrame): void {
    this.sync.audio.append(frame);
    this.channel.sendFrame(frame);
  }

  sendEdits(): void {
    this.edits.request();
  }

  /** Leaves the remaining work to the reconciler. */
  close(): void {
    this.channel.close();
    this.edits.cancel();
    this.backfill.cancel();
    this.backfillAbort.abort();
  }

  private handleMessage(message: ServerMessage): void {
    switch (message.type) {
      case "ready":
        this.resume(message);
        break;
      case "partial":
        this.log.setPartial(message);
        if (message.text) this.listener.onSpeech();
        break;
      case "final":
        this.log.addFinal(message);
        this.captionedMs = Math.max(this.captionedMs, message.endMs);
        this.listener.onSpeech();
        break;
      case "unclear":
        this.log.addUnclear(this.captionedMs);
        break;
      case "progress":
        this.captionedMs = Math.max(this.captionedMs, message.processedMs);
        this.isServerSavingAudio = message.isSavingAudio;
        break;
    }
    this.listener.onChange();
  }

  private handleDisconnect(): void {
    this.resumeSample = null;
    this.backfillAbort.abort();
    this.backfillAbort = new AbortController();
    this.captionedMs = Math.max(this.captionedMs, this.log.partial?.endMs ?? 0);
    this.log.retainPartial();
    this.log.gaps.showOutage(this.captionedMs);
    this.listener.onChange();
  }

  /** Resumes live captions first, then backfills what lies before them. */
  private resume(ready: MessageOf<"ready">): void {
    const frames = this.sync.audio.memory.getReplayFrames(getUncoveredTailStart(ready));
    for (const frame of frames) this.channel.sendFrame(frame);
    this.resumeSample = frames[0]?.startSample ?? this.listener.getNextFrameSample();
    this.captionedMs = Math.max(this.captionedMs, toMs(this.resumeSample));
    this.log.gaps.showRecovery();
    this.edits.request();
    this.backfill.request();
  }

  private async recoverMissedAudio(): Promise<void> {
    const { resumeSample } = this;
    if (resumeSample === null) return;
    if (resumeSample > 0) {
      const lostRanges = await this.sync.backfill(resumeSample, {
        signal: this.backfillAbort.signal,
        onSegments: (segments) => {
          this.log.mergeSegments(segments);
          this.listener.onChange();
        },
      });
      this.log.gaps.addLostRanges(lostRanges);
    }
    if (this.resumeSample === resumeSample) this.log.gaps.clearOutage();
    this.listener.onChange();
  }
}
