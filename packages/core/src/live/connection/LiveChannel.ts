import { hasErrorCode } from "../../api";
import type { AudioFrame } from "../audio/sampleTime";
import { getBackoffMs } from "../backoff";
import type { LiveDependencies } from "../dependencies";
import type { Signal } from "../state";
import type { TranscriptSync } from "../sync/TranscriptSync";
import { Connection } from "./Connection";
import {
  CLOSE_AT_CAPACITY,
  CLOSE_UNAUTHORIZED,
  type Rejection,
  REJECTIONS,
  type ServerMessage,
  START_MESSAGE_TIMEOUT_MS,
} from "./protocol";

const FIRST_CONNECTION_GRACE_MS = 5000;
const ATTEMPT_TIMEOUT_MS = 8000;
const MAX_RECONNECT_DELAY_MS = 4000;
/** A connection that fails sooner keeps increasing the backoff. */
const STABLE_CONNECTION_MS = 15_000;
/** After ticks this far apart, messages may be queued behind the tick, so timeouts get a grace period. */
const BLOCKED_THREAD_MS = 2000;
const QUEUED_MESSAGE_GRACE_MS = 1000;

export interface ChannelListener {
  onMessage(message: ServerMessage): void;
  onDisconnect(): void;
  onRejection(rejection: Rejection): void;
}

interface Attempt {
  startedAt: number;
  /** Null while the transcript is being created. */
  connection: Connection | null;
}

/** A session's link to the server: one connection at a time, replaced whenever it fails. */
export class LiveChannel {
  isAtCapacity = false;
  private attempt: Attempt | null = null;
  private failureCount = 0;
  private nextAttemptAt = 0;
  private lastTickAt = Infinity;
  private unblockedAt = -Infinity;
  private isClosing = false;
  private onClosed: (() => void) | null = null;

  constructor(
    private readonly dependencies: LiveDependencies,
    private readonly sync: Pick<TranscriptSync, "transcriptId" | "createTranscript">,
    private readonly listener: ChannelListener,
  ) {}

  get signal(): Signal {
    if (this.readyConnection) return this.readyConnection.isWeak ? "weak" : "good";
    const isFirstAttempt = this.failureCount === 0 && this.dependencies.network.isOnline();
    return isFirstAttempt && this.attemptAgeMs < FIRST_CONNECTION_GRACE_MS
      ? "connecting"
      : "offline";
  }

  get isDelayed(): boolean {
    return this.readyConnection?.isDelayed ?? false;
  }

  /** Drops `frame` while there is no connection; backfill recovers it. */
  sendFrame(frame: AudioFrame): void {
    if (!this.isClosing) this.readyConnection?.sendFrame(frame);
  }

  /** Call several times a second. */
  tick(): void {
    if (this.now - this.lastTickAt >= BLOCKED_THREAD_MS) this.unblockedAt = this.now;
    this.lastTickAt = this.now;
    if (this.attempt) {
      if (this.now - this.unblockedAt < QUEUED_MESSAGE_GRACE_MS) return;
      const isExpired = this.attemptAgeMs >= ATTEMPT_TIMEOUT_MS;
      if (this.readyConnection?.isUnresponsive ?? isExpired) this.failAttempt();
    } else if (!this.isClosing && this.now >= this.nextAttemptAt) {
      void this.connect();
    }
  }

  handleNetworkChange(isOnline: boolean): void {
    // Attempts continue while the system reports no network: the server may be on this machine.
    if (!isOnline) this.failAttempt();
    else if (!this.attempt) this.nextAttemptAt = this.now;
  }

  /** Asks for the last finals. Resolves when the server closes the socket or stops responding. */
  finish(): Promise<void> {
    const connection = this.readyConnection;
    return new Promise((resolve) => {
      this.isClosing = true;
      this.onClosed = resolve;
      if (connection) connection.sendMessage({ type: "stop" });
      else this.close();
    });
  }

  close(): void {
    this.isClosing = true;
    this.attempt?.connection?.abandon();
    this.attempt = null;
    this.onClosed?.();
  }

  private get now(): number {
    return this.dependencies.devices.clock.now();
  }

  private get attemptAgeMs(): number {
    return this.attempt ? this.now - this.attempt.startedAt : 0;
  }

  private get readyConnection(): Connection | null {
    return this.attempt?.connection?.isReady ? this.attempt.connection : null;
  }

  private async connect(): Promise<void> {
    const attempt: Attempt = { startedAt: this.now, connection: null };
    this.attempt = attempt;
    try {
      await this.sync.createTranscript();
      if (this.attempt === attempt) attempt.connection = this.openConnection();
    } catch (error) {
      if (this.attempt !== attempt) return;
      if (hasErrorCode(error, "unsupported_language")) this.reject("unsupportedLanguage");
      else this.failAttempt();
    }
  }

  private openConnection(): Connection {
    const { devices, socketUrl, getToken } = this.dependencies;
    const { transcriptId } = this.sync;
    return new Connection(
      devices.openSocket(socketUrl),
      devices.clock,
      { type: "start", token: getToken() ?? "", transcriptId },
      {
        onMessage: (message) => {
          this.isAtCapacity = false;
          this.listener.onMessage(message);
        },
        onClose: (code) => this.handleClose(code),
      },
    );
  }

  private handleClose(code: number | undefined): void {
    const rejection = code === undefined ? undefined : REJECTIONS[code];
    // A stalled network can hold `start` past the server's timeout, which says nothing about the token.
    const isStartTimeout =
      code === CLOSE_UNAUTHORIZED &&
      !this.readyConnection &&
      this.attemptAgeMs >= START_MESSAGE_TIMEOUT_MS;
    if (rejection && !isStartTimeout && !this.isClosing) this.reject(rejection);
    else this.failAttempt(code === CLOSE_AT_CAPACITY);
  }

  private reject(rejection: Rejection): void {
    this.close();
    this.listener.onRejection(rejection);
  }

  private failAttempt(isAtCapacity = false): void {
    if (this.isClosing) return this.close();
    this.failureCount = this.attemptAgeMs >= STABLE_CONNECTION_MS ? 1 : this.failureCount + 1;
    this.attempt?.connection?.abandon();
    this.attempt = null;
    this.isAtCapacity = isAtCapacity;
    const random = this.dependencies.getRandom();
    this.nextAttemptAt = this.now + getBackoffMs(this.failureCount, MAX_RECONNECT_DELAY_MS, random);
    this.listener.onDisconnect();
  }
}
