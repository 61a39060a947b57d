import type { ConversationDevices } from "@sayline/core/conversation";
import type { LiveDevices } from "@sayline/core/live";

export type MicrophonePermission = {
  /** Never shows a system dialog. */
  isGranted(): Promise<boolean>;
  /** Shows the system dialog if the system still allows it, and returns whether access is granted. */
  request(): Promise<boolean>;
  openSettings(): Promise<void>;
};

export type BackgroundMonitor = {
  /** Calls `listener` when the app leaves or returns, and returns a function that unsubscribes it. */
  subscribe(listener: (isInBackground: boolean) => void): () => void;
};

export type KeepAwake = {
  /** Keeps the screen on until the returned function is called. */
  acquire(): () => void;
};

/** The device services of Live captions and Conversation. */
export type LiveServices = {
  sessionDevices: LiveDevices;
  conversationDevices: ConversationDevices;
  microphonePermission: MicrophonePermission;
  backgroundMonitor: BackgroundMonitor;
  keepAwake: KeepAwake;
  copyText(text: string): Promise<unknown>;
  /** Passes `text` to the screen reader without interrupting what it is reading. */
  announce(text: string): void;
  /** The short tap that confirms a long press. */
  playPressFeedback(): void;
};
