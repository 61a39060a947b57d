import type { KeepAwake } from "./types";

type KeepAwakeModule = {
  activateKeepAwakeAsync(tag: string): Promise<void>;
  deactivateKeepAwake(tag: string): Promise<void>;
};

export function createKeepAwake(keepAwake: KeepAwakeModule): KeepAwake {
  let lockCount = 0;
  return {
    acquire() {
      const tag = `captions-${++lockCount}`;
      void keepAwake.activateKeepAwakeAsync(tag);
      return () => void keepAwake.deactivateKeepAwake(tag);
    },
  };
}
