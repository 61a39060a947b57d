import { useQuery } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import { useAccount } from "../../account";
import { readStoredValue, writeStoredValue } from "../../platform";
import type { LiveActions, LiveState, SaveAudioConsent } from "../state";
import { useLiveServices } from "./LiveProvider";

const ACCURACY_NOTICE_KEY = "accuracy-notice-seen.v1";

/** `selector` must return a field or a primitive; a new object on each call never settles. */
export function useLiveState<Value>(selector: (state: LiveState) => Value): Value {
  return useStore(useLiveServices().controller.feed.store, selector);
}

export function useLiveActions(): LiveActions {
  return useLiveServices().actions;
}

export function useSaveAudioConsent(): SaveAudioConsent {
  return useStore(useLiveServices().consent.store);
}

/** Calls `announce` once for each final caption and each change of state, and never for a partial. */
export function useLiveAnnouncements(announce: (text: string) => void): void {
  const { feed } = useLiveServices().controller;
  const handleAnnouncement = useEffectEvent(announce);
  useEffect(() => feed.subscribeToAnnouncements((text) => handleAnnouncement(text)), [feed]);
}

/** Returns the count of ended sessions that are waiting for the server. */
export function useUnsentSessionCount(): number {
  return useStore(useLiveServices().controller.reconciler.unsentCount);
}

export function useAccuracyNotice(): { isVisible: boolean; dismiss(): void } {
  const { storage, queryClient } = useAccount();
  const { data: isSeen } = useQuery({
    queryKey: [ACCURACY_NOTICE_KEY],
    queryFn: async () =>
      (await readStoredValue(storage, ACCURACY_NOTICE_KEY, z.boolean())) ?? false,
    staleTime: "static",
  });
  return {
    isVisible: isSeen === false,
    dismiss() {
      queryClient.setQueryData([ACCURACY_NOTICE_KEY], true);
      // If the write fails, the notice is shown again at the next launch.
      writeStoredValue(storage, ACCURACY_NOTICE_KEY, true).catch(() => undefined);
    },
  };
}
