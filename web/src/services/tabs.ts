import type { Tabs } from "@sayline/core/platform";

const LOCK_PREFIX = "tab.";

/** Each tab holds a lock named after its ID, which the browser releases when the tab closes. */
export function createTabs(): Tabs {
  const currentId = crypto.getRandomValues(new Uint32Array(4)).join("-");
  // A page served over plain HTTP has no locks, so every other tab counts as closed.
  if (!("locks" in navigator)) return { currentId, listOpenIds: async () => [] };

  void navigator.locks.request(LOCK_PREFIX + currentId, () => new Promise(() => undefined));
  return {
    currentId,
    async listOpenIds() {
      const { held = [] } = await navigator.locks.query();
      return held.flatMap(({ name }) =>
        name?.startsWith(LOCK_PREFIX) ? [name.slice(LOCK_PREFIX.length)] : [],
      );
    },
  };
}
