/** The phone's entry point: constructs the real device services and hands them to the app. */
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import { createLiveServices } from "@/services/live/createLiveServices";
import { createMediaServices } from "@/services/media/createMediaServices";
import { createPlatformServices } from "@/services/platform/createPlatformServices";
import type { AppServices } from "@/services/ServicesContext";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built.");

const services: AppServices = {
  platform: createPlatformServices(apiUrl),
  live: createLiveServices(),
  media: createMediaServices(),
};

registerRootComponent(() => createElement(App, { services }));
