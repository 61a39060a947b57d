import type { Haptics, VibrationKind } from "@sayline/core/live";
import { Platform } from "react-native";

/**
 * A warning is one pulse and an attention alert is three, so that they differ by touch. Android
 * reads a pattern as alternating pauses and pulses; iOS reads it as the delays between fixed pulses.
 */
const PATTERNS_MS: Record<VibrationKind, number[]> = Platform.select({
  ios: { warning: [0], attention: [0, 550, 550] },
  default: { warning: [0, 700], attention: [0, 200, 120, 200, 120, 200] },
});

/** Uses the vibration motor: expo-haptics' pulses last under 100 ms at a quarter of full strength. */
export function createHaptics(vibration: { vibrate(patternMs: number[]): void }): Haptics {
  return { vibrate: (kind) => vibration.vibrate(PATTERNS_MS[kind]) };
}
