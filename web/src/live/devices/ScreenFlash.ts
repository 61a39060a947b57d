import type { Haptics, VibrationKind } from "@sayline/core/live";
import { createStore } from "zustand/vanilla";

const FLASH_DURATION_MS = 2400;

/** A computer cannot vibrate, so the captions' frame flashes instead. */
export class ScreenFlash implements Haptics {
  readonly store = createStore<{ kind: VibrationKind | null }>(() => ({ kind: null }));
  private timer: ReturnType<typeof setTimeout> | undefined;

  vibrate(kind: VibrationKind): void {
    this.store.setState({ kind });
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.store.setState({ kind: null }), FLASH_DURATION_MS);
  }
}
