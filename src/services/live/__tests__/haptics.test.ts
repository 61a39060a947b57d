import { Platform } from "react-native";

import { createHaptics } from "../haptics";

/** iOS pulses after each delay in the pattern; Android alternates delays and pulses. */
function countPulses(patternMs: number[]): number {
  return Platform.OS === "ios" ? patternMs.length : patternMs.length / 2;
}

test.each([
  ["warning", 1],
  ["attention", 3],
] as const)("the %s pattern has %i pulses", (kind, expectedPulseCount) => {
  const vibrate = jest.fn();
  createHaptics({ vibrate }).vibrate(kind);
  expect(countPulses(vibrate.mock.calls[0][0])).toBe(expectedPulseCount);
});
