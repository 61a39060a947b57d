import { createStore, type StoreApi } from "zustand/vanilla";

import type { LiveState, SaveAudioConsent } from "../state";

/** The Save audio switch. It turns off when a session ends, so consent is asked every time. */
export class ConsentSwitch {
  readonly store = createStore<SaveAudioConsent>((set) => ({
    isEnabled: false,
    isReminderVisible: false,
    setEnabled: (isEnabled) => set({ isEnabled: false, isReminderVisible: isEnabled }),
    acknowledge: () => set({ isEnabled: true, isReminderVisible: false }),
    decline: () => set({ isEnabled: false, isReminderVisible: false }),
  }));

  constructor(liveStore: StoreApi<LiveState>) {
    liveStore.subscribe((state, previous) => {
      const hasEnded = previous.phase === "running" && state.phase !== "running";
      if (hasEnded) this.store.getState().decline();
    });
  }
}
