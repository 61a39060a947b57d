import { focusManager } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { useAccount } from "../account";
import { useLiveServices } from "../live/react/LiveProvider";
import { createSerialQueue } from "../live/serialQueue";
import { usePreferences } from "../preferences";
import { addLine } from "./addLine";
import { Conversation, type VoiceSettings } from "./Conversation";
import { useConversationServices } from "./ConversationProvider";
import type { ConversationActions, ConversationState } from "./state";
import { useVoices } from "./useVoices";
import { getDeviceVoiceId } from "./voices";

/** Waits for a slider to settle before its speed is synthesized. */
const PREFETCH_DELAY_MS = 500;

function useQuickPhraseCache(settings: VoiceSettings): void {
  const { network } = useAccount();
  const { library } = useConversationServices();
  const { clock } = useLiveServices().controller.dependencies.devices;
  const { quickPhrases } = usePreferences().preferences;

  useEffect(() => {
    if (getDeviceVoiceId(settings.voiceId)) return;
    const prefetch = (): void =>
      void library.prefetch(quickPhrases.map((text) => ({ ...settings, text })));
    const cancel = clock.schedule(PREFETCH_DELAY_MS, prefetch);
    const unsubscribe = network.subscribe((isOnline) => isOnline && prefetch());
    return () => {
      cancel();
      unsubscribe();
    };
  }, [library, clock, network, quickPhrases, settings]);
}

/** Call once per screen. A reply stops when the caller unmounts or the app leaves the foreground. */
export function useConversation(): ConversationState & ConversationActions {
  const { output } = useConversationServices();
  const { actions, consent } = useLiveServices();
  const { settings } = useVoices();
  useQuickPhraseCache(settings);

  const conversation = useMemo(() => {
    const enqueue = createSerialQueue();
    return new Conversation(output, (text) =>
      enqueue(() => addLine(actions, text, consent.store.getState().isEnabled)),
    );
  }, [output, actions, consent]);

  useEffect(() => {
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused || conversation.stop());
    return () => {
      unsubscribe();
      conversation.stop();
    };
  }, [conversation]);

  const conversationActions = useMemo<ConversationActions>(
    () => ({
      speak: (text) => conversation.speak(text, settings),
      repeatReply: () => conversation.repeat(settings),
      stopReply: () => conversation.stop(),
      showLargeText: (text) => conversation.showLargeText(text),
      dismissLargeText: () => conversation.dismissLargeText(),
    }),
    [conversation, settings],
  );
  return { ...useStore(conversation.store), ...conversationActions };
}
