import type { PlatformServices } from "@sayline/core/platform";
import { createContext, use } from "react";

import type { LiveServices } from "./live/types";
import type { MediaServices } from "./media/types";

/** Every device capability that the app uses. The entry point constructs them. */
export type AppServices = { platform: PlatformServices; live: LiveServices; media: MediaServices };

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext ancestor.");
  return services;
}
