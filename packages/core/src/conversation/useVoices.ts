import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";

import { useAccount } from "../account";
import { describeError, getData } from "../api";
import { usePreferences } from "../preferences";
import { useConversationServices } from "./ConversationProvider";
import { describeSpeechError, SAMPLE_TEXT } from "./replyText";
import type { VoicePicker } from "./state";
import { chooseVoiceId, mergeVoices } from "./voices";

/** Lists the server's voices for `language`, default first. Needs no ConversationProvider. */
export function useServerVoices(language: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: ["voices", "server", language],
    queryFn: () => getData(api.http.GET("/voices", { params: { query: { language } } })),
  });
}

/** Returns the merged voice list, and the settings with which replies are spoken. */
export function useVoices() {
  const { deviceVoices } = useConversationServices();
  const { voiceId: storedVoiceId, speed, language } = usePreferences().preferences.voice;
  const serverQuery = useServerVoices(language);
  const deviceQuery = useQuery({
    queryKey: ["voices", "device"],
    queryFn: () => deviceVoices.list(),
  });

  const voices = mergeVoices(serverQuery.data ?? [], deviceQuery.data ?? [], language);
  const voiceId = deviceQuery.isPending
    ? storedVoiceId
    : chooseVoiceId(voices, storedVoiceId, serverQuery.data !== undefined);
  const settings = useMemo(() => ({ voiceId, speed, language }), [voiceId, speed, language]);
  return {
    voices,
    settings,
    serverQuery,
    isLoading: serverQuery.isPending || deviceQuery.isPending,
  };
}

export function useVoicePicker(): VoicePicker {
  const { output } = useConversationServices();
  const { preferences, updatePreferences } = usePreferences();
  const { voices, settings, serverQuery, isLoading } = useVoices();
  const [sample, setSample] = useState<{ voiceId: string } | null>(null);
  const [sampleError, setSampleError] = useState<string | null>(null);

  const isSampleActive = useRef(false);
  useEffect(() => {
    isSampleActive.current = sample !== null;
  }, [sample]);
  useEffect(
    () => () => {
      if (isSampleActive.current) output.stop();
    },
    [output],
  );

  const isSelected = ({ id, origin }: (typeof voices)[number]): boolean =>
    settings.voiceId === null ? origin === "server" : id === settings.voiceId;

  return {
    voices,
    selectedVoice: voices.find(isSelected) ?? null,
    isLoading,
    errorMessage: sampleError ?? (serverQuery.error && describeError(serverQuery.error)),
    sampleVoiceId: sample?.voiceId ?? null,
    selectVoice: (voiceId) => updatePreferences({ voice: { ...preferences.voice, voiceId } }),
    async playSample({ id }) {
      const startedSample = { voiceId: id };
      setSample(startedSample);
      setSampleError(null);
      await output
        .speak({ ...settings, voiceId: id, text: SAMPLE_TEXT }, () => undefined)
        .catch((error: unknown) => setSampleError(describeSpeechError(error)));
      setSample((latest) => (latest === startedSample ? null : latest));
    },
    stopSample() {
      output.stop();
      setSample(null);
    },
    reload() {
      setSampleError(null);
      void serverQuery.refetch();
    },
  };
}
