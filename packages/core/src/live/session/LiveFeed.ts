import { createStore } from "zustand/vanilla";

import type { LiveDevices } from "../devices";
import type { LiveState } from "../state";
import { describeStatus } from "../statusText";

const ATTENTION_ALERT_MS = 4000;

const IDLE_STATE: LiveState = {
  phase: "idle",
  source: null,
  isSavingAudio: false,
  defaultTitle: "",
  elapsedMs: 0,
  level: 0,
  status: describeStatus("connecting", "connecting", false),
  notice: null,
  rows: [],
  partial: null,
  isPaused: false,
  heldCaptionCount: 0,
  attentionAlert: null,
};

/** What screens observe: the state, and the announcements for a screen reader. */
export class LiveFeed {
  readonly store = createStore<LiveState>(() => IDLE_STATE);
  private readonly announcementListeners = new Set<(text: string) => void>();
  private alertCount = 0;
  private cancelAlertExpiry = (): void => undefined;

  constructor(private readonly devices: Pick<LiveDevices, "clock" | "haptics">) {}

  update(changes: Partial<LiveState>): void {
    this.store.setState(changes);
  }

  reset(changes: Partial<LiveState> = {}): void {
    this.cancelAlertExpiry();
    this.update({ ...IDLE_STATE, ...changes });
  }

  subscribeToAnnouncements(listener: (text: string) => void): () => void {
    this.announcementListeners.add(listener);
    return () => void this.announcementListeners.delete(listener);
  }

  announce(text: string): void {
    this.announcementListeners.forEach((listener) => listener(text));
  }

  raiseAttentionAlert(label: string): void {
    this.devices.haptics.vibrate("attention");
    this.update({ attentionAlert: { sequence: ++this.alertCount, label } });
    this.cancelAlertExpiry();
    this.cancelAlertExpiry = this.devices.clock.schedule(ATTENTION_ALERT_MS, () =>
      this.update({ attentionAlert: null }),
    );
  }
}
