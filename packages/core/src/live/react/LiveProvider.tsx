import { focusManager } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";

import { type Account, type DeviceData, useAccount, useDeviceData } from "../../account";
import { refreshLibrary } from "../../library";
import { usePreferences } from "../../preferences";
import { getSocketUrl } from "../connection/protocol";
import type { LiveSettings } from "../dependencies";
import type { LiveDevices } from "../devices";
import { createLiveActions } from "../session/actions";
import { ConsentSwitch } from "../session/ConsentSwitch";
import { LiveController } from "../session/LiveController";
import { createTranscriptGateway } from "../sync/transcriptGateway";

function createLiveServices(account: Account, devices: LiveDevices, settings: LiveSettings) {
  const { api, storage, network, createId, queryClient } = account;
  const controller = new LiveController(
    {
      devices,
      storage,
      network,
      createId,
      gateway: createTranscriptGateway(api),
      socketUrl: getSocketUrl(api.baseUrl),
      getToken: api.getToken,
      getRandom: Math.random,
      onLibraryChange: (transcriptId) => void refreshLibrary(queryClient, transcriptId),
    },
    settings,
  );
  const deviceData: DeviceData = {
    hasUnsentData: () => controller.reconciler.hasUnsentData(),
    clear: () => controller.clear(),
  };
  const consent = new ConsentSwitch(controller.feed.store);
  return { controller, actions: createLiveActions(controller), consent, deviceData };
}

type LiveServices = ReturnType<typeof createLiveServices>;

const LiveContext = createContext<LiveServices | null>(null);

type Props = { devices: LiveDevices; children: ReactNode };

/** Owns the signed-in user's session, so that it outlives screens, and reconciles the journal. */
export function LiveProvider({ devices, children }: Props): ReactElement {
  const account = useAccount();
  const { attention, voice } = usePreferences().preferences;
  const { language } = voice;
  const [services] = useState(() => createLiveServices(account, devices, { language, attention }));
  const { controller } = services;

  useEffect(
    () => controller.setSettings({ language, attention }),
    [controller, language, attention],
  );
  useEffect(() => controller.activate(), [controller]);
  // Another tab may have closed during its session.
  useEffect(
    () => focusManager.subscribe((isFocused) => isFocused && controller.reconciler.reconcile()),
    [controller],
  );
  useDeviceData(services.deviceData);

  return <LiveContext value={services}>{children}</LiveContext>;
}

export function useLiveServices(): LiveServices {
  const services = use(LiveContext);
  if (!services) throw new Error("Live hooks require a LiveProvider ancestor.");
  return services;
}
