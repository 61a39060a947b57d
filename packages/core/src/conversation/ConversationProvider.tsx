import { createContext, type ReactElement, type ReactNode, use, useMemo } from "react";

import { type DeviceData, useAccount, useDeviceData } from "../account";
import { useLiveServices } from "../live/react/LiveProvider";
import type { ConversationDevices, DeviceVoices } from "./devices";
import { createSynthesize, SpeechLibrary } from "./SpeechLibrary";
import { VoiceOutput } from "./VoiceOutput";

interface ConversationServices {
  library: SpeechLibrary;
  output: VoiceOutput;
  deviceVoices: DeviceVoices;
  deviceData: DeviceData;
}

const ConversationContext = createContext<ConversationServices | null>(null);

type Props = { devices: ConversationDevices; children: ReactNode };

/** Provides speech to Conversation and the voice picker. Requires a LiveProvider ancestor. */
export function ConversationProvider({ devices, children }: Props): ReactElement {
  const { api } = useAccount();
  const { controller, actions } = useLiveServices();
  const { player, deviceVoices, phraseCache } = devices;

  const services = useMemo(() => {
    const library = new SpeechLibrary(createSynthesize(api), phraseCache);
    const { clock } = controller.dependencies.devices;
    const output = new VoiceOutput({ player, deviceVoices }, library, clock, actions.setMuted);
    const deviceData = { hasUnsentData: () => false, clear: () => library.clear() };
    return { library, output, deviceVoices, deviceData };
  }, [api, controller, actions, player, deviceVoices, phraseCache]);
  useDeviceData(services.deviceData);

  return <ConversationContext value={services}>{children}</ConversationContext>;
}

export function useConversationServices(): ConversationServices {
  const services = use(ConversationContext);
  if (!services) throw new Error("Conversation hooks require a ConversationProvider ancestor.");
  return services;
}
