import { createKeepAwake } from "../keepAwake";

test("keeps the screen on until every lock is released", () => {
  const activeTags = new Set<string>();
  const keepAwake = createKeepAwake({
    activateKeepAwakeAsync: async (tag) => void activeTags.add(tag),
    deactivateKeepAwake: async (tag) => void activeTags.delete(tag),
  });
  const releaseFirst = keepAwake.acquire();
  const releaseSecond = keepAwake.acquire();

  releaseFirst();
  expect(activeTags.size).toBe(1);
  releaseSecond();
  expect(activeTags.size).toBe(0);
});
