import type { AppStateStatus } from "react-native";

import { createBackgroundMonitor } from "../backgroundMonitor";

function collectChanges(statuses: AppStateStatus[]): boolean[] {
  const changes: boolean[] = [];
  createBackgroundMonitor({
    addEventListener(_type, listener) {
      statuses.forEach((status) => listener(status));
      return { remove: () => {} };
    },
  }).subscribe((isInBackground) => changes.push(isInBackground));
  return changes;
}

test("reports leaving and returning", () => {
  expect(collectChanges(["background", "active"])).toEqual([true, false]);
});

test("ignores the inactive state, in which capture continues", () => {
  expect(collectChanges(["inactive"])).toEqual([]);
});
